import { subHours } from 'date-fns/subHours';
import { sql } from 'kysely';
import type { Context } from '../context';
import { anyOf } from '../db';
import { readSheets } from '../sheet';

// A game that nobody finished stops being "next" this long after its kickoff.
const overdueHours = 12;

/** The next matchday of each of these groups that has one. */
export async function nextMatchdays(context: Context, groupIds: string[]) {
  const rows = await context.db
    .selectFrom('matchdays')
    .distinctOn('groupId')
    .select('id')
    .where('groupId', '=', anyOf(groupIds))
    .where(sql<boolean>`state in ('open', 'locked', 'live')`)
    .where('startsAt', '>', subHours(context.clock.now(), overdueHours))
    .orderBy('groupId')
    .orderBy('startsAt')
    .execute();
  return readSheets(
    context,
    rows.map(({ id }) => id),
  );
}
