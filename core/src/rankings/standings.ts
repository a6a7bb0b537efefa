import { pointValues } from './points';
import { assignRanks } from './ranks';

type GameScore = { homeTeamId: string; awayTeamId: string; homeScore: number; awayScore: number };

function calculateTeamRecord(teamId: string, games: readonly GameScore[]) {
  const results = games.flatMap(({ homeTeamId, awayTeamId, homeScore, awayScore }) => {
    if (homeTeamId === teamId) return { scored: homeScore, conceded: awayScore };
    if (awayTeamId === teamId) return { scored: awayScore, conceded: homeScore };
    return [];
  });
  const wins = results.filter(({ scored, conceded }) => scored > conceded).length;
  const draws = results.filter(({ scored, conceded }) => scored === conceded).length;
  const goalsFor = results.reduce((sum, { scored }) => sum + scored, 0);
  const goalsAgainst = results.reduce((sum, { conceded }) => sum + conceded, 0);
  return {
    teamId,
    games: results.length,
    wins,
    draws,
    losses: results.length - wins - draws,
    goalsFor,
    goalsAgainst,
    goalDifference: goalsFor - goalsAgainst,
    points: wins * pointValues.win + draws * pointValues.draw,
  };
}

/** The table over finished `games`, ranked by points, then goal difference, then goals scored. */
export function calculateStandings(teamIds: readonly string[], games: readonly GameScore[]) {
  return assignRanks(
    teamIds.map((teamId) => calculateTeamRecord(teamId, games)),
    (a, b) => b.points - a.points || b.goalDifference - a.goalDifference || b.goalsFor - a.goalsFor,
  );
}

export type TeamStanding = ReturnType<typeof calculateStandings>[number];
