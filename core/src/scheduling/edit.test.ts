import { applyAnswers, createOpenSheet, getMembershipIds } from '@fullside/test';
import { addHours } from 'date-fns';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { spotMovesBetween } from '../spots';
import { applyMatchdayEdit, previewMatchdayEdit } from './edit';

const now = new Date('2027-01-08T12:00Z');

describe('for any edit', () => {
  const playerIds = [...'ABCDEFGH'];
  const spotLimit = fc.integer({ min: 2, max: 9 });
  const startsAt = fc
    .integer({ min: 1, max: 200 })
    .map((hours) => addHours(now, hours).toISOString());
  const sheets = fc
    .record({
      spotLimit,
      priorityWindowHours: fc.constantFrom(0, 24, 168),
      regularIds: fc.subarray(playerIds),
      attendeeIds: fc.shuffledSubarray(playerIds),
    })
    .map(({ attendeeIds, ...fields }) =>
      applyAnswers(createOpenSheet(fields), 'in', attendeeIds, now),
    );
  const assertProperty = (predicate) =>
    fc.assert(fc.property(sheets, fc.record({ spotLimit, startsAt }), predicate), { seed: 1 });

  test('the preview names exactly the players that saving moves', () => {
    assertProperty((sheet, changes) => {
      const expected = spotMovesBetween(sheet, applyMatchdayEdit(sheet, changes, now));
      expect(previewMatchdayEdit(sheet, changes, now)).toEqual(expected);
    });
  });

  test('every RSVP is kept unchanged', () => {
    const getRsvps = ({ confirmed, waitlist }) => new Set([...confirmed, ...waitlist]);
    assertProperty((sheet, changes) => {
      expect(getRsvps(applyMatchdayEdit(sheet, changes, now))).toEqual(getRsvps(sheet));
    });
  });

  test('a new kickoff demotes nobody', () => {
    assertProperty((sheet, changes) => {
      const { confirmed } = applyMatchdayEdit(sheet, { startsAt: changes.startsAt }, now);
      expect(confirmed).toEqual(expect.arrayContaining(sheet.confirmed));
    });
  });
});

test('an earlier kickoff that ends the priority window promotes those waiting', () => {
  const sheet = applyAnswers(createOpenSheet({ priorityWindowHours: 24 }), 'in', ['A'], now);

  const edited = applyMatchdayEdit(sheet, { startsAt: '2027-01-09T10:00:00Z' }, now);

  expect(getMembershipIds(edited.confirmed)).toEqual(['A']);
});

test.each([
  ['the same day keeps', '2027-01-12T20:30:00Z', '2027-01-12T19:45:00.000Z'],
  ['another day clears', '2027-01-14T20:00:00Z', null],
])('a move to %s check-ins', (_, startsAt, expected) => {
  const sheet = applyAnswers(createOpenSheet(), 'in', ['A']);
  sheet.confirmed[0].checkedInAt = '2027-01-12T19:45:00.000Z';

  expect(applyMatchdayEdit(sheet, { startsAt }, now).confirmed[0].checkedInAt).toBe(expected);
});

test('a new team count discards teams that were built but not locked', () => {
  const sheet = createOpenSheet({ teams: [{ id: 'orange' }, { id: 'blue' }] });

  expect(applyMatchdayEdit(sheet, { teamCount: 3 }, now).teams).toEqual([]);
});
