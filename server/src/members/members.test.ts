import { createTestGroup, getMembershipIds, startTestServer } from '@fullside/test';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.close());

const createNames = (count) => Array.from({ length: count }, (_, index) => `Player ${index + 1}`);

async function createGroup(options = {}) {
  const group = await createTestGroup(server, { memberCount: 1, ...options });
  return { ...group, member: group.members[0], path: `/groups/${group.id}/members` };
}

test('an admin sees skills and e-mail addresses', async () => {
  const { admin, member, path } = await createGroup();

  expect((await admin.get(path))[1]).toMatchObject({ skill: 5, email: member.email });
});

test('a member sees no skill or e-mail address', async () => {
  const { member, path } = await createGroup();

  expect(JSON.stringify(await member.get(path))).not.toMatch(/skill|email|@/);
});

test('members are sorted by name, ignoring accents and case', async () => {
  const { admin, path } = await createGroup();
  await admin.post(path, { names: ['Zé', 'Álvaro', 'carla'] });

  const names = (await admin.get(path)).map(({ displayName }) => displayName);

  expect(names).toEqual(['Álvaro', 'Ana', 'Bruno', 'carla', 'Zé']);
});

test('adding names skips repetitions and existing members', async () => {
  const { admin, path } = await createGroup();

  const added = await admin.post(path, { names: ['Rui', 'bruno', ' RUI '] });

  expect(added).toMatchObject([{ displayName: 'Rui', userId: null, role: 'member', skill: 5 }]);
});

test('a list that exceeds the free plan adds nobody', async () => {
  const { admin, path } = await createGroup();

  const response = await admin.request('POST', path, { names: createNames(24) });

  expect(response.body.code).toBe('plan_members');
  expect(await admin.get(path)).toHaveLength(2);
});

test('201 names are refused with the limit', async () => {
  const { admin, path } = await createGroup({ pro: true });

  const response = await admin.request('POST', path, { names: createNames(201) });

  expect(response.body.message).toBe('names: can hold 200 names at most');
});

test('role, regular flag and skill are saved', async () => {
  const { admin, member, path } = await createGroup();
  const changes = { role: 'admin', isRegular: true, skill: 9 };

  await admin.patch(`${path}/${member.membershipId}`, changes);

  expect((await admin.get(path))[1]).toMatchObject(changes);
});

test('a player without an account cannot be an admin', async () => {
  const { admin, path } = await createGroup();
  const [player] = await admin.post(path, { names: ['Rui'] });

  const response = await admin.request('PATCH', `${path}/${player.id}`, { role: 'admin' });

  expect(response.body.code).toBe('admin_needs_account');
});

test('only a player without an account can be renamed', async () => {
  const { admin, member, path } = await createGroup();
  const [player] = await admin.post(path, { names: ['Rui'] });
  const requestRename = (id) =>
    admin.request('PATCH', `${path}/${id}`, { displayName: 'Rui Costa' });

  expect((await requestRename(player.id)).body.displayName).toBe('Rui Costa');
  expect((await requestRename(member.membershipId)).body.code).toBe('name_owned_by_account');
});

test('marking a waiting player as a regular promotes them during the priority window', async () => {
  const { admin, member, path, createMatchday } = await createGroup({
    settings: { priorityWindowHours: 24 },
  });
  const { id } = await createMatchday({}, [admin, member]);

  await admin.patch(`${path}/${member.membershipId}`, { isRegular: true });

  const { confirmed } = await admin.get(`/matchdays/${id}`);
  expect(getMembershipIds(confirmed)).toEqual([member.membershipId]);
});

test.each([
  ['PATCH', ''],
  ['DELETE', ''],
  ['POST', '/restore'],
  ['POST', '/merge'],
])("%s member%s refuses another group's member", async (method, suffix) => {
  const { admin, member, path } = await createGroup();
  const outsiderId = (await createGroup()).member.membershipId;

  const response = await admin.request(method, `${path}/${outsiderId}${suffix}`, {
    duplicateId: member.membershipId,
  });

  expect(response.body.code).toBe('unknown_player');
});
