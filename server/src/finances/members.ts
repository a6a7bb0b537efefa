import { formatMonth, Refusal } from '@fullside/core';
import { sql } from 'kysely';
import type { Change, Db } from '../db';
import { buildOpenDuesSql, freezePastDues } from './dues-terms';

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
  const terms = await freezePastDues(change, groupId);

  const conflict = await selectPaidMonths(db, sourceId)
    .intersect(selectPaidMonths(db, targetId))
    .executeTakeFirst();
  if (conflict) throw new Refusal('merge_both_paid', { month: formatMonth(conflict.month) });

  // If a payment has frozen one row's current month, freezes the other row's too.
  await sql`
    insert into dues (group_id, membership_id, month, amount)
    select ${groupId}::uuid, membership_id, month, amount
    from (${buildOpenDuesSql(terms)}) as open_dues
    where membership_id in (${sourceId}, ${targetId})
      and month in (select month from dues where membership_id in (${sourceId}, ${targetId}))
  `.execute(db);

  // Where both have a row, keeps the nonzero amount, or else the one that has a payment.
  await sql`
    with moved as (delete from dues where membership_id = ${sourceId} returning *)
    insert into dues (membership_id, group_id, month, amount)
    select ${targetId}::uuid, group_id, month, amount from moved
    on conflict (membership_id, month) do update set amount = excluded.amount
    where dues.amount = 0
      or (excluded.amount > 0 and dues.month in ${selectPaidMonths(db, sourceId)})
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
