import { Refusal } from '../refusals/refusal';
import { getTeamPlayerIds, hasSameIds } from '../teams';
import type { Fixture, MatchdaySheet, MatchEvent } from '../wire';

export type FixtureSides = Pick<Fixture, 'homeTeamId' | 'awayTeamId'>;
/** The fields of an event that an admin sets. */
export type EventDetails = Omit<MatchEvent, 'fixtureId' | 'createdAt'>;
type ScoredEvent = Pick<MatchEvent, 'type' | 'teamId'>;

export function requireFixture({ fixtures }: Pick<MatchdaySheet, 'fixtures'>, fixtureId: string) {
  const fixture = fixtures.find(({ id }) => id === fixtureId);
  if (!fixture) throw new Refusal('not_found');
  return fixture;
}

export function requireTeam({ teams }: Pick<MatchdaySheet, 'teams'>, teamId: string) {
  const team = teams.find(({ id }) => id === teamId);
  if (!team) throw new Refusal('unknown_team');
  return team;
}

export const hasLockedTeams = ({ state }: Pick<MatchdaySheet, 'state'>) =>
  state === 'locked' || state === 'live' || state === 'finished';

export const findLiveFixture = ({ fixtures }: Pick<MatchdaySheet, 'fixtures'>) =>
  fixtures.find(({ state }) => state === 'live');

export const getSideIds = ({ homeTeamId, awayTeamId }: FixtureSides) => [homeTeamId, awayTeamId];

export const hasSameSides = (a: FixtureSides, b: FixtureSides) =>
  hasSameIds(getSideIds(a), getSideIds(b));

export const getOpponentId = ({ homeTeamId, awayTeamId }: FixtureSides, teamId: string) =>
  teamId === homeTeamId ? awayTeamId : homeTeamId;

/** The team whose score `event` raises: the opponent for an own goal, and null for a tackle. */
export function getCreditedTeamId(sides: FixtureSides, { type, teamId }: ScoredEvent) {
  if (type === 'tackle') return null;
  return type === 'goal' ? teamId : getOpponentId(sides, teamId);
}

export function calculateScore(sides: FixtureSides, events: readonly ScoredEvent[]) {
  const countGoals = (teamId: string) =>
    events.filter((event) => getCreditedTeamId(sides, event) === teamId).length;
  return { homeScore: countGoals(sides.homeTeamId), awayScore: countGoals(sides.awayTeamId) };
}

export const getEventPlayerIds = ({ playerId, assistId }: EventDetails) =>
  [playerId, assistId].filter((id) => id !== null);

export const isSameEvent = (a: EventDetails, b: EventDetails) =>
  a.id === b.id &&
  a.type === b.type &&
  a.teamId === b.teamId &&
  a.playerId === b.playerId &&
  a.assistId === b.assistId &&
  a.minute === b.minute;

export const getLineupIds = ({ lineup }: Pick<Fixture, 'lineup'>, teamId: string) =>
  lineup.filter((entry) => entry.teamId === teamId).map(({ membershipId }) => membershipId);

/** Who an event of `teamId` can name: its lineup, its current players, and those named already. */
export function getEligiblePlayerIds(
  sheet: Pick<MatchdaySheet, 'teams'>,
  { lineup, events }: Pick<Fixture, 'lineup' | 'events'>,
  teamId: string,
) {
  const playerIds = [
    ...getLineupIds({ lineup }, teamId),
    ...getTeamPlayerIds(requireTeam(sheet, teamId)),
    ...events.filter((event) => event.teamId === teamId).flatMap(getEventPlayerIds),
  ];
  return [...new Set(playerIds)];
}
