import fc from 'fast-check';
import { expect, test } from 'vitest';
import { assignRanks, calculatePoints, calculateStandings } from '.';

/** Parses results such as "A 2-1 B", and returns the table as "1 A", "2 B"… */
function rankTeams(...results: string[]) {
  const games = results.map((result) => {
    const [homeTeamId, homeScore, awayScore, awayTeamId] = result.split(/[ -]/);
    return { homeTeamId, awayTeamId, homeScore: Number(homeScore), awayScore: Number(awayScore) };
  });
  return calculateStandings(['A', 'B', 'C', 'D'], games).map(
    ({ rank, teamId }) => `${rank} ${teamId}`,
  );
}

test('4 wins, 2 draws, 3 goals, 1 assist and 1 award make 19.5 points', () => {
  expect(calculatePoints({ wins: 4, draws: 2, goals: 3, assists: 1, awards: 1 })).toBe(19.5);
});

test('ties share a rank: 1, 1, 3', () => {
  const ranked = assignRanks(
    [{ goals: 1 }, { goals: 2 }, { goals: 2 }],
    (a, b) => b.goals - a.goals,
  );

  expect(ranked.map(({ rank }) => rank)).toEqual([1, 1, 3]);
});

test('a rank is one more than the number of strictly better rows', () => {
  fc.assert(
    fc.property(fc.array(fc.record({ points: fc.nat(5) })), (rows) => {
      for (const { points, rank } of assignRanks(rows, (a, b) => b.points - a.points)) {
        expect(rank).toBe(rows.filter((row) => row.points > points).length + 1);
      }
    }),
    { seed: 1 },
  );
});

test('points rank above goal difference', () => {
  expect(rankTeams('A 9-0 D', 'B 1-0 C', 'B 0-0 C')).toEqual(['1 B', '2 A', '3 C', '4 D']);
});

test('goal difference separates teams that are level on points', () => {
  expect(rankTeams('A 5-4 C', 'B 2-0 D')).toEqual(['1 B', '2 A', '3 C', '4 D']);
});

test('goals scored separate teams that are level on points and goal difference', () => {
  expect(rankTeams('A 2-2 B', 'A 1-0 C', 'B 3-2 D')).toEqual(['1 B', '2 A', '3 D', '4 C']);
});

test('teams that are level on all three criteria share a rank', () => {
  expect(rankTeams('B 1-1 C', 'A 2-0 B', 'A 2-0 C', 'B 1-0 D', 'C 1-0 D')).toEqual([
    '1 A',
    '2 B',
    '2 C',
    '4 D',
  ]);
});
