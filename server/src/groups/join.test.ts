import { createTestGroup, startServerProcess, startTestServer } from '@fullside/test';
import { addHours } from 'date-fns';
import { afterAll, expect, onTestFinished, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.close());

const requestJoin = (client, code) => client.request('POST', '/groups/join', { code });
const requestPreview = (client, code) => client.request('GET', `/invites/${code}`);

test('the code ignores case and surrounding spaces', async () => {
  const group = await createTestGroup(server);

  const { body } = await requestJoin(
    await server.signUp('Rui'),
    ` ${group.inviteCode.toLowerCase()} `,
  );

  expect(body).toMatchObject({ id: group.id, memberCount: 2, viewer: { role: 'member' } });
});

test('joining twice at once creates one membership', async () => {
  const group = await createTestGroup(server);
  const user = await server.signUp('Rui');

  const [first, second] = await Promise.all([group.addMember(user), group.addMember(user)]);

  expect(second.membershipId).toBe(first.membershipId);
});

test('regenerating the code invalidates the old one', async () => {
  const group = await createTestGroup(server);
  const user = await server.signUp('Rui');

  const { inviteCode } = await group.admin.post(`/groups/${group.id}/invite-code`);

  expect((await requestJoin(user, group.inviteCode)).body.code).toBe('wrong_invite_code');
  expect((await requestJoin(user, inviteCode)).status).toBe(200);
});

test('joins and previews share 10 wrong attempts, across server processes', async () => {
  const user = await server.signUp('Rui');
  const otherProcess = await startServerProcess(server);
  onTestFinished(() => otherProcess.kill());

  const responses = await Promise.all([
    ...Array.from({ length: 7 }, () => requestJoin(user, '000000')),
    ...Array.from({ length: 7 }, () => requestPreview(otherProcess.createClient(user), '000000')),
  ]);

  const statuses = responses.map(({ status }) => status).sort();
  expect(statuses).toEqual([...Array(10).fill(404), ...Array(4).fill(429)]);
});

test('after 10 wrong attempts the correct code is refused for an hour', async () => {
  const { inviteCode } = await createTestGroup(server);
  const user = await server.signUp('Rui');
  await Promise.all(Array.from({ length: 10 }, () => requestJoin(user, '000000')));

  expect((await requestJoin(user, inviteCode)).status).toBe(429);
  server.clock.set(addHours(server.clock.now(), 1).toISOString());
  expect((await requestJoin(user, inviteCode)).status).toBe(200);
});

test('a correct code does not count toward the rate limit', async () => {
  const { inviteCode } = await createTestGroup(server);
  const user = await server.signUp('Rui');
  for (let count = 0; count < 10; count++) await requestPreview(user, inviteCode);

  expect((await requestJoin(user, inviteCode)).status).toBe(200);
});

test('of three simultaneous joins, one gets the 25th membership of a free group', async () => {
  const group = await createTestGroup(server);
  const names = Array.from({ length: 23 }, (_, index) => `Player ${index}`);
  await group.admin.post(`/groups/${group.id}/members`, { names });
  const users = await Promise.all(['Rui', 'Zé', 'Ivo'].map((name) => server.signUp(name)));

  const responses = await Promise.all(users.map((user) => requestJoin(user, group.inviteCode)));

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 402, 402]);
});
