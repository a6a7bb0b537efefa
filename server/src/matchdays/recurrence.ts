import {
  formatKickoff,
  getNextOccurrence,
  getNextOpeningTime,
  maxUnansweredMatchdays,
} from '@fullside/core';
import { sql } from 'kysely';
import { processEach } from '../batch';
import type { Context } from '../context';
import { inChange, type Change } from '../db';
import { notify } from '../notices';
import { hasMatchdayQuota } from '../plan';
import { lockGroup } from '../sheet';
import { insertDraft, openDraft } from './create';
import { linkToSeries, selectActiveSeries, type ActiveSeries } from './series';

const isDue = (series: ActiveSeries, now: Date) =>
  series.lastState === 'draft' || getNextOpeningTime(series, series.lastStartsAt) <= now;

async function isUnanswered({ db }: Change, series: ActiveSeries) {
  const latest = await db
    .selectFrom('matchdays as d')
    .select(sql<boolean>`exists (select from rsvps where matchday_id = d.id)`.as('hasRsvps'))
    .where('seriesId', '=', series.id)
    .where('seriesDate', '<=', series.lastDate)
    .orderBy('seriesDate', 'desc')
    .limit(maxUnansweredMatchdays)
    .execute();
  return latest.filter(({ hasRsvps }) => !hasRsvps).length === maxUnansweredMatchdays;
}

async function stopUnansweredSeries(change: Change, { id, groupId, venue }: ActiveSeries) {
  await change.db.updateTable('series').set({ active: false }).where('id', '=', id).execute();
  await notify(change, { kind: 'series_stopped', to: 'admins', groupId, params: { venue } });
  change.publish({ type: 'resync', groupId });
}

/** Moves `lastDate` to the next occurrence, and returns the columns of its matchday. */
async function takeNextOccurrence({ db, now }: Change, series: ActiveSeries) {
  const { date, startsAt } = getNextOccurrence(series, now);
  await db.updateTable('series').set({ lastDate: date }).where('id', '=', series.id).execute();
  return { startsAt, seriesId: series.id, seriesDate: date };
}

/** A matchday that an admin scheduled at, or moved to, `startsAt`. */
function findScheduledMatchday({ db }: Change, series: ActiveSeries, startsAt: Date) {
  return db
    .selectFrom('matchdays as d')
    .leftJoin('series as s', 's.id', 'd.seriesId')
    .select('d.id')
    .where('d.groupId', '=', series.groupId)
    .where('d.startsAt', '=', startsAt)
    .where((eb) => eb('s.id', '=', series.id).or('s.active', 'is not', true))
    .executeTakeFirst();
}

async function createNextMatchday(change: Change, series: ActiveSeries) {
  const { groupId, timeZone, venue, spotLimit, teamCount, matchLengthMin } = series;
  const { startsAt, ...link } = await takeNextOccurrence(change, series);

  const scheduled = await findScheduledMatchday(change, series, startsAt);
  if (scheduled) return linkToSeries(change, scheduled.id, link);

  const details = { startsAt, venue, spotLimit, teamCount, matchLengthMin };
  const matchdayId = await insertDraft(change, { ...details, ...link, groupId });
  if (await hasMatchdayQuota(change, groupId)) {
    await openDraft(change, groupId, matchdayId);
  } else {
    const params = { kickoff: formatKickoff(startsAt, timeZone) };
    await notify(change, { kind: 'series_blocked', to: 'admins', groupId, params });
  }
}

async function retryDraft(change: Change, series: ActiveSeries) {
  const { groupId, lastMatchdayId: matchdayId } = series;
  if (series.lastStartsAt <= change.now) {
    const columns = await takeNextOccurrence(change, series);
    await change.db.updateTable('matchdays').set(columns).where('id', '=', matchdayId).execute();
    change.publish({ type: 'matchday.changed', groupId, matchdayId });
  }
  if (await hasMatchdayQuota(change, groupId)) await openDraft(change, groupId, matchdayId);
}

async function advanceSeries(change: Change, { id, groupId }: ActiveSeries) {
  await lockGroup(change, groupId);
  // Read again under the lock: another process may have advanced or stopped the series.
  const series = await selectActiveSeries(change.db).where('s.id', '=', id).executeTakeFirst();
  if (!series || !isDue(series, change.now)) return;

  if (series.lastState === 'draft') await retryDraft(change, series);
  else if (await isUnanswered(change, series)) await stopUnansweredSeries(change, series);
  else await createNextMatchday(change, series);
}

/** Opens the next matchday of every series that is due, each in its own transaction. */
export async function createDueRecurringMatchdays(context: Context) {
  const now = context.clock.now();
  const candidates = await selectActiveSeries(context.db)
    .where(
      sql<boolean>`(d.state = 'draft' or d.starts_at < ${now}
        or s.last_date < (${now}::timestamptz at time zone 'UTC'))`,
    )
    .execute();

  await processEach(context, candidates, async (series) => {
    if (!isDue(series, now)) return;
    await inChange(context, null, (change) => advanceSeries(change, series));
  });
}
