import { applyActions, createStartedSheet, kickoffTime } from '@fullside/test';
import { addMinutes } from 'date-fns';
import { expect, test } from 'vitest';
import { getAttendeeIds } from '../results';
import { applyRosterChange } from '../roster';

const live = applyActions(createStartedSheet(['ABC', 'DEF']), [
  { type: 'startFixture', fixtureId: 'game1' },
]);
const done = applyActions(live, [{ type: 'finishFixture', fixtureId: 'game1' }]);

const putEvent = (body, eventId = 'event1') => ({
  type: 'putEvent',
  fixtureId: 'game1',
  eventId,
  body: { type: 'goal', ...body },
});
const getFixtureAfter = (sheet, actions, now) => applyActions(sheet, actions, now).fixtures[0];
const assignPlayer = (sheet, membershipId, teamId) =>
  applyRosterChange(
    sheet,
    { type: 'assign', membershipId, teamId },
    { actorId: 'A', now: kickoffTime },
  );

test.each([
  ['goal', 1, 0],
  ['own_goal', 0, 1],
  ['tackle', 0, 0],
])('the event %s by a home player makes it %i–%i', (type, homeScore, awayScore) => {
  expect(getFixtureAfter(live, [putEvent({ type, playerId: 'A' })])).toMatchObject({
    homeScore,
    awayScore,
  });
});

test('a goal without a scorer counts for the team it names', () => {
  expect(getFixtureAfter(live, [putEvent({ teamId: 'blue' })])).toMatchObject({
    awayScore: 1,
    events: [{ playerId: null }],
  });
});

test('an assist belongs to its own goal', () => {
  const { events } = getFixtureAfter(live, [
    putEvent({ playerId: 'A', assistId: 'B' }, 'first'),
    putEvent({ playerId: 'A' }, 'second'),
    putEvent({ playerId: 'A', assistId: 'C' }, 'second'),
  ]);
  expect(events.map(({ assistId }) => assistId)).toEqual(['B', 'C']);
});

test('an undo restores the sheet', () => {
  const undo = { type: 'deleteEvent', fixtureId: 'game1', eventId: 'event1' };
  expect(applyActions(live, [putEvent({ playerId: 'A' }), undo])).toEqual(live);
});

test.each([
  ['invalid_assist', { playerId: 'A', assistId: 'A' }],
  ['invalid_assist', { type: 'own_goal', playerId: 'A', assistId: 'B' }],
  ['player_not_in_team', { playerId: 'A', assistId: 'D' }],
  ['player_not_in_team', { playerId: 'A', teamId: 'blue' }],
  ['player_not_in_team', { playerId: 'H' }],
  ['unknown_player', { playerId: 'Z' }],
  ['unknown_team', { teamId: 'green' }],
  ['event_needs_team', {}],
  ['tackle_needs_player', { type: 'tackle', teamId: 'blue' }],
])('refuses with %s for the event %j', (code, body) => {
  expect(() => applyActions(live, [putEvent(body)])).toThrow(expect.objectContaining({ code }));
});

test('editing the goal of a player who changed sides keeps its team', () => {
  const moved = assignPlayer(applyActions(live, [putEvent({ playerId: 'A' })]), 'A', 'blue');
  expect(getFixtureAfter(moved, [putEvent({ playerId: 'A', assistId: 'B' })])).toMatchObject({
    homeScore: 1,
    awayScore: 0,
  });
});

test('a new goal by a player who changed sides counts for the new team', () => {
  const moved = assignPlayer(live, 'A', 'blue');
  expect(getFixtureAfter(moved, [putEvent({ playerId: 'A' })])).toMatchObject({
    homeScore: 0,
    awayScore: 1,
  });
});

test('a correction adds a scorer who joined the team later to the lineup', () => {
  const { lineup } = getFixtureAfter(assignPlayer(done, 'H', 'blue'), [
    putEvent({ playerId: 'H' }),
  ]);
  expect(lineup).toContainEqual({ membershipId: 'H', teamId: 'blue' });
});

test.each([
  ['follows the clock of a live game', live, {}, 12, 13],
  ['is kept as sent', live, { minute: 3, queued: true }, 12, 3],
  ['is unknown for a queued event that has none', live, { queued: true }, 12, null],
  ['is unknown for a correction that has none', done, {}, 12, null],
  ['is unknown in a game left running overnight', live, {}, 600, null],
])('the minute %s', (_title, sheet, body, elapsedMinutes, expected) => {
  const now = addMinutes(kickoffTime, elapsedMinutes);
  const [event] = getFixtureAfter(sheet, [putEvent({ playerId: 'A', ...body })], now).events;
  expect(event.minute).toBe(expected);
});

test('a correction before Finish does not mark the result as edited', () => {
  expect(applyActions(done, [putEvent({ playerId: 'A' })]).editedAt).toBeNull();
});

test('a no-show who scores counts as an attendee again', () => {
  const change = { type: 'noShow', membershipId: 'B', noShow: true };
  const marked = applyRosterChange(live, change, { actorId: 'A', now: kickoffTime });

  expect(getAttendeeIds(applyActions(marked, [putEvent({ playerId: 'B' })]))).toContain('B');
});
