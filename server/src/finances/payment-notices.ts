import { formatMoney, formatMonth, toDecimal } from '@fullside/core';
import type { Change } from '../db';
import { notify } from '../notices';
import type { PaymentRow } from './payment-rows';

type PayerNotice = {
  kind: 'payment_confirmed' | 'payment_rejected' | 'payment_voided';
  reason?: string;
};

const getNoticeParams = ({ amount, month }: PaymentRow, currency: string) => ({
  amount: formatMoney(toDecimal(amount, currency), currency),
  month: formatMonth(month),
});

/** Notifies every admin except the payer. */
export async function notifyAdmins(
  change: Change,
  payment: PaymentRow,
  currency: string,
  payerName: string,
) {
  const admins = await change.db
    .selectFrom('memberships')
    .select('id')
    .where('groupId', '=', payment.groupId)
    .where('role', '=', 'admin')
    .where('id', '<>', payment.membershipId)
    .execute();
  await notify(change, {
    kind: 'payment_submitted',
    groupId: payment.groupId,
    to: admins.map(({ id }) => id),
    params: { ...getNoticeParams(payment, currency), player: payerName, method: payment.method },
  });
}

/** Does nothing if the payer is the admin who made the change. */
export async function notifyPayer(
  change: Change,
  payment: PaymentRow,
  currency: string,
  { kind, ...params }: PayerNotice,
) {
  if (payment.membershipId === change.actorId) return;
  await notify(change, {
    kind,
    groupId: payment.groupId,
    to: [payment.membershipId],
    params: { ...getNoticeParams(payment, currency), ...params },
  });
}
