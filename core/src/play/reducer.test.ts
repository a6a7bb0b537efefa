import { createStartedSheet, kickoffTime } from '@fullside/test';
import { addMinutes } from 'date-fns';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyPlay } from '.';
import { Refusal } from '../refusals/refusal';

const fixtureId = fc.constantFrom('game1', 'game2', 'extra');
const eventId = fc.constantFrom(...'123456');
const playerId = fc.constantFrom(...'ABCDEF');
const teamId = fc.constantFrom('orange', 'blue', 'green');

const defineAction = (weight, type, fields = {}, body = {}) => ({
  weight,
  arbitrary: fc.record({
    type: fc.constant(type),
    ...fields,
    body: fc.record({ ...body, queued: fc.boolean() }),
  }),
});

const anyAction = fc.oneof(
  defineAction(6, 'startFixture', { fixtureId }),
  defineAction(
    24,
    'putEvent',
    { fixtureId, eventId },
    {
      type: fc.constantFrom('goal', 'own_goal', 'tackle'),
      playerId,
      assistId: fc.option(playerId, { freq: 2 }),
    },
  ),
  defineAction(4, 'deleteEvent', { fixtureId, eventId }),
  defineAction(4, 'finishFixture', { fixtureId }),
  defineAction(
    2,
    'addFixture',
    {},
    { id: fc.constant('extra'), homeTeamId: teamId, awayTeamId: teamId },
  ),
  defineAction(1, 'start', {}, { fixtureIds: fc.constant(['game1', 'game2', 'game3']) }),
  defineAction(1, 'finish'),
);

function applyUnlessRefused(sheet, action, now) {
  try {
    return applyPlay(sheet, action, now);
  } catch (error) {
    if (error instanceof Refusal) return undefined;
    throw error;
  }
}

/** Calls `check` for each accepted action of random sequences. */
function assertForAllSteps(check) {
  const property = fc.property(fc.array(anyAction, { minLength: 30, maxLength: 60 }), (actions) => {
    let sheet = createStartedSheet(['AB', 'CD', 'EF']);
    for (const [index, action] of actions.entries()) {
      const snapshot = JSON.stringify(sheet);
      const after = applyUnlessRefused(sheet, action, addMinutes(kickoffTime, index));
      if (after) check({ before: sheet, snapshot, action, after });
      sheet = after ?? sheet;
    }
  });
  fc.assert(property, { seed: 11, numRuns: 200 });
}

test('each score equals a recount of its events', () => {
  assertForAllSteps(({ after }) => {
    for (const { events, homeTeamId, awayTeamId, homeScore, awayScore } of after.fixtures) {
      const countEvents = (type, side) =>
        events.filter((event) => event.type === type && event.teamId === side).length;
      expect(homeScore).toBe(countEvents('goal', homeTeamId) + countEvents('own_goal', awayTeamId));
      expect(awayScore).toBe(countEvents('goal', awayTeamId) + countEvents('own_goal', homeTeamId));
    }
  });
});

test('applying an action again, at a later time, changes nothing', () => {
  assertForAllSteps(({ action, after }) => {
    expect(applyPlay(after, action, addMinutes(kickoffTime, 200))).toBe(after);
  });
});

test('at most one fixture is live, and none after Finish', () => {
  assertForAllSteps(({ after }) => {
    const liveCount = after.fixtures.filter(({ state }) => state === 'live').length;
    expect(liveCount).toBeLessThanOrEqual(after.state === 'finished' ? 0 : 1);
  });
});

test('a queued action never changes a done fixture', () => {
  assertForAllSteps(({ before, action, after }) => {
    const doneFixtures = before.fixtures.filter(({ state }) => state === 'done');
    if (action.body.queued) expect(after.fixtures).toEqual(expect.arrayContaining(doneFixtures));
  });
});

test('editedAt changes exactly when a finished matchday changes', () => {
  assertForAllSteps(({ before, after }) => {
    expect(after.editedAt !== before.editedAt).toBe(
      before.state === 'finished' && after !== before,
    );
  });
});

test('the reducer does not mutate its input', () => {
  assertForAllSteps(({ before, snapshot }) => {
    expect(JSON.stringify(before)).toBe(snapshot);
  });
});
