/** A player whose rating is scaled to the integer `weight`, so that gaps compare exactly. */
export type WeightedPlayer = { membershipId: string; weight: number };
export type WeightedSplit = WeightedPlayer[][];

type Swap = { first: WeightedPlayer; second: WeightedPlayer };

const maxIterations = 200;

const sumWeights = (team: WeightedPlayer[]) => team.reduce((sum, { weight }) => sum + weight, 0);

/** The difference between the strongest and the weakest team. */
export function getGap(split: WeightedSplit) {
  const totals = split.map(sumWeights);
  return Math.max(...totals) - Math.min(...totals);
}

/** Deals in snake order: 0, 1, 2, 2, 1, 0, 0, ... */
export function dealPlayers(players: WeightedPlayer[], teamCount: number): WeightedSplit {
  const period = 2 * teamCount;
  const getTeamIndex = (index: number) => Math.min(index % period, period - 1 - (index % period));
  return Array.from({ length: teamCount }, (_, teamIndex) =>
    players.filter((_player, index) => getTeamIndex(index) === teamIndex),
  );
}

/** The swap that lowers the gap most, or undefined if none lowers it. */
function findBestSwap(split: WeightedSplit) {
  const teams = split.map((players) => ({ players, total: sumWeights(players) }));
  const teamPairs = teams.flatMap((a, index) => teams.slice(index + 1).map((b) => ({ a, b })));
  let bestGap = getGap(split);
  let bestSwap: Swap | undefined;

  for (const { a, b } of teamPairs) {
    const otherTotals = teams.filter((team) => team !== a && team !== b).map(({ total }) => total);
    const otherMax = Math.max(...otherTotals);
    const otherMin = Math.min(...otherTotals);
    for (const first of a.players) {
      for (const second of b.players) {
        const totalA = a.total - first.weight + second.weight;
        const totalB = b.total + first.weight - second.weight;
        const gap = Math.max(otherMax, totalA, totalB) - Math.min(otherMin, totalA, totalB);
        if (gap < bestGap) {
          bestGap = gap;
          bestSwap = { first, second };
        }
      }
    }
  }
  return bestSwap;
}

function applySwap(split: WeightedSplit, { first, second }: Swap) {
  const replacements = new Map([
    [first, second],
    [second, first],
  ]);
  return split.map((team) => team.map((player) => replacements.get(player) ?? player));
}

/** Applies the best pairwise swap until none lowers the gap. */
export function improveSplit(initial: WeightedSplit) {
  let split = initial;
  for (let iteration = 0; iteration < maxIterations; iteration++) {
    const swap = findBestSwap(split);
    if (!swap) break;
    split = applySwap(split, swap);
  }
  return split;
}
