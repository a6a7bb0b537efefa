import { applyAnswers, createOpenSheet, getMembershipIds } from '@fullside/test';
import { describe, expect, test } from 'vitest';
import { settleSpots } from './settle';

const friday = new Date('2027-01-08T12:00Z');
const priorityEnd = new Date('2027-01-11T20:00Z');
const beforePriorityEnd = new Date('2027-01-11T19:59:59.999Z');

const getLists = (sheet) => ({
  confirmed: getMembershipIds(sheet.confirmed),
  waitlist: getMembershipIds(sheet.waitlist),
});

describe('without priority', () => {
  const full = applyAnswers(createOpenSheet({ regularIds: ['E'] }), 'in', [
    'A',
    'B',
    'C',
    'D',
    'E',
  ]);

  test('spots go in answer order, and the rest wait', () => {
    expect(getLists(full)).toEqual({ confirmed: ['A', 'B'], waitlist: ['C', 'D', 'E'] });
  });

  test('a second In changes nothing', () => {
    expect(applyAnswers(full, 'in', ['A', 'C'], priorityEnd)).toEqual(full);
  });

  test('Out and then In goes to the back', () => {
    const sheet = applyAnswers(applyAnswers(full, 'out', ['A']), 'in', ['A']);
    expect(getLists(sheet)).toEqual({ confirmed: ['B', 'C'], waitlist: ['D', 'E', 'A'] });
  });

  test('raising the limit from 2 to 4 promotes the first two', () => {
    const sheet = settleSpots({ ...full, spotLimit: 4 }, friday);
    expect(getLists(sheet)).toEqual({ confirmed: ['A', 'B', 'C', 'D'], waitlist: ['E'] });
  });

  test('lowering the limit demotes the latest confirmed, with their answers unchanged', () => {
    const raised = settleSpots({ ...full, spotLimit: 4 }, friday);
    expect(settleSpots({ ...raised, spotLimit: 2 }, priorityEnd)).toEqual(full);
  });

  test('switching priority on demotes nobody', () => {
    const sheet = settleSpots({ ...full, priorityWindowHours: 24 }, friday);
    expect(getLists(sheet)).toEqual({ confirmed: ['A', 'B'], waitlist: ['E', 'C', 'D'] });
  });

  test.each(['draft', 'locked', 'live', 'finished', 'cancelled'])(
    'a %s matchday rejects answers',
    (state) => {
      expect(() => applyAnswers({ ...full, state }, 'out', ['A'])).toThrow('Answers are closed');
    },
  );
});

describe('with a 24-hour priority window', () => {
  const empty = createOpenSheet({ priorityWindowHours: 24, regularIds: ['B', 'G', 'H'] });
  const full = applyAnswers(empty, 'in', ['G', 'H', 'A', 'B']);

  test('a non-regular waits beside a free spot until the window ends', () => {
    const sheet = applyAnswers(empty, 'in', ['A'], beforePriorityEnd);
    expect(getLists(sheet)).toEqual({ confirmed: [], waitlist: ['A'] });
  });

  test('a drop-out before the end promotes the regular', () => {
    const sheet = applyAnswers(full, 'out', ['G'], beforePriorityEnd);
    expect(getLists(sheet)).toEqual({ confirmed: ['H', 'B'], waitlist: ['A'] });
  });

  test('a drop-out at the end promotes the earlier answer', () => {
    const sheet = applyAnswers(full, 'out', ['G'], priorityEnd);
    expect(getLists(sheet)).toEqual({ confirmed: ['H', 'A'], waitlist: ['B'] });
  });

  test('an answer one second after the end does not pass those waiting', () => {
    const waiting = applyAnswers(empty, 'in', ['A', 'C']);
    const sheet = applyAnswers(waiting, 'in', ['B'], new Date('2027-01-11T20:00:01Z'));
    expect(getLists(sheet)).toEqual({ confirmed: ['A', 'C'], waitlist: ['B'] });
  });
});
