import { createTestGroup, getMembershipIds, startTestServer } from '@fullside/test';
import { afterAll, describe, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.close());

/** A matchday for which every member has answered In. */
async function createAnsweredMatchday({ memberCount = 1, spotLimit = 10, state = 'open' } = {}) {
  const group = await createTestGroup(server, { memberCount });
  const { id } = await group.createMatchday({ spotLimit }, group.members);
  await server.db.updateTable('matchdays').set({ state }).where('id', '=', id).execute();
  return { ...group, path: `/matchdays/${id}` };
}

async function getChangeNotices(member) {
  const { items } = await member.get('/notices');
  return items.filter(({ kind }) => kind !== 'matchday_opened');
}

describe('editing', () => {
  test('a move keeps every RSVP', async () => {
    const { admin, path } = await createAnsweredMatchday({ memberCount: 3, spotLimit: 2 });
    const { confirmed, waitlist } = await admin.get(path);
    const startsAt = '2027-01-14T21:00:00.000Z';

    await admin.patch(path, { startsAt });

    expect(await admin.get(path)).toMatchObject({ startsAt, confirmed, waitlist });
  });

  test('a move is mailed with the old and new values', async () => {
    const { admin, members, path } = await createAnsweredMatchday();

    await admin.patch(path, { startsAt: '2027-01-14T21:00:00Z', venue: 'Pavilhão' });
    await server.drainJobs();

    const texts = server.inbox.mailsTo(members[0].email).map(({ text }) => text);
    expect(texts).toContainEqual(
      expect.stringContaining(
        'Kickoff: Tue 12 Jan, 20:00 → Thu 14 Jan, 21:00. Venue: Campo da Luz → Pavilhão.',
      ),
    );
  });

  test('a new spot limit is announced with the old and new values', async () => {
    const { admin, members, path } = await createAnsweredMatchday();

    await admin.patch(path, { spotLimit: 12 });

    expect(await getChangeNotices(members[0])).toMatchObject([
      { body: 'Spots: 10 → 12. Teams: 2. Match length: 60 min.' },
    ]);
  });

  test('the same kickoff with another UTC offset announces nothing', async () => {
    const { admin, members, path } = await createAnsweredMatchday();

    await admin.patch(path, { startsAt: '2027-01-12T17:00:00-03:00' });

    expect(await getChangeNotices(members[0])).toEqual([]);
  });

  test('raising the limit from 2 to 4 confirms the first two of three waiting', async () => {
    const { admin, members, path } = await createAnsweredMatchday({ memberCount: 5, spotLimit: 2 });

    const { confirmed } = await admin.patch(path, { spotLimit: 4 });

    expect(getMembershipIds(confirmed)).toEqual(getMembershipIds(members.slice(0, 4)));
  });

  test('lowering the limit demotes and notifies the most recently confirmed', async () => {
    const { admin, members, path } = await createAnsweredMatchday({ memberCount: 4, spotLimit: 3 });

    const { waitlist } = await admin.patch(path, { spotLimit: 2 });

    expect(getMembershipIds(waitlist)).toEqual(getMembershipIds(members.slice(2)));
    expect((await getChangeNotices(members[2])).map(({ kind }) => kind)).toContain('demoted');
  });

  test('a locked matchday can change its venue', async () => {
    const { admin, path } = await createAnsweredMatchday({ state: 'locked' });

    const matchday = await admin.patch(path, { venue: 'Pavilhão', spotLimit: 10 });

    expect(matchday).toMatchObject({ venue: 'Pavilhão', state: 'locked' });
  });

  test.each([
    ['locked', { spotLimit: 12 }, 'edit_locked'],
    ['live', { teamCount: 3 }, 'edit_locked'],
    ['finished', { venue: 'Pavilhão' }, 'edit_closed'],
    ['cancelled', { venue: 'Pavilhão' }, 'edit_closed'],
  ])('a %s matchday refuses %o', async (state, changes, code) => {
    const { admin, path } = await createAnsweredMatchday({ state });

    const response = await admin.request('PATCH', path, changes);

    expect(response).toMatchObject({ status: 409, body: { code } });
  });
});

describe('cancelling', () => {
  test.each(['draft', 'open', 'locked', 'live'])('works in the state %s', async (state) => {
    const { admin, path } = await createAnsweredMatchday({ state });

    const matchday = await admin.post(`${path}/cancel`);

    expect(matchday).toMatchObject({ state: 'cancelled', cancelReason: null });
  });

  test('mails the reason to the members', async () => {
    const { admin, members, path } = await createAnsweredMatchday();

    await admin.post(`${path}/cancel`, { reason: 'Pitch flooded' });
    await server.drainJobs();

    expect(server.inbox.mailsTo(members[0].email)).toContainEqual(
      expect.objectContaining({
        subject: 'Tuesday Football: Cancelled: Tue 12 Jan, 20:00',
        text: expect.stringContaining('Pitch flooded'),
      }),
    );
  });

  test("is not announced for last week's unfinished matchday", async () => {
    const { admin, members, createMatchday } = await createTestGroup(server, { memberCount: 1 });
    const { id } = await createMatchday({ startsAt: '2027-01-05T20:00:00Z' }, members);

    await admin.post(`/matchdays/${id}/cancel`);

    expect(await getChangeNotices(members[0])).toEqual([]);
  });

  test('is idempotent', async () => {
    const { admin, members, path } = await createAnsweredMatchday();

    await admin.post(`${path}/cancel`, { reason: 'Pitch flooded' });
    const { cancelReason } = await admin.post(`${path}/cancel`, { reason: 'Rain' });

    expect(cancelReason).toBe('Pitch flooded');
    expect(await getChangeNotices(members[0])).toHaveLength(1);
  });

  test('is refused for a finished matchday', async () => {
    const { admin, path } = await createAnsweredMatchday({ state: 'finished' });

    const response = await admin.request('POST', `${path}/cancel`);

    expect(response).toMatchObject({ status: 409, body: { code: 'cancel_finished' } });
  });
});
