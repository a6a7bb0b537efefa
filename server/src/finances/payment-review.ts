import { duesCategory, formatMonth, Refusal, toWallTime } from '@fullside/core';
import type { Change } from '../db';
import { readDuesRow } from './dues-queries';
import type { DuesTerms } from './dues-terms';
import { notifyPayer } from './payment-notices';
import { lockPayment, toPayment, updatePayment, type PaymentRow } from './payment-rows';

/** Adds an income entry of `amount` for the payment, dated today, and notifies the payer. */
async function recordIncome(change: Change, terms: DuesTerms, payment: PaymentRow, amount: number) {
  await change.db
    .insertInto('ledgerEntries')
    .values({
      groupId: payment.groupId,
      paymentId: payment.id,
      kind: 'income',
      amount,
      category: duesCategory,
      note: '',
      date: toWallTime(change.now, terms.timeZone).date,
      createdAt: change.now,
    })
    .execute();
  await notifyPayer(change, { ...payment, amount }, terms.currency, { kind: 'payment_confirmed' });
  change.publish({ type: 'payment.changed', groupId: payment.groupId });
}

/** Idempotent: confirming a confirmed payment adds no second entry. */
export async function confirmPayment(change: Change, groupId: string, paymentId: string) {
  const { terms, payment } = await lockPayment(change, groupId, paymentId);
  if (payment.state === 'rejected') throw new Refusal('payment_rejected');
  if (payment.state === 'confirmed') return toPayment(payment, terms.currency);

  const confirmed = await updatePayment(change, payment, {
    state: 'confirmed',
    confirmedBy: change.actorId,
    confirmedAt: change.now,
  });
  await recordIncome(change, terms, payment, payment.amount);
  return toPayment(confirmed, terms.currency);
}

/** Sets the payment to rejected. Dues for the current month then follow the flag and price again. */
export async function reversePayment(
  change: Change,
  terms: DuesTerms,
  payment: PaymentRow,
  reason: string,
) {
  if (payment.month === terms.currentMonth) {
    await change.db
      .deleteFrom('dues')
      .where('membershipId', '=', payment.membershipId)
      .where('month', '=', payment.month)
      .execute();
  }
  return updatePayment(change, payment, {
    state: 'rejected',
    rejectionReason: reason,
    confirmedBy: null,
    confirmedAt: null,
  });
}

export async function rejectPayment(
  change: Change,
  groupId: string,
  paymentId: string,
  reason: string,
) {
  const { terms, payment } = await lockPayment(change, groupId, paymentId);
  if (payment.state === 'confirmed') throw new Refusal('payment_confirmed');
  if (payment.state === 'rejected') return toPayment(payment, terms.currency);

  const rejected = await reversePayment(change, terms, payment, reason);
  await notifyPayer(change, payment, terms.currency, { kind: 'payment_rejected' });
  return toPayment(rejected, terms.currency);
}

/** Completes a short payment with a second ledger entry. */
export async function addRemainder(change: Change, groupId: string, paymentId: string) {
  const { terms, payment } = await lockPayment(change, groupId, paymentId);
  if (payment.state === 'rejected') throw new Refusal('payment_rejected');
  if (payment.state === 'pending') throw new Refusal('payment_not_confirmed');

  const dues = await readDuesRow(change.db, terms, payment.membershipId, payment.month);
  if (!dues || dues.amountPaid >= dues.amountDue) {
    throw new Refusal('nothing_due', { month: formatMonth(payment.month) });
  }
  await recordIncome(change, terms, payment, dues.amountDue - dues.amountPaid);
  return toPayment(payment, terms.currency);
}
