import {
  createTestGroup,
  getMembershipIds,
  openSocket,
  startServerProcess,
  startTestServer,
} from '@fullside/test';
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
