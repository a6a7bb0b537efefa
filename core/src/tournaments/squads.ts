import { limits } from '../limits';
import { Refusal } from '../refusals/refusal';
import { searchable } from '../text';
import { teamColors } from '../vocabulary';
import type { MatchdaySheet, NewTournament, Team } from '../wire';
import { getUnplayedPairings, type TournamentSheet } from './sheet-games';

/** Refuses a repeated name, a squad without players, or a player who is listed twice. */
export function assertValidSquads(squads: NewTournament['teams']) {
  const names = squads.map(({ name }) => searchable(name));
  for (const [index, { name, membershipIds }] of squads.entries()) {
    if (names.indexOf(searchable(name)) < index) throw new Refusal('squad_name_repeated', { name });
    if (membershipIds.length === 0) throw new Refusal('squad_empty', { name });
  }
  const playerIds = squads.flatMap(({ membershipIds }) => membershipIds);
  if (new Set(playerIds).size < playerIds.length) throw new Refusal('squad_player_repeated');
}

/** Whether the teams are squads. An open matchday whose tournament is over is an ordinary one. */
export function usesSquads({ state, teams, tournament }: TournamentSheet) {
  if (!tournament) return false;
  if (state === 'open') return tournament.state !== 'finished';
  return teams.some(({ squadId }) => squadId !== null);
}

/** The default selection: the squads of the earliest unplayed pairings that fit one matchday. */
export function suggestSquadIds(sheet: TournamentSheet) {
  let selected: string[] = [];
  for (const { homeSquadId, awaySquadId } of getUnplayedPairings(sheet)) {
    const extended = [...new Set([...selected, homeSquadId, awaySquadId])].filter(
      (id) => id !== null,
    );
    if (extended.length <= limits.teamCount.max) selected = extended;
  }
  return selected;
}

const findSquads = ({ tournament }: TournamentSheet, squadIds: readonly (string | null)[]) =>
  tournament?.squads.filter(({ id }) => squadIds.includes(id)) ?? [];

/** Refuses unless `squadIds` are 2–4 distinct squads of the tournament with a game to play. */
export function assertSquadSelection(sheet: TournamentSheet, squadIds: readonly (string | null)[]) {
  const { min, max } = limits.teamCount;
  const squadCount = findSquads(sheet, squadIds).length;
  if (squadCount !== squadIds.length || squadCount < min || squadCount > max) {
    throw new Refusal('squad_selection_invalid');
  }
  const hasGame = getUnplayedPairings(sheet).some(
    ({ homeSquadId, awaySquadId }) =>
      squadIds.includes(homeSquadId) && squadIds.includes(awaySquadId),
  );
  if (!hasGame) throw new Refusal('no_pairing_ready');
}

/** One team per selected squad, made of its confirmed players. */
export function buildSquadTeams(
  sheet: TournamentSheet & Pick<MatchdaySheet, 'confirmed'>,
  squadIds: readonly string[],
): Omit<Team, 'id' | 'strength'>[] {
  assertSquadSelection(sheet, squadIds);
  return findSquads(sheet, squadIds).map((squad, index) => ({
    name: squad.name,
    color: teamColors[index] ?? teamColors[0],
    squadId: squad.id,
    players: sheet.confirmed
      .filter(({ membershipId }) => squad.membershipIds.includes(membershipId))
      .map(({ membershipId }) => ({ membershipId })),
  }));
}
