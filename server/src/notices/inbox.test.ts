import { createTestGroup, startTestServer, type TestServer } from '@fullside/test';
import { afterAll, beforeAll, expect, test } from 'vitest';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

/** Each new matchday notifies the member once. `matchdayIds` is newest first. */
async function createInbox(noticeCount: number) {
  const group = await createTestGroup(server, { memberCount: 1, pro: true });
  const matchdayIds = [];
  for (let index = 0; index < noticeCount; index++)
    matchdayIds.unshift((await group.createMatchday()).id);
  return { admin: group.admin, member: group.members[0], matchdayIds };
}

test('a notice names its group and the screen that it opens', async () => {
  const { member, matchdayIds } = await createInbox(1);

  const { items } = await member.get('/notices');

  expect(items).toMatchObject([
    { groupName: 'Tuesday Football', path: `/matchday/${matchdayIds[0]}`, read: false },
  ]);
});

test('the inbox is paged, newest first', async () => {
  const { member, matchdayIds } = await createInbox(31);

  const firstPage = await member.get('/notices');
  const secondPage = await member.get(`/notices?cursor=${firstPage.nextCursor}`);

  expect([...firstPage.items, ...secondPage.items].map(({ matchdayId }) => matchdayId)).toEqual(
    matchdayIds,
  );
  expect(secondPage.nextCursor).toBeNull();
});

test('marking a notice as read leaves newer ones unread', async () => {
  const { member } = await createInbox(3);
  const { items } = await member.get('/notices');

  await member.post('/notices/read', { newestId: items[1].id });

  expect(await member.get('/notices')).toMatchObject({
    unread: 1,
    items: [{ read: false }, { read: true }, { read: true }],
  });
});

test("another user's notice can't be read", async () => {
  const { admin, member } = await createInbox(1);
  const [notice] = (await member.get('/notices')).items;

  expect(await member.get(`/notices/${notice.id}`)).toEqual(notice);
  expect((await admin.request('GET', `/notices/${notice.id}`)).status).toBe(404);
});

test("another user's notice can't be marked as read", async () => {
  const { admin, member } = await createInbox(1);
  const [notice] = (await member.get('/notices')).items;

  await admin.post('/notices/read', { newestId: notice.id });

  expect((await member.get('/notices')).unread).toBe(1);
});
