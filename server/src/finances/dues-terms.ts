import { listMonths, monthInZone } from '@fullside/core';
import { sql } from 'kysely';
import type { Change, Db } from '../db';
import { lockGroup } from '../sheet';

export type DuesTerms = Awaited<ReturnType<typeof readDuesTerms>>;

/** The group's price and currency, and the months for which it has dues. */
export async function readDuesTerms(db: Db, now: Date, groupId: string) {
  const { createdAt, checkpoint, earliestMonth, ...group } = await db
    .selectFrom('groups as g')
    .leftJoin('duesCheckpoints as c', 'c.groupId', 'g.id')
    .select([
      'g.currency',
      'g.timeZone',
      'g.monthlyDues',
      'g.createdAt',
      'c.firstOpenMonth as checkpoint',
      sql<string | null>`(select min(month) from dues where group_id = g.id)`.as('earliestMonth'),
    ])
    .where('g.id', '=', groupId)
    .executeTakeFirstOrThrow();

  const creationMonth = monthInZone(createdAt, group.timeZone);
  const calendarMonth = monthInZone(now, group.timeZone);
  const firstOpenMonth = checkpoint ?? creationMonth;
  // A time zone change can shift either end by a month, which must not hide or reopen a month.
  const firstMonth = earliestMonth && earliestMonth < creationMonth ? earliestMonth : creationMonth;
  const currentMonth = calendarMonth < firstOpenMonth ? firstOpenMonth : calendarMonth;
  return { ...group, groupId, firstMonth, firstOpenMonth, currentMonth };
}

/**
 * Selects `membership_id`, `month` and `amount` of the dues that are not frozen: the current price
 * for each active regular, in each open month.
 */
export const buildOpenDuesSql = (terms: DuesTerms) => sql`
  select m.id as membership_id, o.month, g.monthly_dues as amount
  from groups g
  join memberships m on m.group_id = g.id and m.active and m.is_regular and m.guest_of is null
  cross join unnest(${listMonths(terms.firstOpenMonth, terms.currentMonth)}::text[]) as o (month)
  where g.id = ${terms.groupId} and g.monthly_dues > 0
    and not exists (select from dues where membership_id = m.id and month = o.month)
`;

/**
 * Locks the group and stores the dues of every month that has ended. Call it before any change to
 * who is an active regular, to the price or to the time zone.
 */
export async function freezePastDues(change: Change, groupId: string): Promise<DuesTerms> {
  const { db, now } = change;
  await lockGroup(change, groupId);
  const terms = await readDuesTerms(db, now, groupId);
  const firstOpenMonth = terms.currentMonth;

  await sql`
    insert into dues (group_id, membership_id, month, amount)
    select ${groupId}::uuid, membership_id, month, amount
    from (${buildOpenDuesSql(terms)}) as open_dues
    where month < ${firstOpenMonth}
  `.execute(db);
  await db
    .insertInto('duesCheckpoints')
    .values({ groupId, firstOpenMonth })
    .onConflict((conflict) => conflict.column('groupId').doUpdateSet({ firstOpenMonth }))
    .execute();
  return { ...terms, firstOpenMonth };
}
