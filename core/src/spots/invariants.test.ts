import { applyAnswers, createOpenSheet, getMembershipIds } from '@fullside/test';
import { addHours } from 'date-fns';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyMatchdayEdit } from '../scheduling';
import { withoutRsvp } from './answer';
import { settleSpots } from './settle';

const playerId = fc.constantFrom(...'ABCDEFGH');
const defineCommand = (weight, type, fields) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), ...fields }),
});
const command = fc.oneof(
  defineCommand(8, 'in', { id: playerId }),
  defineCommand(3, 'out', { id: playerId }),
  defineCommand(1, 'remove', { id: playerId }),
  defineCommand(2, 'flag', { id: playerId, isRegular: fc.boolean() }),
  defineCommand(2, 'limit', { spotLimit: fc.integer({ min: 2, max: 6 }) }),
  defineCommand(1, 'kickoff', { hours: fc.constantFrom(-24, -6, 6, 24) }),
  defineCommand(1, 'window', { hours: fc.constantFrom(0, 12, 24, 48) }),
  defineCommand(2, 'clock', { hours: fc.constantFrom(6, 12) }),
);

function applyCommand(sheet, { type, id, hours, isRegular, spotLimit }, now) {
  switch (type) {
    case 'in':
    case 'out':
      return applyAnswers(sheet, type, [id], now);
    case 'remove':
      return withoutRsvp(sheet, id);
    case 'flag':
      return {
        ...sheet,
        players: sheet.players.map((player) =>
          player.membershipId === id ? { ...player, isRegular } : player,
        ),
      };
    case 'limit':
      return applyMatchdayEdit(sheet, { spotLimit }, now);
    case 'kickoff':
      return applyMatchdayEdit(
        sheet,
        { startsAt: addHours(sheet.startsAt, hours).toISOString() },
        now,
      );
    case 'window':
      return { ...sheet, priorityWindowHours: hours };
    case 'clock':
      return sheet;
  }
}

/** Independent of `settleSpots`, so that the two can disagree. */
function isEligible(sheet, id, now) {
  const hoursToKickoff = (Date.parse(sheet.startsAt) - now.getTime()) / 3_600_000;
  const isOpenToAll =
    sheet.priorityWindowHours === 0 || hoursToKickoff <= sheet.priorityWindowHours;
  return isOpenToAll || sheet.players.find((player) => player.membershipId === id).isRegular;
}

/** Runs random commands and calls `check` after each. `queue` has the current Ins, oldest first. */
function checkAfterEachCommand(check) {
  const property = fc.property(fc.array(command, { maxLength: 50, size: 'max' }), (commands) => {
    let sheet = createOpenSheet({ priorityWindowHours: 24, regularIds: ['A', 'B', 'C'] });
    let now = addHours(sheet.startsAt, -48);
    let queue = [];
    for (const next of commands) {
      if (next.type === 'clock') now = addHours(now, next.hours);
      if (next.type === 'in' && !queue.includes(next.id)) queue = [...queue, next.id];
      if (next.type === 'out' || next.type === 'remove')
        queue = queue.filter((id) => id !== next.id);

      const previousIds = getMembershipIds(sheet.confirmed);
      sheet = settleSpots(applyCommand(sheet, next, now), now);
      const confirmedIds = getMembershipIds(sheet.confirmed);
      const eligibleIds = queue.filter((id) => isEligible(sheet, id, now));
      check({ sheet, queue, previousIds, confirmedIds, eligibleIds });
    }
  });
  fc.assert(property, { seed: 2027, numRuns: 300 });
}

test('a game is never overbooked', () => {
  checkAfterEachCommand(({ sheet }) => {
    expect(sheet.confirmed.length).toBeLessThanOrEqual(sheet.spotLimit);
  });
});

test('no eligible player waits beside a free spot', () => {
  checkAfterEachCommand(({ sheet, confirmedIds, eligibleIds }) => {
    const waitingCount = eligibleIds.filter((id) => !confirmedIds.includes(id)).length;
    expect(Math.min(waitingCount, sheet.spotLimit - confirmedIds.length)).toBe(0);
  });
});

test('free spots go to the eligible players who answered first', () => {
  checkAfterEachCommand(({ previousIds, confirmedIds, eligibleIds }) => {
    const promotedIds = confirmedIds.filter((id) => !previousIds.includes(id));
    const candidateIds = eligibleIds.filter((id) => !previousIds.includes(id));
    expect(promotedIds).toEqual(candidateIds.slice(0, promotedIds.length));
  });
});

test('only a lowered limit demotes a player', () => {
  checkAfterEachCommand(({ sheet, queue, previousIds, confirmedIds }) => {
    const expectedIds = previousIds.filter((id) => queue.includes(id)).slice(0, sheet.spotLimit);
    expect(confirmedIds.slice(0, expectedIds.length)).toEqual(expectedIds);
  });
});

test('each In is on exactly one list', () => {
  checkAfterEachCommand(({ sheet, queue }) => {
    expect(getMembershipIds([...sheet.confirmed, ...sheet.waitlist]).sort()).toEqual(
      queue.toSorted(),
    );
  });
});
