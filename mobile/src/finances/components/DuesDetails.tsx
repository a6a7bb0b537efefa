import { formatInZone, formatMoney } from '@fullside/core';
import type { Dues, Group } from '@fullside/core/wire';
import { useTranslation } from 'react-i18next';
import { Badge, Callout, Rows } from '../../components/ui';
import { formatStatus, statusStyles } from '../format';
import { DetailRow } from './DetailRow';
import { ReceiptImage, ReceiptUploadButton } from './receipts';

export function DuesDetails({ group, dues }: { group: Group; dues: Dues }) {
  const { t } = useTranslation();
  const rejectedPayment = dues.payment?.state === 'rejected' ? dues.payment : null;
  const payment = rejectedPayment ? null : dues.payment;
  const isPayer = dues.membershipId === group.viewer.membershipId;
  const formatAmount = (decimal: string) => formatMoney(decimal, group.currency);

  return (
    <>
      {rejectedPayment && (
        <Callout
          tint="bad"
          icon="close-circle-outline"
          title={t('finances.payment.rejected', { amount: formatAmount(rejectedPayment.amount) })}
          text={rejectedPayment.rejectionReason || t('finances.payment.noReason')}
        />
      )}
      <Rows>
        <DetailRow
          label={t('finances.dues.status')}
          value={<Badge label={formatStatus(dues)} {...statusStyles[dues.status]} />}
        />
        <DetailRow label={t('finances.dues.due')} value={formatAmount(dues.amountDue)} />
        {payment?.state === 'pending' ? (
          <DetailRow label={t('finances.dues.submitted')} value={formatAmount(payment.amount)} />
        ) : (
          <DetailRow label={t('finances.dues.paid')} value={formatAmount(dues.amountPaid)} />
        )}
        {payment && <DetailRow label={t('finances.fields.method')} value={payment.method} />}
        {payment && (
          <DetailRow
            label={t('finances.fields.date')}
            value={formatInZone(payment.createdAt, group.timeZone, 'd MMM yyyy, HH:mm')}
          />
        )}
      </Rows>
      {payment?.receiptUrl ? <ReceiptImage url={payment.receiptUrl} /> : null}
      {payment && isPayer && (payment.state === 'pending' || !payment.receiptUrl) && (
        <ReceiptUploadButton groupId={group.id} payment={payment} />
      )}
    </>
  );
}
