import { createClub, idsOf, openSocket, startServerProcess, startWorld } from '@fullside/test';
import { afterAll, expect, onTestFinished, test } from 'vitest';

const world = await startWorld();
afterAll(() => world.close());

test('a drop-out promotes the first who waits, and tells them by socket, push and mail', async () => {
  const club = await createClub(world, { members: 3 });
  const [first, second, waiting] = club.members;
  const { id } = await club.schedule({ spotLimit: 2 }, club.members);
  await waiting.post('/devices', { token: 'the-waiting-phone' });
  const listener = await openSocket(world.url, club.id, waiting.session.token);

  const matchday = await first.put(`/matchdays/${id}/rsvp`, { status: 'out' });
  await world.deliverNotices();

  expect(idsOf(matchday.confirmed)).toEqual(idsOf([second, waiting]));
  expect(await first.get(`/matchdays/${id}`)).toEqual(matchday);
  await expect.poll(listener.types).toEqual(['resync', 'rsvp.changed', 'notice.created']);
  const title = "You're in for Tue 12 Jan, 20:00";
  expect(world.pushes).toMatchObject([
    { deviceToken: 'the-waiting-phone', title, path: `/matchday/${id}` },
  ]);
  expect(world.inbox.mailsTo(waiting.email).map((mail) => mail.subject)).toContain(
    `Tuesday Football: ${title}`,
  );
  expect((await waiting.get('/notices')).items[0]).toMatchObject({ title, read: false });
});

test('60 simultaneous Ins on 10 spots, across two server processes, seat exactly 10', async () => {
  const club = await createClub(world, { members: 60, pro: true });
  const { id } = await club.schedule({ spotLimit: 10 });
  const other = await startServerProcess(world);
  onTestFinished(() => other.kill());

  const replies = await Promise.all(
    club.members.map((member, index) =>
      (index % 2 ? other.as(member) : member).put(`/matchdays/${id}/rsvp`, { status: 'in' }),
    ),
  );

  const { confirmed, waitlist } = await club.admin.get(`/matchdays/${id}`);
  const toldPositions = replies.map(
    (reply) => idsOf(reply.waitlist).indexOf(reply.viewer.membershipId) + 1,
  );
  expect(confirmed).toHaveLength(10);
  expect(toldPositions.filter(Boolean).sort((a, b) => a - b)).toEqual(
    Array.from({ length: 50 }, (_, index) => index + 1),
  );
  expect(toldPositions).toEqual(
    idsOf(club.members).map((member) => idsOf(waitlist).indexOf(member) + 1),
  );
});
