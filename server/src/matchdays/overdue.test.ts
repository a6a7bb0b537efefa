import { createTestGroup, lockTeams, startTestServer } from '@fullside/test';
import { addDays } from 'date-fns';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.close());

/** Last week's open matchday, with four confirmed players and `waitingPlayer` on the waitlist. */
async function createOverdueMatchday() {
  const group = await createTestGroup(server, { memberCount: 4 });
  const { id } = await group.createMatchday({ spotLimit: 4 }, group.players);
  server.clock.advance({ days: 7 });
  const { admin, members } = group;
  return {
    id,
    path: `/matchdays/${id}`,
    admin,
    confirmedPlayer: members[0],
    waitingPlayer: members[3],
  };
}

async function getNoticeKinds(member) {
  const { items } = await member.get('/notices');
  return items.map(({ kind }) => kind);
}

test('a promotion on an overdue matchday sends no notice', async () => {
  const { path, admin, waitingPlayer } = await createOverdueMatchday();

  await admin.put(`${path}/rsvp`, { status: 'out' });

  expect(await getNoticeKinds(waitingPlayer)).toEqual(['matchday_opened']);
});

test('a roster change on an overdue matchday sends no notice', async () => {
  const { id, path, admin, confirmedPlayer } = await createOverdueMatchday();
  await lockTeams(admin, id);

  await admin.post(`${path}/roster`, {
    type: 'remove',
    membershipId: confirmedPlayer.membershipId,
  });

  expect(await getNoticeKinds(confirmedPlayer)).toEqual(['matchday_opened']);
});

test('a new venue on an overdue matchday sends no notice', async () => {
  const { path, admin, confirmedPlayer } = await createOverdueMatchday();

  await admin.patch(path, { venue: 'Pavilhão' });

  expect(await getNoticeKinds(confirmedPlayer)).toEqual(['matchday_opened']);
});

test('moving an overdue matchday into the future is announced', async () => {
  const { path, admin, confirmedPlayer } = await createOverdueMatchday();

  await admin.patch(path, { startsAt: addDays(server.clock.now(), 2) });

  expect(await getNoticeKinds(confirmedPlayer)).toEqual(['matchday_moved', 'matchday_opened']);
});

test('moving an overdue matchday into the future frees the spot of a member who left', async () => {
  const { path, admin, confirmedPlayer, waitingPlayer } = await createOverdueMatchday();
  await confirmedPlayer.delete('/me');

  const { confirmed } = await admin.patch(path, { startsAt: addDays(server.clock.now(), 2) });

  expect(confirmed.at(-1).membershipId).toBe(waitingPlayer.membershipId);
});
