import { randomUUID } from 'node:crypto';
import { createTestGroup, startTestServer, type TestServer } from '@fullside/test';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterEach(() => void vi.restoreAllMocks());
afterAll(() => server.close());

async function createRecipient() {
  const group = await createTestGroup(server, { memberCount: 1 });
  const [member] = group.members;
  const deviceToken = randomUUID();
  await member.post('/devices', { token: deviceToken });

  return {
    admin: group.admin,
    member,
    deviceToken,
    /** Creates a matchday, which notifies the member, and waits for the deliveries. */
    async sendNotice(fields = {}) {
      const matchday = await group.createMatchday(fields);
      await server.drainJobs();
      return matchday;
    },
    getMails: () =>
      server.inbox.mailsTo(member.email).filter(({ subject }) => subject.startsWith('Tuesday')),
    getPushes: () => server.pushes.filter((push) => push.deviceToken === deviceToken),
  };
}

test('a mail links to its matchday and to the switch that turns mail off', async () => {
  const { sendNotice, getMails } = await createRecipient();

  const { id } = await sendNotice();

  const [{ text, html }] = getMails();
  const expectedLinks = [`http://fullside.test/matchday/${id}`, 'http://fullside.test/account'];
  expect(text.match(/http\S+/g)).toEqual(expectedLinks);
  expect(html.match(/(?<=href=")[^"]+/g)).toEqual(expectedLinks);
});

test('with mail turned off, a notice is still pushed but not mailed', async () => {
  const { member, sendNotice, getMails, getPushes } = await createRecipient();
  await member.patch('/me', { emailNotices: false });

  await sendNotice();

  expect(getMails()).toEqual([]);
  expect(getPushes()).toHaveLength(1);
});

test("markup in a user's text is escaped in a mail's HTML only", async () => {
  const { sendNotice, getMails } = await createRecipient();

  await sendNotice({ venue: '<b>Pitch</b> & Bar' });

  const [{ text, html }] = getMails();
  expect(text).toContain('<b>Pitch</b> & Bar');
  expect(html).toContain('&lt;b&gt;Pitch&lt;/b&gt; &amp; Bar');
});

test("template syntax in a user's text is not interpolated", async () => {
  const { member, sendNotice } = await createRecipient();
  const venue = '{{kickoff}} $t(promoted.title) $& Park';

  await sendNotice({ venue });

  expect((await member.get('/notices')).items[0].body).toContain(venue);
});

test('a push has the id, text and path of its notice', async () => {
  const { member, sendNotice, getPushes } = await createRecipient();

  await sendNotice();

  const [{ id, title, body, path }] = (await member.get('/notices')).items;
  expect(getPushes()).toMatchObject([{ noticeId: id, title, body, path }]);
});

test('a push that the sender rejects is retried', async () => {
  const { sendNotice, getPushes } = await createRecipient();
  vi.spyOn(server.app.context.push, 'send').mockRejectedValueOnce(new Error('Service unavailable'));

  await sendNotice();

  expect(getPushes()).toHaveLength(1);
});

test("a device that another user registers gets no more of the first user's pushes", async () => {
  const { admin, deviceToken, sendNotice, getPushes } = await createRecipient();
  await admin.post('/devices', { token: deviceToken });

  await sendNotice();

  expect(getPushes()).toEqual([]);
});

test('a device gets no pushes after its session has signed out', async () => {
  const { member, sendNotice, getPushes } = await createRecipient();
  await member.post('/auth/sign-out');

  await sendNotice();

  expect(getPushes()).toEqual([]);
});

test('without a push sender, no push is recorded as sent', async () => {
  const { sendNotice } = await createRecipient();
  vi.spyOn(server.app.context, 'push', 'get').mockReturnValue(undefined);

  const { id } = await sendNotice();

  const notices = await server.db
    .selectFrom('notices')
    .select('pushedAt')
    .where('matchdayId', '=', id)
    .execute();
  expect(notices).toEqual([{ pushedAt: null }]);
});
