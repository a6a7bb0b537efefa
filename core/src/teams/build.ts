import { teamColors, type TeamColor } from '../vocabulary';
import type { MatchdaySheet, PlayerRating, Team, TeamInput } from '../wire';
import type { TeamSplit } from './balance';
import { getRating, getTeamStrength } from './rating';

/** A team before Lock gives it an id. */
export type DraftTeam = Omit<Team, 'id'>;

const defaultNames: Record<TeamColor, string> = {
  orange: 'Orange',
  blue: 'Blue',
  green: 'Green',
  white: 'White',
};

export const getTeamPlayerIds = ({ players }: Pick<Team, 'players'>) =>
  players.map(({ membershipId }) => membershipId);

export const getConfirmedIds = ({ confirmed }: Pick<MatchdaySheet, 'confirmed'>) =>
  confirmed.map(({ membershipId }) => membershipId);

export const getCheckedInIds = ({ confirmed }: Pick<MatchdaySheet, 'confirmed'>) =>
  getConfirmedIds({ confirmed: confirmed.filter(({ checkedInAt }) => checkedInAt !== null) });

export const selectRatings = (ratings: readonly PlayerRating[], membershipIds: readonly string[]) =>
  membershipIds.map((membershipId) => ({ membershipId, rating: getRating(ratings, membershipId) }));

export const toTeamInputs = (split: TeamSplit): TeamInput[] =>
  split.map((ids) => ({ players: ids.map((membershipId) => ({ membershipId })) }));

/** Fills in the bib colour and name that `input` omits, and computes the strength. */
export function createDraftTeam(
  input: TeamInput,
  index: number,
  ratings: readonly PlayerRating[],
): DraftTeam {
  const color = input.color ?? teamColors[index] ?? 'white';
  return {
    name: input.name ?? defaultNames[color],
    color,
    strength: getTeamStrength(ratings, getTeamPlayerIds(input)),
    squadId: input.squadId ?? null,
    players: input.players,
  };
}

export function completeTeams(
  inputs: readonly TeamInput[],
  ratings: readonly PlayerRating[],
  createId: () => string,
): Team[] {
  return inputs.map((input, index) => ({
    id: input.id ?? createId(),
    ...createDraftTeam(input, index, ratings),
  }));
}

/** Removes what would reveal one player's rating: the order of dealing, and a one-player sum. */
export function concealRatings({ players }: Pick<MatchdaySheet, 'players'>, team: Team): Team {
  const playerIds = getTeamPlayerIds(team);
  return {
    ...team,
    strength: playerIds.length > 1 ? team.strength : 0,
    players: players
      .filter(({ membershipId }) => playerIds.includes(membershipId))
      .map(({ membershipId }) => ({ membershipId })),
  };
}

export const hasSameIds = (a: readonly string[], b: readonly string[]) =>
  [...a].sort().join() === [...b].sort().join();

/** The difference in players between the largest and the smallest team. */
export function getSizeDifference(teams: readonly Pick<Team, 'players'>[]) {
  const sizes = teams.map(({ players }) => players.length);
  return Math.max(...sizes) - Math.min(...sizes);
}
