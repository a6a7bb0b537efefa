import { sql } from 'kysely';
import type { Db } from '../db';

/** Income minus expenses, in minor units, of the group in `groupIdColumn`, such as `g.id`. */
export const buildBalanceSql = (groupIdColumn: string) =>
  sql<number>`(select coalesce(sum(case kind when 'income' then amount else -amount end), 0)
    from ledger_entries where group_id = ${sql.ref(groupIdColumn)} and void_reason is null)`;

/** Whether any amount is stored in the group's currency: an entry, a payment or past dues. */
export async function hasRecordedMoney(db: Db, groupId: string) {
  const { rows } = await sql`
    select from ledger_entries where group_id = ${groupId}
    union all select from dues_payments where group_id = ${groupId}
    union all select from dues where group_id = ${groupId}
    limit 1
  `.execute(db);
  return rows.length > 0;
}

/** Largest total first. Voided entries are excluded. */
export const readCategoryTotals = (db: Db, groupId: string) =>
  db
    .selectFrom('ledgerEntries')
    .select(({ fn }) => ['kind', 'category', fn.sum<number>('amount').as('total')])
    .where('groupId', '=', groupId)
    .where('voidReason', 'is', null)
    .groupBy(['kind', 'category'])
    .orderBy('total', 'desc')
    .orderBy('category')
    .execute();
