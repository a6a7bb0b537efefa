import { assignRanks, type Ranked } from '../rankings';
import type { Player } from '../wire';
import type { GameSummary } from './games';

export type MatchdayTotals = {
  player: Player;
  games: number;
  wins: number;
  draws: number;
  losses: number;
  goals: number;
  assists: number;
  tackles: number;
};

export const matchdayStats = ['goals', 'assists', 'tackles'] as const;
export type MatchdayStat = (typeof matchdayStats)[number];
export type StatLeader = Ranked<{ player: Player; count: number }>;

function getOutcome({ fixture, teams, winnerSide }: GameSummary, membershipId: string) {
  const teamId = fixture.lineup.find((entry) => entry.membershipId === membershipId)?.teamId;
  if (fixture.state !== 'done' || !teamId) return null;
  if (!winnerSide) return 'draw';
  return teams[winnerSide].id === teamId ? 'win' : 'loss';
}

/** Games count once they are finished; events count as soon as they are recorded. */
export function calculateTotals(player: Player, games: GameSummary[]): MatchdayTotals {
  const { membershipId } = player;
  const outcomes = games.flatMap((game) => getOutcome(game, membershipId) ?? []);
  const events = games.flatMap((game) => game.fixture.events);
  const playerEvents = events.filter((event) => event.playerId === membershipId);
  return {
    player,
    games: outcomes.length,
    wins: outcomes.filter((outcome) => outcome === 'win').length,
    draws: outcomes.filter((outcome) => outcome === 'draw').length,
    losses: outcomes.filter((outcome) => outcome === 'loss').length,
    goals: playerEvents.filter((event) => event.type === 'goal').length,
    assists: events.filter((event) => event.assistId === membershipId).length,
    tackles: playerEvents.filter((event) => event.type === 'tackle').length,
  };
}

/** Ranks the players whose `stat` is above 0. */
export function rankByStat(totals: MatchdayTotals[], stat: MatchdayStat): StatLeader[] {
  const rows = totals
    .map((total) => ({ player: total.player, count: total[stat] }))
    .filter(({ count }) => count > 0);
  return assignRanks(rows, (a, b) => b.count - a.count);
}

export type PodiumStep = { rank: number; count: number; players: Player[] };

/** Groups the leaders of ranks 1 to 3 by rank. After a tie for first, rank 2 has no step. */
export function buildPodium(leaders: StatLeader[]): PodiumStep[] {
  return [1, 2, 3].flatMap((rank) => {
    const tied = leaders.filter((leader) => leader.rank === rank);
    return tied[0] ? { rank, count: tied[0].count, players: tied.map(({ player }) => player) } : [];
  });
}
