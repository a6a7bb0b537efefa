import { createFinishedSheet, createThreeTeamSheet } from '@fullside/test';
import { expect, test } from 'vitest';
import { getAttendeeIds } from './attendees';
import { assertVoteAllowed, getVotingState } from './voting';

const sheet = createFinishedSheet([{ teamIds: ['orange', 'blue'], events: [] }]);
const finishedAt = new Date(sheet.finishedAt);

test('a player on the team sheet attended without playing a game', () => {
  expect(getAttendeeIds(sheet)).toEqual([...'ABCDEF']);
});

test('a player in a lineup attended after leaving the team sheet', () => {
  const teams = sheet.teams.map((team) => ({ ...team, players: [] }));
  expect(getAttendeeIds({ ...sheet, teams })).toEqual([...'ABCD']);
});

test('a no-show did not attend', () => {
  const confirmed = sheet.confirmed.map((rsvp) => ({ ...rsvp, noShow: rsvp.membershipId === 'A' }));
  expect(getAttendeeIds({ ...sheet, confirmed })).toEqual([...'BCDEF']);
});

test.each([
  ['2027-01-12T20:00:00.000Z', 'open'],
  ['2027-01-13T19:59:59.999Z', 'open'],
  ['2027-01-13T20:00:00.000Z', 'closed'],
])('after a finish on 12 January at 20:00, voting at %s is %s', (now, expectedState) => {
  expect(getVotingState(sheet, new Date(now))).toBe(expectedState);
});

test('a vote before the finish is refused', () => {
  expect(() =>
    assertVoteAllowed(createThreeTeamSheet(), { voterId: 'A', nomineeId: 'B' }, finishedAt),
  ).toThrow(expect.objectContaining({ code: 'voting_not_open' }));
});

test.each([
  ['A', 'A', 'self_vote'],
  ['G', 'A', 'voter_not_attendee'],
  ['A', 'G', 'nominee_not_attendee'],
])('a vote by %s for %s is refused with %s', (voterId, nomineeId, code) => {
  expect(() => assertVoteAllowed(sheet, { voterId, nomineeId }, finishedAt)).toThrow(
    expect.objectContaining({ code }),
  );
});
