import type { TournamentFormat } from '../vocabulary';
import type { Pairing } from '../wire';

type DrawnPairing = Omit<Pairing, 'id'>;

/** A single round robin by the circle method. With an odd count, one squad rests in each round. */
function drawLeague(squadIds: readonly string[]) {
  const circle = squadIds.length % 2 === 0 ? [...squadIds] : [null, ...squadIds];
  const pairings: DrawnPairing[] = [];
  for (let round = 1; round < circle.length; round++) {
    for (let slot = 0; slot < circle.length / 2; slot++) {
      const homeSquadId = circle[slot];
      const awaySquadId = circle[circle.length - 1 - slot];
      if (homeSquadId && awaySquadId) pairings.push({ round, slot, homeSquadId, awaySquadId });
    }
    // The first entry stays fixed while the others rotate by one.
    circle.splice(1, 0, ...circle.splice(-1));
  }
  return pairings;
}

const countKnockoutRounds = (squadCount: number) => Math.ceil(Math.log2(squadCount));

/** The number of byes that pad a knockout to a power of two. */
export const countByes = (squadCount: number) => 2 ** countKnockoutRounds(squadCount) - squadCount;

/** The first entries get the byes, and the rest meet their neighbours. */
function drawKnockout(squadIds: readonly string[]) {
  const roundCount = countKnockoutRounds(squadIds.length);
  const byeCount = countByes(squadIds.length);
  // Round 1 empties the queue, so later rounds name no squads.
  const queue = [...squadIds];
  const pairings: DrawnPairing[] = [];
  for (let round = 1; round <= roundCount; round++) {
    for (let slot = 0; slot < 2 ** (roundCount - round); slot++) {
      const homeSquadId = queue.shift() ?? null;
      const awaySquadId = slot < byeCount ? null : (queue.shift() ?? null);
      pairings.push({ round, slot, homeSquadId, awaySquadId });
    }
  }
  return pairings;
}

/** All pairings for `squadIds` in entry order, sorted by `round` (from 1) and `slot` (from 0). */
export function drawPairings(format: TournamentFormat, squadIds: readonly string[]) {
  return format === 'league' ? drawLeague(squadIds) : drawKnockout(squadIds);
}
