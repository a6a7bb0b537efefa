import { formatMoney, formatMonth, listMonths } from '@fullside/core';
import type { Dues, Finances, Group } from '@fullside/core/wire';
import { useTranslation } from 'react-i18next';
import { string } from 'yup';
import { AmountField, FormSheet, SelectField, TextField, useForm } from '../../components/form';
import { useMembers } from '../../groups';
import { recordCashPayment } from '../api';
import { useFinishSave } from '../hooks';
import { createPaymentSchema, toInitialAmount } from '../payment-form';

type CashPaymentSheetProps = {
  group: Group;
  finances: Finances;
  /** Sets the player and the month. Without it, the form asks for them. */
  dues?: Dues;
  onClose: () => void;
};

export function CashPaymentSheet({ group, finances, dues, onClose }: CashPaymentSheetProps) {
  const { t } = useTranslation();
  const { currency } = group;
  const members = useMembers(group.id).data ?? [];
  const months = listMonths(finances.firstMonth, finances.currentMonth).reverse();
  const finishSave = useFinishSave(group.id, onClose);
  const form = useForm({
    initialValues: {
      membershipId: dues?.membershipId ?? '',
      month: dues?.month ?? finances.currentMonth,
      amount: toInitialAmount(dues?.amountDue ?? group.monthlyDues),
      method: t('finances.payment.cash'),
    },
    schema: createPaymentSchema(currency).shape({
      membershipId: string().required(t('finances.payment.choosePlayer')),
    }),
    submit: (values) => recordCashPayment(group.id, values),
    onSaved: ({ amount }) =>
      finishSave(t('finances.payment.confirmed', { amount: formatMoney(amount, currency) })),
  });

  return (
    <FormSheet
      form={form}
      title={t('finances.actions.recordCash')}
      subtitle={
        dues
          ? `${dues.displayName} · ${formatMonth(dues.month)}`
          : t('finances.payment.recordCashBody')
      }
      submitLabel={t('finances.payment.record')}
      onClose={onClose}
    >
      {!dues && (
        <>
          <SelectField
            form={form}
            name="membershipId"
            label={t('finances.fields.player')}
            options={members.map(({ id, displayName }) => ({ value: id, label: displayName }))}
          />
          <SelectField
            form={form}
            name="month"
            label={t('finances.fields.month')}
            options={months.map((month) => ({ value: month, label: formatMonth(month) }))}
          />
        </>
      )}
      <AmountField
        form={form}
        name="amount"
        label={t('finances.fields.amount')}
        currency={currency}
      />
      <TextField form={form} name="method" label={t('finances.fields.method')} />
    </FormSheet>
  );
}
