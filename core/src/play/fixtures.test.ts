import {
  applyActions,
  createKickoffActions,
  createStartedSheet,
  kickoffTime,
} from '@fullside/test';
import { describe, expect, test } from 'vitest';
import { clearFixtureResult, getSideIds, suggestNextGame } from '.';
import { Refusal } from '../refusals/refusal';

const startGame = (fixtureId, body) => ({ type: 'startFixture', fixtureId, body });
const getStates = ({ fixtures }) => fixtures.map(({ state }) => state);

/** The actions of one added game, which `winnerId` wins 1–0. Without it the game is a draw. */
function createGameActions(fixtureId, [homeTeamId, awayTeamId, winnerId]) {
  const goal = {
    type: 'putEvent',
    fixtureId,
    eventId: `goal-${fixtureId}`,
    body: { type: 'goal', teamId: winnerId },
  };
  return [
    ...createKickoffActions(fixtureId, [homeTeamId, awayTeamId]),
    ...(winnerId ? [goal] : []),
    { type: 'finishFixture', fixtureId },
  ];
}

describe('fixtures', () => {
  test.each([
    [['AB', 'CD'], 1],
    [['AB', 'CD', 'EF'], 3],
    [['AB', 'CD', 'EF', 'GH'], 6],
  ])('Start creates a round robin of the teams %j with %i games', (rosters, gameCount) => {
    const matchups = createStartedSheet(rosters).fixtures.map((fixture) =>
      getSideIds(fixture).sort().join(),
    );
    expect(matchups).toHaveLength(gameCount);
    expect(new Set(matchups).size).toBe(gameCount);
  });

  test('a repeated Start with more ids than games changes nothing', () => {
    const sheet = createStartedSheet();
    const start = { type: 'start', body: { fixtureIds: ['game1', 'unused'] } };

    expect(applyActions(sheet, [start])).toBe(sheet);
  });

  test('repeated Starts cannot exceed the limit on games', () => {
    const starts = Array.from({ length: 100 }, (_, index) => ({
      type: 'start',
      body: { fixtureIds: [`extra${index}`] },
    }));

    expect(() => applyActions(createStartedSheet(), starts)).toThrow('100 games at most');
  });

  test('one fixture is live at a time', () => {
    const sheet = createStartedSheet(['AB', 'CD', 'EF']);
    expect(() => applyActions(sheet, [startGame('game1'), startGame('game2')])).toThrow(
      new Refusal('fixture_live'),
    );
  });

  test('fixtures are listed in order of play', () => {
    const { fixtures } = applyActions(createStartedSheet(['AB', 'CD', 'EF']), [startGame('game3')]);
    expect(fixtures.map(({ id }) => id)).toEqual(['game3', 'game1', 'game2']);
  });

  test('the lineup leaves out a no-show', () => {
    const sheet = createStartedSheet();
    sheet.confirmed[0].noShow = true;
    const [{ lineup }] = applyActions(sheet, [startGame('game1')]).fixtures;
    expect(lineup.map(({ membershipId }) => membershipId)).toEqual([...'BCD']);
  });

  test('a startedAt in the future is clamped to now', () => {
    const action = startGame('game1', { startedAt: '2030-01-01T00:00:00Z' });
    expect(applyActions(createStartedSheet(), [action]).fixtures[0].startedAt).toBe(
      kickoffTime.toISOString(),
    );
  });

  test('a fixture cannot finish before its kickoff', () => {
    const action = { type: 'finishFixture', fixtureId: 'game1' };
    expect(() => applyActions(createStartedSheet(), [action])).toThrow(
      new Refusal('fixture_not_started'),
    );
  });

  test.each([
    ['same_team_twice', 'orange'],
    ['unknown_team', 'green'],
  ])('adding a game refuses with %s against %s', (code, awayTeamId) => {
    const action = { type: 'addFixture', body: { homeTeamId: 'orange', awayTeamId } };
    expect(() => applyActions(createStartedSheet(), [action])).toThrow(new Refusal(code));
  });

  test('Finish completes the live fixture and leaves the unplayed ones pending', () => {
    const sheet = applyActions(createStartedSheet(['AB', 'CD', 'EF']), [
      startGame('game1'),
      { type: 'finish' },
    ]);
    expect(getStates(sheet)).toEqual(['done', 'pending', 'pending']);
    expect(sheet).toMatchObject({
      state: 'finished',
      finishedAt: kickoffTime.toISOString(),
      editedAt: null,
    });
  });

  test('clearing a result restores the unplayed fixture', () => {
    const sheet = createStartedSheet();
    const played = applyActions(sheet, createGameActions('game1', ['orange', 'blue', 'blue']));
    expect(clearFixtureResult(played, 'game1', kickoffTime)).toEqual(sheet);
  });
});

describe('after another admin has finished the matchday', () => {
  const finished = applyActions(createStartedSheet(), [{ type: 'finish' }]);
  const markQueued = (action) => ({ ...action, body: { ...action.body, queued: true } });
  const [addGame] = createGameActions('extra', ['orange', 'blue']);
  const [, ...playGame] = createGameActions('game1', ['orange', 'blue', 'blue']);

  test.each([addGame, ...playGame])('a queued $type is refused with fixture_done', (action) => {
    expect(() => applyActions(finished, [markQueued(action)])).toThrow(new Refusal('fixture_done'));
  });

  test('a queued Finish changes nothing', () => {
    expect(applyActions(finished, [markQueued({ type: 'finish' })])).toBe(finished);
  });

  test('the same actions without queued add the game as a correction', () => {
    const corrected = applyActions(
      finished,
      createGameActions('extra', ['orange', 'blue', 'blue']),
    );
    expect(corrected.fixtures[0]).toMatchObject({ id: 'extra', state: 'done', awayScore: 1 });
    expect(corrected.editedAt).toBe(kickoffTime.toISOString());
  });

  test('a kickoff leaves no fixture live', () => {
    expect(getStates(applyActions(finished, [startGame('game1')]))).toEqual(['done']);
  });
});

describe('suggestNextGame', () => {
  function suggestAfter(rosters, games) {
    const actions = games.flatMap((game, index) => createGameActions(`extra${index}`, game));
    return getSideIds(suggestNextGame(applyActions(createStartedSheet(rosters), actions)));
  }

  test('the winner meets the team that has waited longest', () => {
    const games = [
      ['orange', 'white', 'orange'],
      ['orange', 'blue', 'orange'],
      ['orange', 'green', 'green'],
    ];
    expect(suggestAfter(['AB', 'CD', 'EF', 'GH'], games)).toEqual(['green', 'white']);
  });

  test('after a draw, the team that has been on longer goes off', () => {
    const games = [
      ['orange', 'blue', 'orange'],
      ['green', 'orange'],
    ];
    expect(suggestAfter(['AB', 'CD', 'EF'], games)).toEqual(['green', 'blue']);
  });

  test('two teams play again', () => {
    expect(suggestAfter(['AB', 'CD'], [['orange', 'blue', 'blue']])).toEqual(['orange', 'blue']);
  });
});
