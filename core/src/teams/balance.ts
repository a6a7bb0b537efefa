import { Refusal } from '../refusals/refusal';
import type { PlayerRating } from '../wire';
import { createRandom, shuffleItems } from './random';
import {
  dealPlayers,
  getGap,
  improveSplit,
  type WeightedPlayer,
  type WeightedSplit,
} from './swaps';

/** The membership ids of each team. */
export type TeamSplit = string[][];

/** The largest gap between team strengths that counts as balanced. */
export const maxBalancedGap = 2;

// Half of an average over 1 to 5 matchdays is always a multiple of 1/120.
const weightPerRating = 120;
const alternativeGapTolerance = 0.5;
const restartCount = 100;
const buildSeed = 1;

export const getMinPlayerCount = (teamCount: number) => teamCount * 2;

export function assertEnoughPlayers(playerCount: number, teamCount: number) {
  const needed = getMinPlayerCount(teamCount);
  if (playerCount < needed) throw new Refusal('not_enough_players', { teams: teamCount, needed });
}

const compareWeights = (a: WeightedPlayer, b: WeightedPlayer) => b.weight - a.weight;

function weighPlayers(players: readonly PlayerRating[], teamCount: number) {
  assertEnoughPlayers(players.length, teamCount);
  return players
    .map(({ membershipId, rating }) => ({
      membershipId,
      weight: Math.round(rating * weightPerRating),
    }))
    .sort(compareWeights);
}

function runRestarts(players: WeightedPlayer[], teamCount: number, seed: number) {
  const random = createRandom(seed);
  return Array.from({ length: restartCount }, () =>
    improveSplit(dealPlayers(shuffleItems(players, random), teamCount)),
  );
}

function findBalancedSplit(players: WeightedPlayer[], teamCount: number) {
  const dealt = improveSplit(dealPlayers(players, teamCount));
  if (getGap(dealt) <= maxBalancedGap * weightPerRating) return dealt;
  // Single swaps can stall in a local minimum.
  return runRestarts(players, teamCount, buildSeed).reduce(
    (best, split) => (getGap(split) < getGap(best) ? split : best),
    dealt,
  );
}

const toTeamSplit = (split: WeightedSplit): TeamSplit =>
  split.map((team) => team.map(({ membershipId }) => membershipId));

/** Equal for two splits that differ only in the order of teams or players. */
const getSplitKey = (split: TeamSplit) =>
  split
    .map((team) => [...team].sort().join())
    .sort()
    .join('|');

/** Splits `players` into teams of near-equal strength whose sizes differ by at most 1. */
export function balanceTeams(players: readonly PlayerRating[], teamCount: number) {
  return toTeamSplit(findBalancedSplit(weighPlayers(players, teamCount), teamCount));
}

/** A split other than `current` whose gap is within 0.5 of the best one found. */
export function regenerateTeams(
  players: readonly PlayerRating[],
  teamCount: number,
  { current, seed }: { current: TeamSplit; seed: number },
) {
  const weighted = weighPlayers(players, teamCount);
  const candidates = [
    ...runRestarts(weighted, teamCount, seed),
    findBalancedSplit(weighted, teamCount),
  ];
  const maxGap = Math.min(...candidates.map(getGap)) + alternativeGapTolerance * weightPerRating;
  const currentKey = getSplitKey(current);
  const alternative = candidates
    .filter((split) => getGap(split) <= maxGap)
    .map(toTeamSplit)
    .find((split) => getSplitKey(split) !== currentKey);
  if (!alternative) throw new Refusal('no_other_split');
  return alternative;
}
