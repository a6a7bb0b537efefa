import { createFinishedSheet } from '@fullside/test';
import { describe, expect, test } from 'vitest';
import { summarizeResult, toHistoryEntry } from './summary';
import { buildPodium } from './totals';

// Orange is A and B, Blue is C and D, and Green is E and F.
const createGoals = (scorerIds: string) =>
  [...scorerIds].map((playerId, index) => ({ playerId, minute: index + 1 }));
const summarizeGame = (events) => summarizeResult(createFinishedSheet([{ events }]));
const listScorers = ({ leaders }) =>
  leaders.goals.map(({ rank, player, count }) => [rank, player.membershipId, count]);
const listRunningScores = ({ games }) =>
  games[0].timeline.map(({ score }) => `${score.home}-${score.away}`);

const threeGames = [
  { teamIds: ['orange', 'blue'], events: createGoals('AAC') },
  { teamIds: ['orange', 'green'], events: createGoals('AEEF') },
  { teamIds: ['green', 'blue'], events: [] },
];

describe('top scorers', () => {
  test('tied scorers share a rank', () => {
    expect(listScorers(summarizeGame(createGoals('BAACC')))).toEqual([
      [1, 'A', 2],
      [1, 'C', 2],
      [3, 'B', 1],
    ]);
  });

  test('tied scorers share a podium step, and rank 4 has none', () => {
    const steps = buildPodium(summarizeGame(createGoals('AAABBCCD')).leaders.goals);
    expect(steps.map(({ rank, players }) => [rank, players.length])).toEqual([
      [1, 1],
      [2, 2],
    ]);
  });

  test('an own goal has no scorer', () => {
    expect(listScorers(summarizeGame([{ type: 'own_goal', playerId: 'A' }]))).toEqual([]);
  });

  test('a goal without a player counts for the score only', () => {
    const summary = summarizeGame([{ teamId: 'blue' }]);
    expect([summary.goalCount, listScorers(summary)]).toEqual([1, []]);
  });
});

describe('timeline', () => {
  test('an own goal moves the running score for the opponent', () => {
    expect(listRunningScores(summarizeGame([{ type: 'own_goal', playerId: 'A' }]))).toEqual([
      '0-1',
    ]);
  });

  test('a tackle leaves the running score unchanged', () => {
    expect(
      listRunningScores(summarizeGame([{ playerId: 'A' }, { type: 'tackle', playerId: 'C' }])),
    ).toEqual(['1-0', '1-0']);
  });

  test('a goal that was recorded late is sorted by its minute', () => {
    const summary = summarizeGame([
      { playerId: 'A', minute: 30 },
      { playerId: 'C', minute: 5 },
    ]);
    expect(listRunningScores(summary)).toEqual(['0-1', '1-1']);
  });

  test('a goal without a minute follows the one recorded before it', () => {
    const summary = summarizeGame([
      { playerId: 'A', minute: 30 },
      { playerId: 'C', minute: null },
      { playerId: 'A', minute: 40 },
    ]);
    expect(listRunningScores(summary)).toEqual(['1-0', '1-1', '2-1']);
  });
});

describe('callouts', () => {
  test('three goals in one game are a hat-trick', () => {
    expect(summarizeGame(createGoals('ACACA')).callouts.hatTricks).toMatchObject([
      { playerId: 'A', goalCount: 3 },
    ]);
  });

  test('three goals across games are no hat-trick', () => {
    expect(summarizeResult(createFinishedSheet(threeGames)).callouts.hatTricks).toEqual([]);
  });

  test("the winning goal is the one that passes the loser's final score", () => {
    expect(summarizeGame(createGoals('ABCA')).callouts.winningGoals).toMatchObject([
      { playerId: 'B', minute: 2 },
    ]);
  });

  test('a win from two goals down is a comeback', () => {
    expect(summarizeGame(createGoals('AACDC')).callouts.comebacks).toMatchObject([
      { teamName: 'Blue', deficit: 2 },
    ]);
  });

  test('a win from one goal down is no comeback', () => {
    expect(summarizeGame(createGoals('ACD')).callouts.comebacks).toEqual([]);
  });

  test('a draw has no winning goal and no comeback', () => {
    expect(summarizeGame(createGoals('AACC')).callouts).toMatchObject({
      winningGoals: [],
      comebacks: [],
    });
  });

  test('goals without minutes give no winning goal and no comeback', () => {
    const events = [...'AACDC'].map((playerId) => ({ playerId, minute: null }));
    expect(summarizeGame(events).callouts).toMatchObject({ winningGoals: [], comebacks: [] });
  });
});

describe('games', () => {
  test('unplayed fixtures are not counted as draws', () => {
    const { standings } = summarizeGame(createGoals('A'));
    expect(standings.map(({ teamId, games, points }) => [teamId, games, points])).toEqual([
      ['orange', 1, 3],
      ['blue', 1, 0],
    ]);
  });

  test('a cancelled matchday counts for nothing', () => {
    const summary = summarizeResult({ ...createFinishedSheet(threeGames), state: 'cancelled' });
    expect(summary).toMatchObject({ games: [], standings: [], leaders: { goals: [] } });
  });

  test('the history entry of several games lists table points', () => {
    expect(toHistoryEntry(createFinishedSheet(threeGames)).teams).toMatchObject([
      { name: 'Green', score: 4, isWinner: true },
      { name: 'Orange', score: 3, isWinner: false },
      { name: 'Blue', score: 1, isWinner: false },
    ]);
  });

  test('the history entry of a draw has no winner', () => {
    expect(
      toHistoryEntry(createFinishedSheet([{ events: createGoals('AC') }])).teams,
    ).toMatchObject([
      { score: 1, isWinner: false },
      { score: 1, isWinner: false },
    ]);
  });
});
