import { Refusal } from '../refusals/refusal';
import { confirmPlayer, findPlayer } from '../spots';
import {
  assertEnoughPlayers,
  concealRatings,
  getConfirmedIds,
  getSizeDifference,
  getTeamPlayerIds,
  hasSameIds,
} from '../teams';
import { assertSquadSelection, usesSquads } from '../tournaments';
import type { MatchdaySheet, Team } from '../wire';
import type { LockOptions } from './actions';
import { assertScheduled } from './guards';

function validatePlayers(sheet: MatchdaySheet, playerIds: string[], confirmedIds: string[] = []) {
  if (new Set(playerIds).size < playerIds.length) throw new Refusal('player_in_two_teams');
  // A player who left the group since Build is in `confirmedIds`, and makes the teams stale.
  const isUnknown = (id: string) => !findPlayer(sheet, id) && !confirmedIds.includes(id);
  if (playerIds.some(isUnknown)) throw new Refusal('unknown_player');
}

function assertTeamsCurrent(sheet: MatchdaySheet, playerIds: string[], confirmedIds = playerIds) {
  const hasUnconfirmedPlayer = playerIds.some((id) => !confirmedIds.includes(id));
  if (hasUnconfirmedPlayer || !hasSameIds(getConfirmedIds(sheet), confirmedIds))
    throw new Refusal('teams_stale');
}

function validateBuiltTeams({ teamCount }: MatchdaySheet, teams: Team[]) {
  if (teams.some(({ squadId }) => squadId !== null)) throw new Refusal('unknown_team');
  if (teams.length !== teamCount) throw new Refusal('wrong_team_count', { teams: teamCount });
  assertEnoughPlayers(teams.flatMap(getTeamPlayerIds).length, teamCount);
  if (getSizeDifference(teams) > 1) throw new Refusal('teams_uneven');
}

/** Roster changes apply to confirmed players only, and stale teams can list others. */
function confirmTeamPlayers<Sheet extends MatchdaySheet>(sheet: Sheet, now: Date): Sheet {
  return sheet.teams
    .flatMap(getTeamPlayerIds)
    .reduce(
      (current, membershipId) => confirmPlayer(current, { membershipId, answeredBy: null }, now),
      sheet,
    );
}

export function assertTeamsEditable(sheet: MatchdaySheet) {
  assertScheduled(sheet);
  if (sheet.state !== 'open') throw new Refusal('teams_locked');
}

export function lockTeams<Sheet extends MatchdaySheet>(
  sheet: Sheet,
  { teams = sheet.teams, confirmedIds, allowStale }: LockOptions,
  now: Date,
): Sheet {
  const isStored = teams.every(({ id }) => sheet.teams.some((stored) => stored.id === id));
  if (sheet.state !== 'open' && isStored) return sheet;

  assertTeamsEditable(sheet);
  const playerIds = teams.flatMap(getTeamPlayerIds);
  validatePlayers(sheet, playerIds, confirmedIds);
  if (!allowStale) assertTeamsCurrent(sheet, playerIds, confirmedIds);

  const squadIds = teams.map(({ squadId }) => squadId);
  if (usesSquads(sheet)) assertSquadSelection(sheet, squadIds);
  else validateBuiltTeams(sheet, teams);
  const lockedTeams = teams.map((team) => concealRatings(sheet, team));
  return confirmTeamPlayers({ ...sheet, state: 'locked', teams: lockedTeams }, now);
}
