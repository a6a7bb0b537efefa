import { toDecimal, type Instant } from '@fullside/core';
import type { Payment } from '@fullside/core/wire';
import type { Selectable, Updateable } from 'kysely';
import type { Change, Tables } from '../db';
import { photoUrl } from '../photos';
import { freezePastDues } from './dues-terms';

/** Timestamps are strings where PostgreSQL returns the row as JSON. */
export type PaymentRow = Omit<Selectable<Tables['duesPayments']>, 'createdAt' | 'confirmedAt'> & {
  createdAt: Instant;
  confirmedAt: Instant | null;
};

export const toPayment = (row: PaymentRow, currency: string): Payment => ({
  ...row,
  amount: toDecimal(row.amount, currency),
  receiptUrl: photoUrl(row.receiptId),
  confirmedAt: row.confirmedAt && new Date(row.confirmedAt).toISOString(),
  createdAt: new Date(row.createdAt).toISOString(),
});

/** Reads the payment under the group lock, which serializes every change to a group's money. */
export async function lockPayment(change: Change, groupId: string, paymentId: string) {
  const terms = await freezePastDues(change, groupId);
  const payment = await change.db
    .selectFrom('duesPayments')
    .selectAll()
    .where('id', '=', paymentId)
    .executeTakeFirstOrThrow();
  return { terms, payment };
}

export function updatePayment(
  { db, publish }: Change,
  { id, groupId }: PaymentRow,
  columns: Updateable<Tables['duesPayments']>,
) {
  publish({ type: 'payment.changed', groupId });
  return db
    .updateTable('duesPayments')
    .set(columns)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
