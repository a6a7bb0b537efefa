import type { GameSummary } from './games';

const hatTrickGoals = 3;
const minComebackDeficit = 2;

type HatTrick = { game: GameSummary; playerId: string; goalCount: number };
type WinningGoal = { game: GameSummary; playerId: string; eventId: string; minute: number };
type Comeback = { game: GameSummary; teamName: string; deficit: number };

export type ResultCallouts = {
  /** Most goals first. */
  hatTricks: HatTrick[];
  winningGoals: WinningGoal[];
  /** Largest deficit first. */
  comebacks: Comeback[];
};

function findHatTricks(game: GameSummary): HatTrick[] {
  const scorerIds = game.fixture.events.flatMap((event) =>
    event.type === 'goal' && event.playerId ? [event.playerId] : [],
  );
  return [...new Set(scorerIds)]
    .map((playerId) => ({
      game,
      playerId,
      goalCount: scorerIds.filter((scorerId) => scorerId === playerId).length,
    }))
    .filter(({ goalCount }) => goalCount >= hatTrickGoals);
}

/** Returns null unless `game` was won and every goal has a minute, so that their order is known. */
function getTimedWin({ fixture, winnerSide, timeline }: GameSummary) {
  const goals = timeline.filter(({ event }) => event.type !== 'tackle');
  const isTimed = goals.every(({ event }) => event.minute !== null);
  if (fixture.state !== 'done' || !winnerSide || !isTimed) return null;
  return { goals, winnerSide, loserSide: winnerSide === 'home' ? 'away' : 'home' } as const;
}

/** The goal that took the winner past the loser's final score. */
function findWinningGoal(game: GameSummary): WinningGoal | null {
  const win = getTimedWin(game);
  if (!win) return null;
  const loserScore = Math.min(game.fixture.homeScore, game.fixture.awayScore);
  const event = win.goals.find(({ score }) => score[win.winnerSide] > loserScore)?.event;
  if (event?.type !== 'goal' || !event.playerId || event.minute === null) return null;
  return { game, playerId: event.playerId, eventId: event.id, minute: event.minute };
}

function findComeback(game: GameSummary): Comeback | null {
  const win = getTimedWin(game);
  if (!win) return null;
  const { goals, winnerSide, loserSide } = win;
  const deficit = Math.max(...goals.map(({ score }) => score[loserSide] - score[winnerSide]));
  if (deficit < minComebackDeficit) return null;
  return { game, teamName: game.teams[winnerSide].name, deficit };
}

export function findCallouts(games: GameSummary[]): ResultCallouts {
  return {
    hatTricks: games.flatMap(findHatTricks).sort((a, b) => b.goalCount - a.goalCount),
    winningGoals: games.flatMap((game) => findWinningGoal(game) ?? []),
    comebacks: games
      .flatMap((game) => findComeback(game) ?? [])
      .sort((a, b) => b.deficit - a.deficit),
  };
}
