import { calculateStandings, type TeamStanding } from '../rankings';
import type { HistoryEntry, MatchdayResult, MatchdaySheet, Team } from '../wire';
import { getAttendeeTeamIds } from './attendees';
import { findCallouts, type ResultCallouts } from './callouts';
import { summarizeGames, type GameSummary } from './games';
import {
  calculateTotals,
  rankByStat,
  type MatchdayStat,
  type MatchdayTotals,
  type StatLeader,
} from './totals';

export type ResultSummary = {
  games: GameSummary[];
  goalCount: number;
  /** The teams that finished a game, best first. */
  standings: (TeamStanding & { team: Team })[];
  /** One for each of the matchday's `players`. */
  totals: MatchdayTotals[];
  /** The `totals` of those who attended, ordered by team. */
  attendees: (MatchdayTotals & { team: Team })[];
  leaders: Record<MatchdayStat, StatLeader[]>;
  callouts: ResultCallouts;
};

function rankTeams(teams: Team[], games: GameSummary[]) {
  const fixtures = games.map((game) => game.fixture).filter(({ state }) => state === 'done');
  const teamIds = new Set(fixtures.flatMap((fixture) => [fixture.homeTeamId, fixture.awayTeamId]));
  return calculateStandings([...teamIds], fixtures).flatMap((standing) => {
    const team = teams.find(({ id }) => id === standing.teamId);
    return team ? { ...standing, team } : [];
  });
}

export function summarizeResult(sheet: MatchdaySheet): ResultSummary {
  const games = summarizeGames(sheet);
  const totals = sheet.players.map((player) => calculateTotals(player, games));
  const teamIds = getAttendeeTeamIds(sheet);
  return {
    games,
    goalCount: games.reduce((sum, { fixture }) => sum + fixture.homeScore + fixture.awayScore, 0),
    standings: rankTeams(sheet.teams, games),
    totals,
    attendees: sheet.teams.flatMap((team) =>
      totals
        .filter(({ player }) => teamIds.get(player.membershipId) === team.id)
        .map((playerTotals) => ({ ...playerTotals, team })),
    ),
    leaders: {
      goals: rankByStat(totals, 'goals'),
      assists: rankByStat(totals, 'assists'),
      tackles: rankByStat(totals, 'tackles'),
    },
    callouts: findCallouts(games),
  };
}

/** Returns the game of a one-game matchday, whose result is a score and not a table. */
export const getOnlyGame = ({ games }: ResultSummary) =>
  games.length === 1 ? games[0] : undefined;

export function toMatchdayResult(sheet: MatchdaySheet): MatchdayResult {
  const { games, leaders } = summarizeResult(sheet);
  return {
    fixtures: games.map((game) => game.fixture),
    topScorers: leaders.goals.map(({ player, count, rank }) => ({
      membershipId: player.membershipId,
      displayName: player.displayName,
      goals: count,
      rank,
    })),
    highlights: games.flatMap((game) => game.timeline.map(({ event }) => event)),
    coverPhotoUrl: sheet.coverPhotoUrl,
    editedAt: sheet.editedAt,
  };
}

function listTeamScores(summary: ResultSummary): HistoryEntry['teams'] {
  const game = getOnlyGame(summary);
  const rows = game
    ? [
        {
          team: game.teams.home,
          score: game.fixture.homeScore,
          isLeader: game.winnerSide !== 'away',
        },
        {
          team: game.teams.away,
          score: game.fixture.awayScore,
          isLeader: game.winnerSide !== 'home',
        },
      ]
    : summary.standings.map(({ team, points, rank }) => ({
        team,
        score: points,
        isLeader: rank === 1,
      }));
  const isTied = rows.filter((row) => row.isLeader).length > 1;
  return rows.map(({ team: { name, color }, score, isLeader }) => ({
    name,
    color,
    score,
    isWinner: isLeader && !isTied,
  }));
}

export function toHistoryEntry(sheet: MatchdaySheet): HistoryEntry {
  const { id, startsAt, venue, state, cancelReason, coverPhotoUrl } = sheet;
  const summary = summarizeResult(sheet);
  return {
    id,
    startsAt,
    venue,
    state,
    cancelReason,
    coverPhotoUrl,
    gameCount: summary.games.length,
    teams: listTeamScores(summary),
    topScorers: summary.leaders.goals
      .filter(({ rank }) => rank === 1)
      .map(({ player, count }) => ({ displayName: player.displayName, goals: count })),
  };
}
