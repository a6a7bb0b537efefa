import { acceptsPayment, formatMoney, formatMonth } from '@fullside/core';
import type { Dues, Finances, Group } from '@fullside/core/wire';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Sheet } from '../../components/ui';
import { addRemainder } from '../api';
import { useConfirmPayment, useFinanceMutation } from '../hooks';
import { CashPaymentSheet } from './CashPaymentSheet';
import { DuesDetails } from './DuesDetails';
import { PaySheet } from './PaySheet';
import { RejectSheet } from './reason-sheets';

export type DuesProps = { group: Group; finances: Finances; dues: Dues };

type DuesSheetProps = DuesProps & { onClose: () => void };
type FormName = 'pay' | 'recordCash' | 'reject';
type AdminButtonsProps = DuesSheetProps & { onOpenForm: (form: FormName) => void };

function AdminButtons({ group, dues, onClose, onOpenForm }: AdminButtonsProps) {
  const { t } = useTranslation();
  const confirm = useConfirmPayment(group, onClose);
  const remainder = useFinanceMutation(group.id, addRemainder);
  const { payment, status } = dues;

  if (!payment || acceptsPayment(dues)) {
    return (
      <Button
        variant="secondary"
        icon="cash-outline"
        label={t('finances.actions.recordCash')}
        onPress={() => onOpenForm('recordCash')}
      />
    );
  }
  if (status === 'partial') {
    const amount = formatMoney(dues.amountRemaining, group.currency);
    return (
      <Button
        label={t('finances.payment.addRemainder', { amount })}
        loading={remainder.isPending}
        onPress={() => remainder.mutate(payment.id)}
      />
    );
  }
  return (
    <View className="flex-row gap-3">
      <Button
        variant="danger"
        label={t('finances.payment.reject')}
        className="flex-1"
        disabled={confirm.isPending}
        onPress={() => onOpenForm('reject')}
      />
      <Button
        label={t('finances.payment.confirm')}
        className="flex-1"
        loading={confirm.isPending}
        onPress={() => confirm.mutate(payment.id)}
      />
    </View>
  );
}

/** One member's dues for one month, with what the viewer can do next. A form replaces the sheet. */
export function DuesSheet(props: DuesSheetProps) {
  const { group, finances, dues, onClose } = props;
  const { t } = useTranslation();
  const [openForm, setOpenForm] = useState<FormName>();

  if (openForm === 'pay') return <PaySheet {...props} />;
  if (openForm === 'recordCash') return <CashPaymentSheet {...props} />;
  if (openForm === 'reject' && dues.payment) {
    return <RejectSheet {...props} paymentId={dues.payment.id} payerName={dues.displayName} />;
  }

  const canManage = group.viewer.role === 'admin' && dues.status !== 'paid';
  const canPay =
    dues.membershipId === group.viewer.membershipId &&
    finances.ownDues.some((ownDues) => ownDues.month === dues.month && acceptsPayment(ownDues));
  const footer = (canPay || canManage) && (
    <>
      {canPay && (
        <Button
          variant="gold"
          label={t(dues.payment ? 'finances.actions.payAgain' : 'finances.actions.pay')}
          onPress={() => setOpenForm('pay')}
        />
      )}
      {canManage && <AdminButtons {...props} onOpenForm={setOpenForm} />}
    </>
  );

  return (
    <Sheet
      title={dues.displayName}
      subtitle={formatMonth(dues.month)}
      footer={footer}
      onClose={onClose}
    >
      <DuesDetails group={group} dues={dues} />
    </Sheet>
  );
}
