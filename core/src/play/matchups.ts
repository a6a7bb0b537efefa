import { getReadyPairings, usesSquads } from '../tournaments';
import type { Fixture, MatchdaySheet } from '../wire';
import { getSideIds, hasSameSides, type FixtureSides } from './selectors';

/** A game that has no fixture yet. */
export type Matchup = FixtureSides & Pick<Fixture, 'pairingId' | 'round'>;

// Team indexes, ordered so that each of four teams plays once in every two games.
const roundRobinOrder = [
  [0, 1],
  [2, 3],
  [0, 2],
  [1, 3],
  [1, 2],
  [0, 3],
] as const;

/** The tournament's ready pairing between the two sides, or else a friendly. */
export function createMatchup(sheet: MatchdaySheet, sides: FixtureSides): Matchup {
  const pairing = getReadyPairings(sheet).find((ready) => hasSameSides(ready, sides));
  const { homeTeamId, awayTeamId } = sides;
  return {
    homeTeamId,
    awayTeamId,
    pairingId: pairing?.pairingId ?? null,
    round: pairing?.round ?? null,
  };
}

/** Each pair of teams once. */
export function getRoundRobin(sheet: MatchdaySheet): Matchup[] {
  return roundRobinOrder.flatMap(([homeIndex, awayIndex]) => {
    const home = sheet.teams[homeIndex];
    const away = sheet.teams[awayIndex];
    if (!home || !away) return [];
    return createMatchup(sheet, { homeTeamId: home.id, awayTeamId: away.id });
  });
}

/** The games that Start creates. */
export const getOpeningMatchups = (sheet: MatchdaySheet): Matchup[] =>
  usesSquads(sheet) ? getReadyPairings(sheet) : getRoundRobin(sheet);

/** The next game of the round robin or the tournament, if one is left. */
export const findScheduledGame = (sheet: MatchdaySheet): Matchup | undefined =>
  sheet.fixtures.find(({ state }) => state === 'pending') ?? getReadyPairings(sheet)[0];

export const findPendingFixture = ({ fixtures }: MatchdaySheet, sides: FixtureSides) =>
  fixtures.find((fixture) => fixture.state === 'pending' && hasSameSides(fixture, sides));

/**
 * The id of two teams' first game: half of each team's random UUID. Two admins who both press
 * Start without a connection therefore record into the same fixtures.
 */
export const deriveFixtureId = ({ homeTeamId, awayTeamId }: FixtureSides) =>
  homeTeamId.slice(0, 18) + awayTeamId.slice(18);

/** The index in `fixtures` of the team's latest game, or -1. */
const getLatestGameIndex = (fixtures: Fixture[], teamId: string) =>
  fixtures.map((fixture) => getSideIds(fixture).includes(teamId)).lastIndexOf(true);

/** The winner of `latest`, or after a draw the side that sat out more recently. */
function getStayingTeamId(latest: Fixture, played: Fixture[]) {
  const { homeTeamId, awayTeamId, homeScore, awayScore } = latest;
  if (homeScore !== awayScore) return homeScore > awayScore ? homeTeamId : awayTeamId;
  const getLatestRestIndex = (teamId: string) =>
    played.map((fixture) => getSideIds(fixture).includes(teamId)).lastIndexOf(false);
  return getLatestRestIndex(homeTeamId) > getLatestRestIndex(awayTeamId) ? homeTeamId : awayTeamId;
}

/** The last game's winner against the team that has waited longest. Undefined before a result. */
export function suggestNextGame({ teams, fixtures }: MatchdaySheet): FixtureSides | undefined {
  const played = fixtures.filter(({ state }) => state === 'done');
  const latest = played.at(-1);
  if (!latest) return undefined;

  const [longestWaiting] = teams
    .filter(({ id }) => !getSideIds(latest).includes(id))
    .sort((a, b) => getLatestGameIndex(played, a.id) - getLatestGameIndex(played, b.id));
  if (!longestWaiting) return { homeTeamId: latest.homeTeamId, awayTeamId: latest.awayTeamId };
  return { homeTeamId: getStayingTeamId(latest, played), awayTeamId: longestWaiting.id };
}
