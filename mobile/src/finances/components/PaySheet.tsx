import { formatMonth } from '@fullside/core';
import type { Dues, Group } from '@fullside/core/wire';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api';
import { AmountField, FormSheet, SuggestionField, useForm } from '../../components/form';
import { submitPayment, uploadReceipt } from '../api';
import { useFinishSave } from '../hooks';
import { createPaymentSchema, toInitialAmount } from '../payment-form';
import { ReceiptField } from './receipts';

type PaySheetProps = { group: Group; dues: Dues; onClose: () => void };

export function PaySheet({ group, dues, onClose }: PaySheetProps) {
  const { t } = useTranslation();
  const [idempotencyKey] = useState(randomUUID);
  const finishSave = useFinishSave(group.id, onClose);
  const form = useForm({
    initialValues: { amount: toInitialAmount(dues.amountDue), method: '', receiptUri: '' },
    schema: createPaymentSchema(group.currency),
    submit: ({ amount, method }) =>
      submitPayment(group.id, { month: dues.month, amount, method }, idempotencyKey),
    async onSaved(payment, { receiptUri }) {
      try {
        if (receiptUri) await uploadReceipt(payment.id, receiptUri);
      } catch (error) {
        // The payment is saved, so the form closes. The dues sheet offers the upload again.
        const body = t('finances.receipt.uploadFailedBody', { problem: getErrorMessage(error) });
        return finishSave(t('finances.receipt.uploadFailed'), {
          body,
          tint: 'bad',
          icon: 'receipt-outline',
        });
      }
      return finishSave(t('finances.payment.submitted'));
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('finances.payment.payTitle', { month: formatMonth(dues.month) })}
      subtitle={t('finances.payment.payBody')}
      submitLabel={t('finances.payment.submit')}
      onClose={onClose}
    >
      <AmountField
        form={form}
        name="amount"
        label={t('finances.fields.amount')}
        currency={group.currency}
      />
      <SuggestionField
        form={form}
        name="method"
        label={t('finances.fields.method')}
        suggestions={t('finances.suggestions.method', { returnObjects: true })}
      />
      <ReceiptField
        uri={form.values.receiptUri}
        onChange={(uri) => void form.setFieldValue('receiptUri', uri)}
      />
    </FormSheet>
  );
}
