import { formatMonth, parsePositiveAmount, Refusal } from '@fullside/core';
import type { NewCashPayment, NewPayment } from '@fullside/core/wire';
import type { Change } from '../db';
import type { Member } from '../http';
import { deletePhoto, storePhoto, type EncodedPhoto } from '../photos';
import { isPayable, readDuesRow } from './dues-queries';
import { freezePastDues, type DuesTerms } from './dues-terms';
import { notifyAdmins } from './payment-notices';
import { confirmPayment } from './payment-review';
import { lockPayment, toPayment, updatePayment } from './payment-rows';

function assertDuesMonth({ firstMonth, currentMonth }: DuesTerms, month: string) {
  if (month >= firstMonth && month <= currentMonth) return;
  throw new Refusal('dues_month_invalid', {
    firstMonth: formatMonth(firstMonth),
    currentMonth: formatMonth(currentMonth),
  });
}

/** Inserts a pending payment, and freezes the member's dues for its month. */
async function insertPayment(change: Change, terms: DuesTerms, input: NewCashPayment) {
  const { db, now } = change;
  const { groupId, currency } = terms;
  const { membershipId, month, method } = input;
  const amount = parsePositiveAmount(input.amount, currency);
  assertDuesMonth(terms, month);

  const dues = await readDuesRow(db, terms, membershipId, month);
  if (!dues) throw new Refusal('unknown_player');
  if (dues.payment && dues.payment.state !== 'rejected') {
    throw new Refusal('payment_exists', { month: formatMonth(month) });
  }

  await db
    .insertInto('dues')
    .values({ groupId, membershipId, month, amount: dues.amountDue })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const payment = await db
    .insertInto('duesPayments')
    .values({ groupId, membershipId, month, amount, method, state: 'pending', createdAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
  change.publish({ type: 'payment.changed', groupId });
  return { dues, payment };
}

export async function submitPayment(change: Change, payer: Member, input: NewPayment) {
  const { groupId, membershipId } = payer;
  const terms = await freezePastDues(change, groupId);
  const { dues, payment } = await insertPayment(change, terms, { ...input, membershipId });
  if (!isPayable(dues, terms)) throw new Refusal('nothing_due', { month: formatMonth(dues.month) });
  await notifyAdmins(change, payment, terms.currency, dues.displayName);
  return toPayment(payment, terms.currency);
}

/** Records money that an admin received from any member, so it is confirmed immediately. */
export async function recordCashPayment(change: Change, groupId: string, input: NewCashPayment) {
  const terms = await freezePastDues(change, groupId);
  const { payment } = await insertPayment(change, terms, input);
  return confirmPayment(change, groupId, payment.id);
}

export async function attachReceipt(
  change: Change,
  { groupId, membershipId, userId }: Member & { userId: string },
  paymentId: string,
  photo: EncodedPhoto,
) {
  const { terms, payment } = await lockPayment(change, groupId, paymentId);
  if (payment.membershipId !== membershipId) throw new Refusal('payer_only');
  if (payment.state === 'rejected') throw new Refusal('payment_rejected');
  // A first receipt is still accepted, since an admin can confirm while it is uploading.
  if (payment.state === 'confirmed' && payment.receiptId) throw new Refusal('receipt_final');

  await deletePhoto(change.db, payment.receiptId);
  const receiptId = await storePhoto(change.db, photo, { groupId, ownerId: userId });
  return toPayment(await updatePayment(change, payment, { receiptId }), terms.currency);
}
