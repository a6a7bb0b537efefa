import { Refusal, validateKickoff } from '@fullside/core';
import type { MatchdaySheet, NewMatchday } from '@fullside/core/wire';
import type { Insertable } from 'kysely';
import type { Change, Tables } from '../db';
import { consumeMatchdayQuota } from '../plan';
import { changeSheet, lockGroup } from '../sheet';
import { announceOpening } from './announce';
import { startSeries } from './series';

type DraftColumns = Omit<Insertable<Tables['matchdays']>, 'state' | 'createdAt'>;

/** Every matchday is inserted as a draft, and counts against the plan when it is opened. */
export async function insertDraft({ db, now, publish }: Change, columns: DraftColumns) {
  const { id } = await db
    .insertInto('matchdays')
    .values({ ...columns, state: 'draft', createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  publish({ type: 'matchday.changed', groupId: columns.groupId, matchdayId: id });
  return id;
}

/** Opens RSVPs, or throws `plan_matchdays`. A matchday that is not a draft stays as it is. */
export async function openDraft(change: Change, groupId: string, matchdayId: string) {
  await lockGroup(change, groupId);
  return changeSheet(change, matchdayId, async (sheet) => {
    if (sheet.state !== 'draft') return sheet;
    await consumeMatchdayQuota(change, groupId);
    await announceOpening(change, sheet);
    return { ...sheet, state: 'open' };
  });
}

async function validateTournament({ db }: Change, groupId: string, tournamentId: string) {
  const { state } = await db
    .selectFrom('tournaments')
    .select('state')
    .where('id', '=', tournamentId)
    .where('groupId', '=', groupId)
    .executeTakeFirstOrThrow();
  if (state === 'finished') throw new Refusal('schedule_tournament_finished');
}

/** Deletes one draft at `startsAt`, which would open as a duplicate, and returns its series link. */
function deleteReplacedDraft({ db }: Change, { groupId, startsAt, venue }: DraftColumns) {
  const draftId = db
    .selectFrom('matchdays')
    .select('id')
    .where((where) => where.and({ groupId, state: 'draft', startsAt: new Date(startsAt) }))
    .orderBy((order) => order('venue', '=', venue), 'desc')
    .limit(1);
  return db
    .deleteFrom('matchdays')
    .where('id', '=', draftId)
    .returning(['seriesId', 'seriesDate'])
    .executeTakeFirst();
}

/** Creates an open matchday and notifies the members, or throws `plan_matchdays`. */
export async function createMatchday(
  change: Change,
  groupId: string,
  { repeatsWeekly, ...fields }: NewMatchday,
): Promise<MatchdaySheet> {
  validateKickoff(fields.startsAt, change.now);
  await lockGroup(change, groupId);
  if (fields.tournamentId) await validateTournament(change, groupId, fields.tournamentId);

  const columns = { ...fields, groupId, startsAt: new Date(fields.startsAt) };
  const seriesLink = await deleteReplacedDraft(change, columns);
  const matchdayId = await insertDraft(change, { ...columns, ...seriesLink });
  const sheet = await openDraft(change, groupId, matchdayId);
  return repeatsWeekly ? startSeries(change, sheet) : sheet;
}
