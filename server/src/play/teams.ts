import { randomInt, randomUUID } from 'node:crypto';
import {
  applyPlay,
  assertTeamsEditable,
  balanceTeams,
  buildSquadTeams,
  completeTeams,
  concealRatings,
  getCheckedInIds,
  getConfirmedIds,
  getTeamPlayerIds,
  regenerateTeams,
  selectRatings,
  suggestSquadIds,
  toTeamInputs,
  usesSquads,
} from '@fullside/core';
import type { BuildTeamsBody, LockBody, MatchdaySheet, PlayerRating } from '@fullside/core/wire';
import type { Change, Db } from '../db';
import { changeSheet } from '../sheet';
import { loadRatings } from './ratings';

function generateTeamInputs(sheet: MatchdaySheet, ratings: PlayerRating[], body: BuildTeamsBody) {
  if (usesSquads(sheet)) return buildSquadTeams(sheet, body.squadIds ?? suggestSquadIds(sheet));

  const playerIds = body.checkedInOnly ? getCheckedInIds(sheet) : getConfirmedIds(sheet);
  const players = selectRatings(ratings, playerIds);
  if (!body.regenerate) return toTeamInputs(balanceTeams(players, sheet.teamCount));

  const options = { current: sheet.teams.map(getTeamPlayerIds), seed: randomInt(2 ** 31) };
  return toTeamInputs(regenerateTeams(players, sheet.teamCount, options));
}

export function buildTeams(change: Change, matchdayId: string, body: BuildTeamsBody) {
  return changeSheet(change, matchdayId, async (sheet) => {
    assertTeamsEditable(sheet);
    const ratings = await loadRatings(change.db, sheet);
    const teams = completeTeams(generateTeamInputs(sheet, ratings, body), ratings, randomUUID);
    const confirmedIds = getConfirmedIds(sheet);
    await change.db
      .insertInto('teamBuilds')
      .values({ matchdayId, confirmedIds })
      .onConflict((conflict) => conflict.column('matchdayId').doUpdateSet({ confirmedIds }))
      .execute();
    return { ...sheet, teams: teams.map((team) => concealRatings(sheet, team)) };
  });
}

/** The teams of `body`, else the stored ones, else new ones. Strengths are always recomputed. */
async function resolveTeamSheet(db: Db, sheet: MatchdaySheet, body: LockBody) {
  const ratings = await loadRatings(db, sheet);
  if (body.teams) return { ...body, teams: completeTeams(body.teams, ratings, randomUUID) };
  if (sheet.teams.length === 0) {
    assertTeamsEditable(sheet);
    const teams = completeTeams(generateTeamInputs(sheet, ratings, {}), ratings, randomUUID);
    return { teams, confirmedIds: getConfirmedIds(sheet) };
  }
  const build = await db
    .selectFrom('teamBuilds')
    .select('confirmedIds')
    .where('matchdayId', '=', sheet.id)
    .executeTakeFirst();
  return {
    ...body,
    teams: completeTeams(sheet.teams, ratings, randomUUID),
    confirmedIds: build?.confirmedIds,
  };
}

export function lockTeams(change: Change, matchdayId: string, body: LockBody) {
  return changeSheet(change, matchdayId, async (sheet) => {
    const teamSheet = await resolveTeamSheet(change.db, sheet, body);
    return applyPlay(sheet, { type: 'lock', body: teamSheet }, change.now);
  });
}
