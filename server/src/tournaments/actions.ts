import { randomUUID } from 'node:crypto';
import {
  assertValidSquads,
  drawPairings,
  linkSheet,
  Refusal,
  unlinkSheet,
  withdrawUnplayedPairings,
} from '@fullside/core';
import type { NewTournament, TournamentMatchdayBody } from '@fullside/core/wire';
import { anyOf, type Change, type Db } from '../db';
import { createMatchday } from '../matchdays';
import { assertTournamentCapacity } from '../plan';
import { changeSheet, lockGroup } from '../sheet';

type TournamentKey = { groupId: string; tournamentId: string };

async function assertActiveMembers(db: Db, groupId: string, membershipIds: string[]) {
  const members = await db
    .selectFrom('memberships')
    .select('id')
    .where('id', '=', anyOf(membershipIds))
    .where('groupId', '=', groupId)
    .where('active', '=', true)
    .where('guestOf', 'is', null)
    .execute();
  if (members.length < membershipIds.length) throw new Refusal('unknown_player');
}

/**
 * Locks the group and every linked matchday, and returns the tournament's state. Only a change to
 * one of those matchdays moves that state, so it holds until the transaction ends.
 */
async function lockTournament(change: Change, { groupId, tournamentId }: TournamentKey) {
  await lockGroup(change, groupId);
  const matchdays = await change.db
    .selectFrom('matchdays')
    .select('id')
    .where('tournamentId', '=', tournamentId)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const { state } = await change.db
    .selectFrom('tournaments')
    .select('state')
    .where('id', '=', tournamentId)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  return { state, matchdayIds: matchdays.map(({ id }) => id) };
}

/** Draws the pairings, links the start matchday, and returns the new tournament's id. */
export async function createTournament(change: Change, groupId: string, body: NewTournament) {
  const { db, now } = change;
  const { name, format, teams } = body;
  assertValidSquads(teams);
  await assertTournamentCapacity(change, groupId);
  await assertActiveMembers(
    db,
    groupId,
    teams.flatMap(({ membershipIds }) => membershipIds),
  );

  const tournamentId = randomUUID();
  const squads = teams.map((team, position) => ({
    ...team,
    id: randomUUID(),
    tournamentId,
    position,
  }));
  const pairings = drawPairings(
    format,
    squads.map(({ id }) => id),
  );
  await db
    .insertInto('tournaments')
    .values({ id: tournamentId, groupId, name, format, state: 'setup', createdAt: now })
    .execute();
  await db.insertInto('squads').values(squads).execute();
  await db
    .insertInto('pairings')
    .values(pairings.map((pairing) => ({ ...pairing, tournamentId })))
    .execute();
  await addMatchday(change, { groupId, tournamentId }, body);
  return tournamentId;
}

async function resolveMatchdayId(
  change: Change,
  groupId: string,
  { matchdayId, newMatchday }: TournamentMatchdayBody,
) {
  if (matchdayId) {
    await change.db
      .selectFrom('matchdays')
      .select('id')
      .where('id', '=', matchdayId)
      .where('groupId', '=', groupId)
      .executeTakeFirstOrThrow(() => new Refusal('not_found'));
    return matchdayId;
  }
  if (!newMatchday) throw new Refusal('tournament_matchday_missing');
  const { id } = await createMatchday(change, groupId, newMatchday);
  return id;
}

export async function addMatchday(
  change: Change,
  key: TournamentKey,
  body: TournamentMatchdayBody,
) {
  const { state } = await lockTournament(change, key);
  if (state === 'finished') throw new Refusal('tournament_finished');
  const matchdayId = await resolveMatchdayId(change, key.groupId, body);
  await changeSheet(change, matchdayId, (sheet) => linkSheet(sheet, key.tournamentId));
}

export async function removeMatchday(change: Change, key: TournamentKey, matchdayId: string) {
  const { matchdayIds } = await lockTournament(change, key);
  if (!matchdayIds.includes(matchdayId)) throw new Refusal('not_found');
  await changeSheet(change, matchdayId, unlinkSheet);
}

export async function endTournament(change: Change, key: TournamentKey) {
  const { state, matchdayIds } = await lockTournament(change, key);
  if (state === 'finished') return;
  for (const id of matchdayIds) await changeSheet(change, id, withdrawUnplayedPairings);
  await change.db
    .updateTable('tournaments')
    .set({ state: 'finished', endedEarly: true })
    .where('id', '=', key.tournamentId)
    .execute();
  change.publish({ type: 'resync', groupId: key.groupId });
}

export async function deleteTournament(change: Change, key: TournamentKey) {
  const { state, matchdayIds } = await lockTournament(change, key);
  if (state !== 'setup') throw new Refusal('tournament_started');
  for (const id of matchdayIds) await changeSheet(change, id, unlinkSheet);
  await change.db.deleteFrom('tournaments').where('id', '=', key.tournamentId).execute();
  change.publish({ type: 'resync', groupId: key.groupId });
}
