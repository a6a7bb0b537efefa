import { resolveWallTime, toWallTime } from '@fullside/core';
import type { MatchdaySheet } from '@fullside/core/wire';
import { sql } from 'kysely';
import type { Change, Db } from '../db';

// The functions that write a series require the caller to hold the group's lock.

/** Active series, each with its group's time zone and its latest matchday. */
export const selectActiveSeries = (db: Db) =>
  db
    .selectFrom('series as s')
    .innerJoin('groups as g', 'g.id', 's.groupId')
    .innerJoin('matchdays as d', (join) =>
      join.onRef('d.seriesId', '=', 's.id').onRef('d.seriesDate', '=', 's.lastDate'),
    )
    .distinctOn('s.id')
    .selectAll('s')
    .select('g.timeZone')
    .select(['d.id as lastMatchdayId', 'd.startsAt as lastStartsAt', 'd.state as lastState'])
    .where(sql<boolean>`s.active`)
    .orderBy('s.id')
    .orderBy('d.createdAt', 'desc');

export type ActiveSeries = Awaited<
  ReturnType<ReturnType<typeof selectActiveSeries>['executeTakeFirstOrThrow']>
>;

const selectSeriesId = (db: Db, matchdayId: string) =>
  db.selectFrom('matchdays').select('seriesId').where('id', '=', matchdayId);

function toSeriesColumns(sheet: MatchdaySheet) {
  const { groupId, venue, spotLimit, teamCount, matchLengthMin } = sheet;
  const { date, time } = toWallTime(sheet.startsAt, sheet.timeZone);
  return { groupId, venue, spotLimit, teamCount, matchLengthMin, lastDate: date, wallTime: time };
}

export async function linkToSeries(
  { db, publish }: Change,
  matchdayId: string,
  link: { seriesId: string; seriesDate: string },
) {
  const { groupId } = await db
    .updateTable('matchdays')
    .set(link)
    .where('id', '=', matchdayId)
    .returning('groupId')
    .executeTakeFirstOrThrow();
  publish({ type: 'matchday.changed', groupId, matchdayId });
}

/** Reuses an active series with the same weekday, time and venue, which would otherwise double. */
export async function startSeries(change: Change, sheet: MatchdaySheet): Promise<MatchdaySheet> {
  if (sheet.repeatsWeekly) return sheet;
  const { db } = change;
  const columns = toSeriesColumns(sheet);
  const existing = await db
    .selectFrom('series')
    .select('id')
    .where('groupId', '=', columns.groupId)
    .where('active', '=', true)
    .where('venue', '=', columns.venue)
    .where('wallTime', '=', columns.wallTime)
    .where(sql<boolean>`extract(dow from last_date) = extract(dow from ${columns.lastDate}::date)`)
    .executeTakeFirst();
  const series =
    existing ??
    (await db.insertInto('series').values(columns).returning('id').executeTakeFirstOrThrow());

  await linkToSeries(change, sheet.id, { seriesId: series.id, seriesDate: columns.lastDate });
  return { ...sheet, repeatsWeekly: true };
}

/** Gives the series, and its draft if it has one, the weekday, time and details of `sheet`. */
export async function updateSeries({ db, publish }: Change, sheet: MatchdaySheet) {
  if (!sheet.repeatsWeekly) return;
  const { lastDate: date, wallTime, ...details } = toSeriesColumns(sheet);
  const { seriesId, offsetDays } = await selectSeriesId(db, sheet.id)
    .select(sql<number>`${date}::date - series_date`.as('offsetDays'))
    .executeTakeFirstOrThrow();

  // All series dates shift together, so the latest matchday stays the latest.
  const updateMatchdays = db.updateTable('matchdays').where('seriesId', '=', seriesId);
  await updateMatchdays.set({ seriesDate: sql`series_date + ${offsetDays}::int` }).execute();
  const { lastDate } = await db
    .updateTable('series')
    .set({ ...details, wallTime, lastDate: sql`last_date + ${offsetDays}::int` })
    .where('id', '=', seriesId)
    .returning('lastDate')
    .executeTakeFirstOrThrow();

  const startsAt = resolveWallTime({ date: lastDate, time: wallTime }, sheet.timeZone);
  await updateMatchdays
    .set({ ...details, startsAt })
    .where('state', '=', 'draft')
    .execute();
  publish({ type: 'resync', groupId: sheet.groupId });
}

/** Matchdays that have opened stay; a draft is deleted. */
export async function stopSeries(
  { db, publish }: Change,
  sheet: MatchdaySheet,
): Promise<MatchdaySheet> {
  if (!sheet.repeatsWeekly) return sheet;
  const seriesId = selectSeriesId(db, sheet.id);
  await db.updateTable('series').set({ active: false }).where('id', '=', seriesId).execute();
  await db
    .deleteFrom('matchdays')
    .where('seriesId', '=', seriesId)
    .where('state', '=', 'draft')
    .execute();
  // `repeatsWeekly` changes on every matchday of the series.
  publish({ type: 'resync', groupId: sheet.groupId });
  return { ...sheet, repeatsWeekly: false };
}
