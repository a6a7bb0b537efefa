import { createTestGroup, startTestServer } from '@fullside/test';
import { addMilliseconds, addMinutes } from 'date-fns';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.close());

/** A full matchday with a 60-minute check-in window, and the clock at its kickoff. */
async function setUpKickoff(checkInEnabled = true) {
  const settings = { checkInEnabled, checkInWindowMin: 60 };
  const { admin, members, createMatchday } = await createTestGroup(server, {
    memberCount: 3,
    settings,
  });
  const { id, startsAt } = await createMatchday({ spotLimit: 2 }, members);
  server.clock.set(startsAt);
  const checkIn = (user, body?) => user.request('PUT', `/matchdays/${id}/check-in`, body);
  return { admin, player: members[0], waiting: members[2], startsAt, checkIn };
}

test.each([
  ['1 ms before the window opens', -60, -1, { status: 409, body: { code: 'check_in_early' } }],
  ['as the window opens', -60, 0, { status: 200 }],
  ['as the window closes', 30, 0, { status: 200 }],
  ['1 ms after the window closes', 30, 1, { status: 409, body: { code: 'check_in_closed' } }],
])('check-in %s', async (_name, minutes, milliseconds, expected) => {
  const { player, startsAt, checkIn } = await setUpKickoff();
  server.clock.set(addMilliseconds(addMinutes(startsAt, minutes), milliseconds));

  expect(await checkIn(player)).toMatchObject(expected);
});

test('check-in is rejected when the group has it off', async () => {
  const { player, checkIn } = await setUpKickoff(false);

  expect((await checkIn(player)).body.code).toBe('check_in_off');
});

test('a waitlisted player cannot check in', async () => {
  const { waiting, checkIn } = await setUpKickoff();

  expect((await checkIn(waiting)).body.code).toBe('not_confirmed');
});

test('a second check-in keeps the first time', async () => {
  const { player, startsAt, checkIn } = await setUpKickoff();
  await checkIn(player);
  server.clock.advance({ minutes: 5 });

  expect((await checkIn(player)).body.confirmed[0].checkedInAt).toBe(startsAt);
});

test('an admin checks in another player', async () => {
  const { admin, player, startsAt, checkIn } = await setUpKickoff();

  const response = await checkIn(admin, { membershipId: player.membershipId });

  expect(response.body.confirmed).toMatchObject([{ checkedInAt: startsAt }, { checkedInAt: null }]);
});

test('an admin undoes a check-in', async () => {
  const { admin, player, checkIn } = await setUpKickoff();
  await checkIn(player);

  const response = await checkIn(admin, { membershipId: player.membershipId, checkedIn: false });

  expect(response.body.confirmed[0].checkedInAt).toBeNull();
});

test('a member cannot check in someone else', async () => {
  const { player, waiting, checkIn } = await setUpKickoff();

  expect((await checkIn(waiting, { membershipId: player.membershipId })).status).toBe(403);
});
