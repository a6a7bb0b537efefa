import { calculateStandings } from '../rankings';
import { Refusal } from '../refusals/refusal';
import type { TournamentState } from '../vocabulary';
import type { MatchdayTournament, Pairing, PairingGame, ResolvedPairing } from '../wire';

type Draw = Pick<MatchdayTournament, 'format' | 'squads' | 'pairings'>;

const noResult = { matchdayId: null, homeScore: null, awayScore: null, winnerSquadId: null };

function getWinnerSquadId(game: PairingGame) {
  if (game.state !== 'done') return null;
  if (game.homeScore === game.awayScore) return game.winnerSquadId;
  return game.homeScore > game.awayScore ? game.homeSquadId : game.awaySquadId;
}

function resolveUnplayed(pairing: Pairing): ResolvedPairing {
  const { round, homeSquadId, awaySquadId } = pairing;
  if (homeSquadId && awaySquadId) return { ...pairing, ...noResult, status: 'ready' };
  if (round > 1) return { ...pairing, ...noResult, status: 'waiting' };
  return { ...pairing, ...noResult, status: 'bye', winnerSquadId: homeSquadId };
}

function resolvePlayed({ format }: Draw, pairing: Pairing, game: PairingGame): ResolvedPairing {
  const isReversed = game.homeSquadId === pairing.awaySquadId;
  const winnerSquadId = getWinnerSquadId(game);
  const finalStatus = format === 'knockout' && !winnerSquadId ? 'undecided' : 'done';
  return {
    ...pairing,
    status: game.state === 'done' ? finalStatus : 'live',
    matchdayId: game.matchdayId,
    homeScore: isReversed ? game.awayScore : game.homeScore,
    awayScore: isReversed ? game.homeScore : game.awayScore,
    winnerSquadId,
  };
}

/** Joins each pairing with its game, and advances a knockout's winners into the next round. */
export function resolvePairings(draw: Draw, games: readonly PairingGame[]) {
  const resolved: ResolvedPairing[] = [];
  const findWinner = (round: number, slot: number) =>
    resolved.find((other) => other.round === round && other.slot === slot)?.winnerSquadId ?? null;

  for (const drawn of draw.pairings) {
    const pairing = {
      ...drawn,
      homeSquadId: drawn.homeSquadId ?? findWinner(drawn.round - 1, drawn.slot * 2),
      awaySquadId: drawn.awaySquadId ?? findWinner(drawn.round - 1, drawn.slot * 2 + 1),
    };
    const game = games.find(({ pairingId }) => pairingId === pairing.id);
    resolved.push(game ? resolvePlayed(draw, pairing, game) : resolveUnplayed(pairing));
  }
  return resolved;
}

/** Refuses unless each pairing has at most one game, between the squads that reached it. */
export function assertGamesMatchDraw(draw: Draw, games: readonly PairingGame[]) {
  for (const pairing of resolvePairings(draw, games)) {
    const [game, duplicate] = games.filter(({ pairingId }) => pairingId === pairing.id);
    if (!game) continue;
    if (duplicate) throw new Refusal('pairing_already_played');
    const squadIds = [pairing.homeSquadId, pairing.awaySquadId];
    if (!squadIds.includes(game.homeSquadId) || !squadIds.includes(game.awaySquadId)) {
      throw new Refusal('next_round_started');
    }
  }
}

/** The state that follows from `games`, for a tournament that was not ended early. */
export function deriveTournamentState(draw: Draw, games: readonly PairingGame[]): TournamentState {
  if (games.length === 0) return 'setup';
  const isComplete = resolvePairings(draw, games).every(
    ({ status }) => status === 'done' || status === 'bye',
  );
  return isComplete ? 'finished' : 'running';
}

/** The table over the finished `games`. Each row's `teamId` is a squad's id. */
export function calculateLeagueStandings({ squads }: Draw, games: readonly PairingGame[]) {
  return calculateStandings(
    squads.map(({ id }) => id),
    games
      .filter(({ state }) => state === 'done')
      .map((game) => ({ ...game, homeTeamId: game.homeSquadId, awayTeamId: game.awaySquadId })),
  );
}

/** Empty until every game is played. A league's title is shared by all squads ranked first. */
export function getChampionSquadIds(draw: Draw, games: readonly PairingGame[]) {
  if (deriveTournamentState(draw, games) !== 'finished') return [];
  if (draw.format === 'league') {
    const leaders = calculateLeagueStandings(draw, games).filter(({ rank }) => rank === 1);
    return leaders.map(({ teamId }) => teamId);
  }
  const winnerSquadId = resolvePairings(draw, games).at(-1)?.winnerSquadId;
  return winnerSquadId ? [winnerSquadId] : [];
}
