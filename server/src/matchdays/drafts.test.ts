import {
  createBlockedSeries,
  createTestSeries,
  initialTime,
  startTestServer,
} from '@fullside/test';
import { afterAll, beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.close());
beforeEach(() => server.clock.set(initialTime));

const grantPro = (groupId) =>
  server.db
    .insertInto('subscriptions')
    .values({ groupId, purchaseToken: groupId, expiresAt: '2028-01-01T00:00Z' })
    .execute();

test('a repeat that exceeds the quota becomes a draft, and the admins are notified once', async () => {
  const series = await createBlockedSeries(server);

  await series.sweepAt('2027-01-14T09:00Z');

  expect((await series.getSchedule()).items).toMatchObject([
    { state: 'draft', startsAt: '2027-01-19T20:00:00.000Z' },
  ]);
  expect(await series.getAdminNotices('series_blocked')).toHaveLength(1);
});

test('a draft is invisible to a member', async () => {
  const { id, members, draftPath } = await createBlockedSeries(server);
  const [member] = members;

  expect(await member.get(`/groups/${id}/matchdays`)).toMatchObject({ items: [], series: [] });
  expect((await member.request('GET', draftPath)).status).toBe(404);
  expect((await member.request('PUT', `${draftPath}/rsvp`, { status: 'in' })).status).toBe(404);
});

test('a draft whose kickoff passes moves on a week', async () => {
  const series = await createBlockedSeries(server);

  await series.sweepAt('2027-01-19T20:00Z');

  expect(await series.admin.get(series.draftPath)).toMatchObject({
    state: 'draft',
    startsAt: '2027-01-26T20:00:00.000Z',
  });
});

test('a draft opens when the quota resets, and counts in that month', async () => {
  const series = await createBlockedSeries(server);

  await series.sweepAt('2027-02-01T09:00Z');

  expect(await series.members[0].get(series.draftPath)).toMatchObject({
    state: 'open',
    startsAt: '2027-02-02T20:00:00.000Z',
  });
  expect((await series.admin.get(`/groups/${series.id}/plan`)).matchdays.used).toBe(1);
});

test('a draft opens on the first sweep after an upgrade', async () => {
  const series = await createBlockedSeries(server);
  await grantPro(series.id);

  await server.runSweep();

  expect((await series.admin.get(series.draftPath)).state).toBe('open');
});

test('opening a draft manually is refused without quota', async () => {
  const { admin, draftPath } = await createBlockedSeries(server);

  const response = await admin.request('POST', `${draftPath}/open`);

  expect(response).toMatchObject({ status: 402, body: { code: 'plan_matchdays' } });
});

test('a matchday scheduled at the same kickoff replaces the draft', async () => {
  const series = await createBlockedSeries(server);
  await grantPro(series.id);

  const { id } = await series.createMatchday({ startsAt: '2027-01-19T20:00:00Z' });
  await server.runSweep();

  expect((await series.getSchedule()).items).toMatchObject([{ id, repeatsWeekly: true }]);
});

test('of two drafts with the same kickoff, a new matchday replaces the one at its venue', async () => {
  const series = await createTestSeries(server);
  const otherVenue = { startsAt: '2027-01-12T20:00:00Z', venue: 'Pavilhão', repeatsWeekly: true };
  for (const fields of [otherVenue, {}, {}]) await series.createMatchday(fields);
  await series.sweepAt('2027-01-13T09:00Z');
  await grantPro(series.id);

  await series.createMatchday({ startsAt: '2027-01-19T20:00:00Z', venue: 'Pavilhão' });

  const { items } = await series.getSchedule();
  expect(items.map(({ venue }) => venue).sort()).toEqual(['Campo da Luz', 'Pavilhão']);
});

test('an edit with appliesToSeries updates the draft', async () => {
  const series = await createBlockedSeries(server);

  await series.admin.patch(series.firstPath, {
    startsAt: '2027-01-14T21:00:00Z',
    appliesToSeries: true,
  });

  expect((await series.admin.get(series.draftPath)).startsAt).toBe('2027-01-21T21:00:00.000Z');
});

test('stopping the series deletes its draft', async () => {
  const series = await createBlockedSeries(server);

  await series.admin.delete(`${series.draftPath}/series`);

  expect(await series.getSchedule()).toMatchObject({ items: [], series: [] });
});
