import {
  createTestGroup,
  getMembershipIds,
  openSocket,
  startServerProcess,
  startTestServer,
} from '@fullside/test';
import { sql } from 'kysely';
import { afterAll, expect, onTestFinished, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.close());

test('a drop-out promotes the first who waits, and tells them by socket, push and mail', async () => {
  const group = await createTestGroup(server, { memberCount: 3 });
  const [first, second, waiting] = group.members;
  const { id } = await group.createMatchday({ spotLimit: 2 }, group.members);
  await waiting.post('/devices', { token: 'the-waiting-phone' });
  const listener = await openSocket(server.url, group.id, waiting.session.token);

  const matchday = await first.put(`/matchdays/${id}/rsvp`, { status: 'out' });
  await server.drainJobs();

  expect(getMembershipIds(matchday.confirmed)).toEqual(getMembershipIds([second, waiting]));
  expect(await first.get(`/matchdays/${id}`)).toEqual(matchday);
  await expect.poll(listener.getTypes).toEqual(['resync', 'rsvp.changed', 'notice.created']);
  const title = "You're in for Tue 12 Jan, 20:00";
  expect(server.pushes).toMatchObject([
    { deviceToken: 'the-waiting-phone', title, path: `/matchday/${id}` },
  ]);
  expect(server.inbox.mailsTo(waiting.email).map((mail) => mail.subject)).toContain(
    `Tuesday Football: ${title}`,
  );
  expect((await waiting.get('/notices')).items[0]).toMatchObject({ title, read: false });
});

test('60 simultaneous Ins on 10 spots, across two server processes, seat exactly 10', async () => {
  const group = await createTestGroup(server, { memberCount: 60, pro: true });
  const { id } = await group.createMatchday({ spotLimit: 10 });
  const other = await startServerProcess(server);
  onTestFinished(() => other.kill());

  const replies = await Promise.all(
    group.members.map((member, index) =>
      (index % 2 ? other.createClient(member) : member).put(`/matchdays/${id}/rsvp`, {
        status: 'in',
      }),
    ),
  );

  const { confirmed, waitlist } = await group.admin.get(`/matchdays/${id}`);
  const toldPositions = replies.map(
    (reply) => getMembershipIds(reply.waitlist).indexOf(reply.viewer.membershipId) + 1,
  );
  expect(confirmed).toHaveLength(10);
  expect(toldPositions.filter(Boolean).sort((a, b) => a - b)).toEqual(
    Array.from({ length: 50 }, (_, index) => index + 1),
  );
  expect(toldPositions).toEqual(
    getMembershipIds(group.members).map((member) => getMembershipIds(waitlist).indexOf(member) + 1),
  );
});

test('a queued In on a full game answers 409 and stays on the waitlist', async () => {
  const { admin, members, createMatchday } = await createTestGroup(server, { memberCount: 2 });
  const { id } = await createMatchday({ spotLimit: 2 }, members);

  const response = await admin.request('PUT', `/matchdays/${id}/rsvp`, {
    status: 'in',
    queued: true,
  });

  expect(response).toMatchObject({
    status: 409,
    body: { code: 'spots_full', params: { position: 1 } },
  });
  expect(getMembershipIds((await admin.get(`/matchdays/${id}`)).waitlist)).toEqual([
    admin.membershipId,
  ]);
});

test("an admin's answer for a member names the admin", async () => {
  const { admin, members, createMatchday } = await createTestGroup(server, { memberCount: 1 });
  const { id } = await createMatchday();
  const { membershipId } = members[0];

  const { confirmed } = await admin.put(`/matchdays/${id}/rsvp`, { status: 'in', membershipId });

  expect(confirmed).toMatchObject([{ membershipId, answeredBy: admin.membershipId }]);
});

test('a member cannot answer for someone else', async () => {
  const { admin, members, createMatchday } = await createTestGroup(server, { memberCount: 1 });
  const { id } = await createMatchday();
  const body = { status: 'out', membershipId: admin.membershipId };

  expect((await members[0].request('PUT', `/matchdays/${id}/rsvp`, body)).status).toBe(403);
});

test("an admin cannot answer for another group's player", async () => {
  const { admin, createMatchday } = await createTestGroup(server);
  const otherGroup = await createTestGroup(server);
  const { id } = await createMatchday();
  const body = { status: 'in', membershipId: otherGroup.admin.membershipId };

  expect((await admin.request('PUT', `/matchdays/${id}/rsvp`, body)).body.code).toBe(
    'unknown_player',
  );
});

test.each([
  ['PUT', 'rsvp', { status: 'in' }],
  ['PUT', 'check-in', {}],
  ['PUT', 'cant-come', {}],
  ['GET', 'log', undefined],
  ['GET', 'calendar', undefined],
])("%s on a draft's %s answers 404 for a member", async (method, path, body) => {
  const { members, createMatchday } = await createTestGroup(server, { memberCount: 1 });
  const { id } = await createMatchday();
  await server.db.updateTable('matchdays').set({ state: 'draft' }).where('id', '=', id).execute();

  expect((await members[0].request(method, `/matchdays/${id}/${path}`, body)).status).toBe(404);
});

test('with SMTP down an RSVP succeeds, and its mail arrives once SMTP is back', async () => {
  const { members, createMatchday } = await createTestGroup(server, { memberCount: 3 });
  const [first, , waiting] = members;
  const { id } = await createMatchday({ spotLimit: 2 }, members);
  const failedJobs = sql`select from graphile_worker.jobs where last_error is not null`;
  await server.drainJobs();
  await server.inbox.close();

  const response = await first.request('PUT', `/matchdays/${id}/rsvp`, { status: 'out' });
  await expect.poll(async () => (await failedJobs.execute(server.db)).rows).toHaveLength(1);
  await server.inbox.reopen();
  await server.drainJobs();

  expect(response.status).toBe(200);
  expect(
    server.inbox.mailsTo(waiting.email).filter((mail) => mail.subject.includes("You're in")),
  ).toHaveLength(1);
});
