import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { balanceTeams, calculateRating, regenerateTeams } from '.';
import { dealPlayers, getGap, improveSplit } from './swaps';

const createPlayers = (ratings) =>
  ratings.map((rating, index) => ({ membershipId: String(index), rating }));
const createWeighted = (weights) =>
  weights.map((weight, index) => ({ membershipId: String(index), weight }));

function measureGap(ratings, split) {
  const totals = split.map((team) => team.reduce((sum, id) => sum + ratings[id], 0));
  return Math.max(...totals) - Math.min(...totals);
}

const normalizeSplit = (split) => split.map((team) => [...team].sort().join()).sort();

describe('calculateRating', () => {
  test('skill 6 with 3 and 1 goals + assists rates 7', () => {
    expect(calculateRating(6, [3, 1])).toBe(7);
  });

  test('a player without matchdays rates their skill', () => {
    expect(calculateRating(4, [])).toBe(4);
  });

  test('only the latest five matchdays count', () => {
    expect(calculateRating(5, [2, 2, 2, 2, 2, 30])).toBe(6);
  });
});

describe('balanceTeams', () => {
  test('deals in snake order', () => {
    const split = dealPlayers(createWeighted([7, 6, 5, 4, 3, 2, 1]), 3);
    expect(split.map((team) => team.map(({ weight }) => weight))).toEqual([
      [7, 2, 1],
      [6, 3],
      [5, 4],
    ]);
  });

  test("swaps lower the snake's gap of 8 to 0", () => {
    const skills = [10, 6, 6, 6, 6, 5, 5, 5, 5, 2, 2, 2];
    expect(getGap(dealPlayers(createWeighted(skills), 2))).toBe(8);
    expect(measureGap(skills, balanceTeams(createPlayers(skills), 2))).toBe(0);
  });

  test('restarts reach a gap of 1 where swaps stall at 3', () => {
    const skills = [8, 8, 5, 5, 5, 2, 1, 1, 1, 1, 1, 1];
    expect(getGap(improveSplit(dealPlayers(createWeighted(skills), 2)))).toBe(3);
    expect(measureGap(skills, balanceTeams(createPlayers(skills), 2))).toBe(1);
  });

  test('refuses fewer than two players for each team', () => {
    expect(() => balanceTeams(createPlayers([5, 5, 5, 5, 5]), 3)).toThrow(
      'Not enough players. 3 teams need at least 6.',
    );
  });
});

describe('regenerateTeams', () => {
  test('returns another split within 0.5 of the best gap', () => {
    const skills = [9, 8, 7, 7, 6, 6, 5, 5, 4, 3];
    const current = balanceTeams(createPlayers(skills), 2);

    const regenerated = regenerateTeams(createPlayers(skills), 2, { current, seed: 7 });

    expect(normalizeSplit(regenerated)).not.toEqual(normalizeSplit(current));
    expect(measureGap(skills, regenerated)).toBe(0);
  });

  test('says so when the only other fair split swaps the bibs', () => {
    const players = createPlayers([10, 7, 4, 1]);
    const current = balanceTeams(players, 2);
    expect(() => regenerateTeams(players, 2, { current, seed: 7 })).toThrow(
      'There is no other split',
    );
  });
});

describe('properties of balanceTeams', () => {
  const skill = fc.integer({ min: 1, max: 10 });
  const runOptions = { seed: 5, numRuns: 100 };

  function assertForAllSplits(check) {
    const skills = fc.array(skill, { minLength: 8, maxLength: 30 });
    const property = fc.property(skills, fc.integer({ min: 2, max: 4 }), (ratings, teamCount) =>
      check(balanceTeams(createPlayers(ratings), teamCount), ratings),
    );
    fc.assert(property, runOptions);
  }

  test('every player is in exactly one team', () => {
    assertForAllSplits((split, ratings) => {
      expect(split.flat().sort()).toEqual(Object.keys(ratings).sort());
    });
  });

  test('team sizes differ by at most 1', () => {
    assertForAllSplits((split) => {
      const sizes = split.map((team) => team.length);
      expect(Math.max(...sizes) - Math.min(...sizes)).toBeLessThanOrEqual(1);
    });
  });

  test('no single swap lowers the gap', () => {
    assertForAllSplits((split, ratings) => {
      const ids = split.flat();
      const swapPlayers = (a, b) =>
        split.map((team) => team.map((id) => ({ [a]: b, [b]: a })[id] ?? id));
      const gaps = ids.flatMap((a) => ids.map((b) => measureGap(ratings, swapPlayers(a, b))));
      expect(Math.min(...gaps)).toBe(measureGap(ratings, split));
    });
  });

  test('the same players always get the same teams', () => {
    assertForAllSplits((split, ratings) => {
      expect(balanceTeams(createPlayers(ratings), split.length)).toEqual(split);
    });
  });

  test('12 players get a gap of 2 or less, or else the smallest possible one', () => {
    const listTotals = ([first, ...rest], size) => {
      if (size === 0) return [0];
      if (first === undefined) return [];
      return [
        ...listTotals(rest, size - 1).map((total) => total + first),
        ...listTotals(rest, size),
      ];
    };
    const property = fc.property(fc.array(skill, { minLength: 12, maxLength: 12 }), (skills) => {
      const sum = skills.reduce((a, b) => a + b);
      const optimalGap = Math.min(
        ...listTotals(skills, 6).map((total) => Math.abs(sum - 2 * total)),
      );
      const gap = measureGap(skills, balanceTeams(createPlayers(skills), 2));
      expect(gap).toBeLessThanOrEqual(Math.max(2, optimalGap));
    });
    fc.assert(property, runOptions);
  });
});
