import { getCreditedTeamId } from '../play';
import type { Fixture, MatchdaySheet, MatchEvent, Team } from '../wire';

export type GameSide = 'home' | 'away';

export type TimelineEntry = {
  event: MatchEvent;
  /** The side that the event counts for. An own goal counts for the player's opponent. */
  side: GameSide;
  /** The running score, including this event. */
  score: Record<GameSide, number>;
};

export type GameSummary = {
  fixture: Fixture;
  teams: Record<GameSide, Team>;
  /** Null for a draw, also when an admin picked the team that advances. */
  winnerSide: GameSide | null;
  timeline: TimelineEntry[];
};

/** An event without a minute stays behind the event that was recorded before it. */
function sortByMinute(events: MatchEvent[]) {
  let minute = 0;
  return events
    .map((event) => {
      minute = event.minute ?? minute;
      return { event, minute };
    })
    .sort((a, b) => a.minute - b.minute)
    .map(({ event }) => event);
}

function buildTimeline(fixture: Fixture): TimelineEntry[] {
  const score = { home: 0, away: 0 };
  return sortByMinute(fixture.events).map((event) => {
    const side = getCreditedTeamId(fixture, event) === fixture.homeTeamId ? 'home' : 'away';
    if (event.type !== 'tackle') score[side] += 1;
    return { event, side, score: { ...score } };
  });
}

function getWinnerSide({ homeScore, awayScore }: Fixture) {
  if (homeScore === awayScore) return null;
  return homeScore > awayScore ? 'home' : 'away';
}

/** Summarizes the fixtures that kicked off. A cancelled matchday has none. */
export function summarizeGames(sheet: MatchdaySheet): GameSummary[] {
  if (sheet.state === 'cancelled') return [];
  return sheet.fixtures.flatMap((fixture) => {
    const home = sheet.teams.find((team) => team.id === fixture.homeTeamId);
    const away = sheet.teams.find((team) => team.id === fixture.awayTeamId);
    if (fixture.state === 'pending' || !home || !away) return [];
    return {
      fixture,
      teams: { home, away },
      winnerSide: getWinnerSide(fixture),
      timeline: buildTimeline(fixture),
    };
  });
}
