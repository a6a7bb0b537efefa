import { createTestGroup, getMembershipIds, lockTeams, startTestServer } from '@fullside/test';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.close());

async function addGuest(admin, matchdayId, fields = {}) {
  const matchday = await admin.post(`/matchdays/${matchdayId}/guests`, {
    name: ' Zé  Manel ',
    ...fields,
  });
  return { matchday, guest: matchday.players.find((player) => player.isGuest) };
}

test('a guest takes a spot', async () => {
  const { admin, createMatchday } = await createTestGroup(server);

  const { matchday, guest } = await addGuest(admin, (await createMatchday()).id);

  expect(guest).toMatchObject({ displayName: 'Zé Manel', isRegular: false, hasAccount: false });
  expect(matchday.confirmed).toMatchObject([
    { membershipId: guest.membershipId, answeredBy: admin.membershipId },
  ]);
});

test("a guest's skill is their rating", async () => {
  const { admin, createMatchday } = await createTestGroup(server);

  const { matchday, guest } = await addGuest(admin, (await createMatchday()).id, { skill: 9 });

  expect(await admin.get(`/matchdays/${matchday.id}/ratings`)).toContainEqual({
    membershipId: guest.membershipId,
    rating: 9,
  });
});

test('a guest waits during the priority window', async () => {
  const { admin, createMatchday } = await createTestGroup(server, {
    settings: { priorityWindowHours: 24 },
  });

  const { matchday, guest } = await addGuest(admin, (await createMatchday()).id);

  expect(getMembershipIds(matchday.waitlist)).toEqual([guest.membershipId]);
});

test('a guest does not count as a member', async () => {
  const { id, admin, createMatchday } = await createTestGroup(server);
  await addGuest(admin, (await createMatchday()).id);

  expect((await admin.get(`/groups/${id}`)).memberCount).toBe(1);
});

test('a guest cannot be entered in another matchday', async () => {
  const { admin, createMatchday } = await createTestGroup(server);
  const { guest } = await addGuest(admin, (await createMatchday()).id);
  const other = await createMatchday();

  const response = await admin.request('PUT', `/matchdays/${other.id}/rsvp`, {
    status: 'in',
    membershipId: guest.membershipId,
  });

  expect(response.body.code).toBe('unknown_player');
});

test("a guest's promotion is sent to the admins", async () => {
  const { admin, members, createMatchday } = await createTestGroup(server, { memberCount: 2 });
  const { id } = await createMatchday({ spotLimit: 2 }, members);
  await addGuest(admin, id);

  await members[0].put(`/matchdays/${id}/rsvp`, { status: 'out' });

  expect((await admin.get('/notices')).items[0].title).toBe('Zé Manel is in for Tue 12 Jan, 20:00');
});

test('removing a guest promotes the next player', async () => {
  const { admin, members, createMatchday } = await createTestGroup(server, { memberCount: 1 });
  const { id } = await createMatchday({ spotLimit: 2 }, [admin]);
  const { guest } = await addGuest(admin, id);
  await members[0].put(`/matchdays/${id}/rsvp`, { status: 'in' });

  const { confirmed } = await admin.delete(`/matchdays/${id}/guests/${guest.membershipId}`);

  expect(getMembershipIds(confirmed)).toEqual(getMembershipIds([admin, ...members]));
});

test('a member cannot be removed as a guest', async () => {
  const { admin, members, createMatchday } = await createTestGroup(server, { memberCount: 1 });
  const { id } = await createMatchday({}, members);

  const response = await admin.request(
    'DELETE',
    `/matchdays/${id}/guests/${members[0].membershipId}`,
  );

  expect(response.body.code).toBe('unknown_player');
});

test('after lock, a guest replaces a player', async () => {
  const { admin, players, createMatchday } = await createTestGroup(server, { memberCount: 3 });
  const { id } = await createMatchday({}, players);
  await lockTeams(admin, id, [players.slice(0, 2), players.slice(2)]);

  const { matchday, guest } = await addGuest(admin, id, { replacesId: players[1].membershipId });

  expect(getMembershipIds(matchday.teams[0].players)).toEqual(getMembershipIds([admin, guest]));
});
