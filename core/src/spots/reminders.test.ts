import { applyAnswers, createOpenSheet } from '@fullside/test';
import { addHours, addMinutes, eachMinuteOfInterval } from 'date-fns';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatInZone } from '../time';
import { updateRsvp } from './answer';
import { findKickoffReminder, findPriorityReminder, isQuietHours } from './reminders';

function listDueTimes(sheet, findReminder = findKickoffReminder) {
  const interval = { start: addHours(sheet.startsAt, -48), end: sheet.startsAt };
  return eachMinuteOfInterval(interval, { step: 30 }).filter((now) => findReminder(sheet, now));
}

test.each([
  ['2027-01-12T00:59Z', '21:59', false],
  ['2027-01-12T01:00Z', '22:00', true],
  ['2027-01-12T10:59Z', '07:59', true],
  ['2027-01-12T11:00Z', '08:00', false],
])('isQuietHours at %s, %s in São Paulo, is %s', (now, _localTime, expected) => {
  expect(isQuietHours(now, 'America/Sao_Paulo')).toBe(expected);
});

test.each([
  ['an evening', '2027-01-12T20:00Z', '2027-01-12T17:00Z'],
  ['an 11:00', '2027-01-12T11:00Z', '2027-01-12T08:00Z'],
  ['a morning', '2027-01-12T08:00Z', '2027-01-11T20:00Z'],
  ['a 01:30', '2027-01-12T01:30Z', '2027-01-11T20:00Z'],
  ['a clock-change morning', '2027-03-28T08:00Z', '2027-03-27T20:00Z'],
])('%s game at %s has its kickoff reminder at %s', (_name, startsAt, expected) => {
  expect(listDueTimes(createOpenSheet({ startsAt }))[0]).toEqual(new Date(expected));
});

test('every kickoff has a reminder in its last 24 hours, and never at night', () => {
  const timeZones = fc.constantFrom('Europe/Lisbon', 'America/Santiago', 'Asia/Kathmandu');
  const property = fc.property(fc.nat(365 * 24 * 60), timeZones, (minutes, timeZone) => {
    const startsAt = addMinutes('2027-01-01T00:00Z', minutes).toISOString();
    const dueTimes = listDueTimes(createOpenSheet({ startsAt, timeZone }));
    const localHours = dueTimes.map((time) => Number(formatInZone(time, timeZone, 'H')));

    expect(dueTimes[0].getTime()).toBeGreaterThan(addHours(startsAt, -24).getTime());
    expect(localHours.filter((hour) => hour < 8 || hour >= 22)).toEqual([]);
  });
  fc.assert(property, { seed: 2027, numRuns: 40 });
});

test('the priority reminder is due for the last six hours of the window', () => {
  const dueTimes = listDueTimes(createOpenSheet({ priorityWindowHours: 24 }), findPriorityReminder);
  expect([dueTimes[0], dueTimes.at(-1)]).toEqual([
    new Date('2027-01-11T14:00Z'),
    new Date('2027-01-11T19:30Z'),
  ]);
});

test('the priority reminder goes only to regulars without an answer', () => {
  const sheet = createOpenSheet({ priorityWindowHours: 24, regularIds: ['A', 'B'] });
  const reminder = findPriorityReminder(
    applyAnswers(sheet, 'out', ['A']),
    new Date('2027-01-11T14:00Z'),
  );
  expect(reminder.recipientIds).toEqual(['B']);
});

test('the kickoff reminder skips a player who has only just answered', () => {
  const now = new Date('2027-01-12T18:00Z');
  const sheet = applyAnswers(applyAnswers(createOpenSheet(), 'in', ['A']), 'in', ['B'], now);
  expect(findKickoffReminder(sheet, now).recipientIds).toEqual(['A']);
});

test("the kickoff reminder skips a player who can't come", () => {
  const locked = { ...applyAnswers(createOpenSheet(), 'in', ['A', 'B']), state: 'locked' };
  const sheet = updateRsvp(locked, 'A', { cantCome: true });
  expect(findKickoffReminder(sheet, new Date('2027-01-12T18:00Z')).recipientIds).toEqual(['B']);
});

test.each(['draft', 'live', 'finished', 'cancelled'])('a %s matchday has no reminder', (state) => {
  const sheet = createOpenSheet({ state, priorityWindowHours: 24 });
  expect([...listDueTimes(sheet), ...listDueTimes(sheet, findPriorityReminder)]).toEqual([]);
});
