import {
  createTestGroup,
  getMembershipIds,
  lockTeams,
  openSocket,
  startTestServer,
} from '@fullside/test';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.close());

const buildPath = (group, member) => `/groups/${group.id}/members/${member.membershipId}`;
const requestLeave = (group, member) => member.request('DELETE', buildPath(group, member));
const getTeamPlayerIds = ({ teams }) => getMembershipIds(teams.flatMap((team) => team.players));

async function createGroupWithTwoAdmins() {
  const group = await createTestGroup(server, { memberCount: 1 });
  await group.admin.patch(buildPath(group, group.members[0]), { role: 'admin' });
  return group;
}

async function createLockedMatchday() {
  const group = await createTestGroup(server, { memberCount: 3 });
  const { id } = await group.createMatchday({}, group.players);
  return { group, member: group.members[0], matchday: await lockTeams(group.admin, id) };
}

test('the last admin cannot leave', async () => {
  const group = await createTestGroup(server, { memberCount: 1 });

  expect((await requestLeave(group, group.admin)).body.code).toBe('last_admin');
});

test('of two last admins who leave at once, one stays', async () => {
  const groups = await Promise.all(Array.from({ length: 5 }, createGroupWithTwoAdmins));

  for (const group of groups) {
    const responses = await Promise.all(group.players.map((admin) => requestLeave(group, admin)));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  }
});

test('of two last admins who step down at once, one stays an admin', async () => {
  const group = await createGroupWithTwoAdmins();

  const responses = await Promise.all(
    group.players.map((admin) =>
      admin.request('PATCH', buildPath(group, admin), { role: 'member' }),
    ),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('a member cannot remove another member', async () => {
  const group = await createTestGroup(server, { memberCount: 2 });
  const [member, other] = group.members;

  expect((await member.request('DELETE', buildPath(group, other))).status).toBe(403);
});

test.each([
  ['removal', (group, member) => group.admin.delete(buildPath(group, member))],
  ['leaving', requestLeave],
  ['account deletion', (_, member) => member.delete('/me')],
])('%s promotes the first waiting player', async (_, endMembership) => {
  const group = await createTestGroup(server, { memberCount: 3 });
  const [leaver, ...others] = group.members;
  const { id } = await group.createMatchday({ spotLimit: 2 }, group.members);

  await endMembership(group, leaver);

  const { confirmed } = await group.admin.get(`/matchdays/${id}`);
  expect(getMembershipIds(confirmed)).toEqual(getMembershipIds(others));
});

test('leaving frees the spot on a locked team sheet', async () => {
  const { group, member, matchday } = await createLockedMatchday();

  await requestLeave(group, member);

  const after = await group.admin.get(`/matchdays/${matchday.id}`);
  expect(getMembershipIds(after.confirmed)).not.toContain(member.membershipId);
  expect(getTeamPlayerIds(after)).not.toContain(member.membershipId);
});

test('the admins are notified when a locked team loses a player', async () => {
  const { group, member, matchday } = await createLockedMatchday();

  await requestLeave(group, member);

  const { items } = await group.admin.get('/notices');
  expect(items[0]).toMatchObject({ kind: 'left_locked_team', matchdayId: matchday.id });
});

test('leaving keeps a team sheet whose kickoff has passed', async () => {
  const { group, member, matchday } = await createLockedMatchday();
  server.clock.set(matchday.startsAt);

  await requestLeave(group, member);

  const after = await group.admin.get(`/matchdays/${matchday.id}`);
  expect(getTeamPlayerIds(after)).toContain(member.membershipId);
});

test("removal closes the member's socket", async () => {
  const group = await createTestGroup(server, { memberCount: 1 });
  const [member] = group.members;
  const { closeCode } = await openSocket(server.url, group.id, member.session.token);

  await group.admin.delete(buildPath(group, member));

  expect(await closeCode).toBe(4404);
});

test('an admin who left rejoins with the same membership, as a member', async () => {
  const group = await createGroupWithTwoAdmins();
  await requestLeave(group, group.admin);

  const { viewer } = await group.admin.post('/groups/join', { code: group.inviteCode });

  expect(viewer).toEqual({ membershipId: group.admin.membershipId, role: 'member' });
});

test('a removed member returns only through an admin', async () => {
  const group = await createTestGroup(server, { memberCount: 1 });
  const [member] = group.members;
  await group.admin.delete(buildPath(group, member));

  await expect(group.addMember(member)).rejects.toThrow('removed_from_group');
  await group.admin.post(`${buildPath(group, member)}/restore`);
  expect(await member.get('/groups')).toMatchObject([{ id: group.id }]);
});

test('leaving keeps the lists of a past matchday that was never locked', async () => {
  const group = await createTestGroup(server, { memberCount: 3 });
  const { id, confirmed, waitlist } = await group.createMatchday({ spotLimit: 2 }, group.members);
  server.clock.advance({ days: 7 });

  await requestLeave(group, group.members[0]);

  expect(await group.admin.get(`/matchdays/${id}`)).toMatchObject({ confirmed, waitlist });
});
