import { formatCalendarDate, formatMoney, formatMonth } from '@fullside/core';
import type { Dues } from '@fullside/core/wire';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Button, Row } from '../../components/ui';
import { i18n } from '../../i18n';
import { formatStatus, statusStyles } from '../format';
import { useConfirmPayment } from '../hooks';
import { DuesSheet, type DuesProps } from './DuesSheet';

function describeOwnDues({ status, payment, amountPaid, amountRemaining }: Dues, currency: string) {
  const toParams = (decimal: string) => ({ amount: formatMoney(decimal, currency) });
  if (status === 'none') return i18n.t('finances.dues.noPrice');
  if (status === 'paid') return i18n.t('finances.dues.paidAmount', toParams(amountPaid));
  if (payment?.state === 'pending') {
    return i18n.t('finances.dues.pendingAmount', toParams(payment.amount));
  }
  const key = payment?.state === 'rejected' ? 'rejectedAmount' : 'dueAmount';
  return i18n.t(`finances.dues.${key}`, toParams(amountRemaining));
}

export function OwnDuesRow(props: DuesProps) {
  const { group, dues } = props;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        title={formatMonth(dues.month)}
        subtitle={describeOwnDues(dues, group.currency)}
        trailing={<Badge label={formatStatus(dues)} {...statusStyles[dues.status]} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DuesSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** Opens the payment with its receipt. The button beside it confirms without opening. */
export function PendingDuesRow(props: DuesProps) {
  const { group, dues } = props;
  const { payment, displayName, month } = dues;
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const confirm = useConfirmPayment(group);
  if (!payment) return null;

  const amount = formatMoney(payment.amount, group.currency);
  return (
    <View className="flex-row items-center pr-3">
      <View className="flex-1">
        <Row
          title={displayName}
          subtitle={[amount, formatCalendarDate(month, 'MMM'), payment.method].join(' · ')}
          onPress={() => setIsOpen(true)}
        />
      </View>
      <Button
        compact
        label={t('finances.payment.confirm')}
        aria-label={t('finances.payment.confirmLabel', {
          player: displayName,
          month: formatMonth(month),
        })}
        disabled={confirm.isPending}
        onPress={() => confirm.mutate(payment.id)}
      />
      {isOpen && <DuesSheet {...props} onClose={() => setIsOpen(false)} />}
    </View>
  );
}
