import { getNextOccurrence, getNextOpeningTime, overdueHours } from '@fullside/core';
import type { Schedule, SeriesSummary } from '@fullside/core/wire';
import { subHours } from 'date-fns/subHours';
import { sql } from 'kysely';
import type { Context } from '../context';
import { anyOf } from '../db';
import { pageOfRows, type Member } from '../http';
import { readSheets, toViewerMatchday } from '../sheet';
import { selectActiveSeries, type ActiveSeries } from './series';

const pageSizes = { upcoming: 10, overdue: 2 };

const isUnfinished = sql<boolean>`state in ('open', 'locked', 'live')`;

const isCurrent = (now: Date) => sql<boolean>`(${isUnfinished} and starts_at > case state
  when 'live' then ${subHours(now, overdueHours.live)}::timestamptz
  else ${subHours(now, overdueHours.notStarted)}::timestamptz end)`;

const compareToCursor = (operator: '<' | '>', cursor: string | undefined) =>
  cursor
    ? sql<boolean>`(starts_at, id) ${sql.raw(operator)}
        (select c.starts_at, c.id from matchdays c where c.id = ${cursor} and c.group_id = matchdays.group_id)`
    : sql<boolean>`true`;

const selectMatchdayIds = ({ db }: Context, groupId: string) =>
  db.selectFrom('matchdays').select('id').where('groupId', '=', groupId);

async function findNextMatchdayIds({ db, clock }: Context, groupIds: string[]) {
  const rows = await db
    .selectFrom('matchdays')
    .distinctOn('groupId')
    .select('id')
    .where('groupId', '=', anyOf(groupIds))
    .where(isCurrent(clock.now()))
    .orderBy('groupId')
    .orderBy(sql`state = 'live'`, 'desc')
    .orderBy('startsAt')
    .orderBy('id')
    .execute();
  return rows.map(({ id }) => id);
}

/** For each group that has one: its live matchday, or else its earliest that is not overdue. */
export async function readNextMatchdays(context: Context, groupIds: string[]) {
  return readSheets(context, await findNextMatchdayIds(context, groupIds));
}

async function readPage(context: Context, member: Member, rows: { id: string }[], size: number) {
  const { items, nextCursor } = pageOfRows(rows, size);
  const ids = items.map(({ id }) => id);
  const sheets = await readSheets(context, ids);
  return { items: sheets.map((sheet) => toViewerMatchday(member, sheet)), nextCursor };
}

function summarizeSeries(series: ActiveSeries, now: Date): SeriesSummary {
  const { lastMatchdayId, lastStartsAt, venue } = series;
  if (series.lastState === 'draft')
    return { lastMatchdayId, venue, nextStartsAt: lastStartsAt.toISOString(), nextOpensAt: null };
  return {
    lastMatchdayId,
    venue,
    nextStartsAt: getNextOccurrence(series, now).startsAt.toISOString(),
    nextOpensAt: getNextOpeningTime(series, lastStartsAt).toISOString(),
  };
}

/** Upcoming matchdays, earliest first. A cancelled one is listed until its kickoff. */
export async function readSchedule(
  context: Context,
  member: Member,
  cursor?: string,
): Promise<Schedule> {
  const { groupId, role } = member;
  const now = context.clock.now();
  const matchdays = selectMatchdayIds(context, groupId);

  const rows = await matchdays
    .where(
      sql<boolean>`(${isCurrent(now)}
        or (state = 'cancelled' and starts_at > ${now})
        or (state = 'draft' and ${role === 'admin'}))`,
    )
    .where(compareToCursor('>', cursor))
    .orderBy('startsAt')
    .orderBy('id')
    .limit(pageSizes.upcoming + 1)
    .execute();
  const [nextMatchdayId = null] = await findNextMatchdayIds(context, [groupId]);
  const series = await selectActiveSeries(context.db).where('s.groupId', '=', groupId).execute();
  const lastResult = await matchdays
    .select(['startsAt', 'venue'])
    .where('state', '=', 'finished')
    .orderBy('startsAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  const anyMatchday = rows[0] ?? lastResult ?? (await matchdays.limit(1).executeTakeFirst());

  return {
    ...(await readPage(context, member, rows, pageSizes.upcoming)),
    nextMatchdayId,
    series: series
      .filter(({ lastState }) => lastState !== 'draft' || role === 'admin')
      .map((row) => summarizeSeries(row, now)),
    lastResult: lastResult ? { ...lastResult, startsAt: lastResult.startsAt.toISOString() } : null,
    hasMatchdays: anyMatchday !== undefined,
  };
}

/** Past matchdays that were neither finished nor cancelled, latest first. */
export async function readOverdueMatchdays(context: Context, member: Member, cursor?: string) {
  const rows = await selectMatchdayIds(context, member.groupId)
    .where(isUnfinished)
    .where(sql<boolean>`not ${isCurrent(context.clock.now())}`)
    .where(compareToCursor('<', cursor))
    .orderBy('startsAt', 'desc')
    .orderBy('id', 'desc')
    .limit(pageSizes.overdue + 1)
    .execute();
  return readPage(context, member, rows, pageSizes.overdue);
}
