import { formatMonth, Refusal } from '@fullside/core';
import { sql } from 'kysely';
import type { Change, Db } from '../db';
import { freezePastDues } from './dues-terms';

const selectPaidMonths = (db: Db, membershipId: string) =>
  db
    .selectFrom('duesPayments')
    .select('month')
    .where('membershipId', '=', membershipId)
    .where('state', '<>', 'rejected');

/**
 * Moves all dues and payments of `sourceId` to `targetId`, so that the source can be deleted. A
 * month that both owe is owed once. Throws `merge_both_paid` if both have a payment for one month.
 */
export async function mergeDues(change: Change, sourceId: string, targetId: string) {
  const { db } = change;
  const { groupId } = await db
    .selectFrom('memberships')
    .select('groupId')
    .where('id', '=', targetId)
    .executeTakeFirstOrThrow();
  await freezePastDues(change, groupId);

  const conflict = await selectPaidMonths(db, sourceId)
    .intersect(selectPaidMonths(db, targetId))
    .executeTakeFirst();
  if (conflict) throw new Refusal('merge_both_paid', { month: formatMonth(conflict.month) });

  // Where both have a row, the amount that a payment was made against is the one to keep.
  await sql`
    with moved as (delete from dues where membership_id = ${sourceId} returning *)
    insert into dues (membership_id, group_id, month, amount)
    select ${targetId}::uuid, group_id, month, amount from moved
    on conflict (membership_id, month) do update set amount = excluded.amount
    where dues.month in ${selectPaidMonths(db, sourceId)}
  `.execute(db);
  for (const column of ['membershipId', 'confirmedBy'] as const) {
    await db
      .updateTable('duesPayments')
      .set(column, targetId)
      .where(column, '=', sourceId)
      .execute();
  }
  change.publish({ type: 'payment.changed', groupId });
}

/** The payments and their amounts stay. */
export async function deleteReceiptsOfUser(db: Db, userId: string) {
  await db
    .deleteFrom('photos')
    .where('kind', '=', 'receipt')
    .where('ownerId', '=', userId)
    .execute();
}
