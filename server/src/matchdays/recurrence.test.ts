import { createTestSeries, initialTime, startServerProcess, startTestServer } from '@fullside/test';
import { afterAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';

const server = await startTestServer();
afterAll(() => server.close());
beforeEach(() => server.clock.set(initialTime));

const firstKickoff = 'Tue 12 Jan, 20:00';
const secondKickoff = 'Tue 19 Jan, 20:00';
const thirdKickoff = 'Tue 26 Jan, 20:00';

test("the next matchday opens at 09:00 in the group's zone on the morning after", async () => {
  const series = await createTestSeries(server, { timeZone: 'America/Sao_Paulo' });

  await series.sweepAt('2027-01-13T08:59-03:00');
  expect(await series.getKickoffs()).toEqual(['Tue 12 Jan, 17:00']);
  await series.sweepAt('2027-01-13T09:00-03:00');
  expect(await series.getKickoffs()).toEqual(['Tue 12 Jan, 17:00', 'Tue 19 Jan, 17:00']);
});

test('the next matchday opens exactly once across restarts', async () => {
  const series = await createTestSeries(server);

  await server.restart(() => server.clock.set('2027-01-13T10:00Z'));
  await server.runSweep();
  await server.restart();
  await server.runSweep();

  expect(await series.getKickoffs()).toEqual([firstKickoff, secondKickoff]);
  expect(await series.getAdminNotices('matchday_opened')).toHaveLength(1);
});

test('the next matchday opens exactly once with two server processes', async () => {
  const allSeries = await Promise.all(Array.from({ length: 5 }, () => createTestSeries(server)));
  const secondProcess = await startServerProcess(server);
  onTestFinished(() => secondProcess.kill());

  server.clock.set('2027-01-13T09:00Z');
  await Promise.all([secondProcess.runSweep(), server.runSweep(), server.runSweep()]);

  for (const series of allSeries) {
    expect(await series.getKickoffs()).toEqual([firstKickoff, secondKickoff]);
    expect(await series.getAdminNotices('matchday_opened')).toHaveLength(1);
  }
});

test('the series continues after a cancelled matchday', async () => {
  const series = await createTestSeries(server);
  await series.admin.post(`${series.firstPath}/cancel`);

  await series.sweepAt('2027-01-13T09:00Z');

  expect(await series.getKickoffs()).toEqual([firstKickoff, secondKickoff]);
});

test('editing one matchday leaves the weekday, time and details of the next', async () => {
  const series = await createTestSeries(server);
  const changes = { startsAt: '2027-01-14T21:00:00Z', venue: 'Pavilhão', spotLimit: 8 };
  await series.admin.patch(series.firstPath, changes);

  await series.sweepAt('2027-01-15T09:00Z');

  expect((await series.getSchedule()).items).toMatchObject([
    { startsAt: '2027-01-19T20:00:00.000Z', venue: 'Campo da Luz', spotLimit: 10, state: 'open' },
  ]);
});

test('an edit with appliesToSeries carries into the next matchday', async () => {
  const series = await createTestSeries(server);
  const changes = { startsAt: '2027-01-14T21:00:00Z', venue: 'Pavilhão', spotLimit: 8 };
  await series.admin.patch(series.firstPath, { ...changes, appliesToSeries: true });

  await series.sweepAt('2027-01-15T09:00Z');

  expect((await series.getSchedule()).items).toMatchObject([
    { ...changes, startsAt: '2027-01-21T21:00:00.000Z' },
  ]);
});

test('a matchday postponed by exactly one week is not duplicated', async () => {
  const series = await createTestSeries(server);
  await series.admin.patch(series.firstPath, { startsAt: '2027-01-19T20:00:00Z' });

  await series.sweepAt('2027-01-13T09:00Z');
  await series.sweepAt('2027-01-20T09:00Z');

  expect(await series.getKickoffs()).toEqual([secondKickoff, thirdKickoff]);
});

test.each([false, true])(
  "next week's matchday, scheduled manually with repeatsWeekly %s, is not duplicated",
  async (repeatsWeekly) => {
    const series = await createTestSeries(server);
    await series.createMatchday({ startsAt: '2027-01-19T20:00:00Z', repeatsWeekly });

    await series.sweepAt('2027-01-13T09:00Z');
    await series.sweepAt('2027-01-20T09:00Z');

    expect(await series.getKickoffs()).toEqual([firstKickoff, secondKickoff, thirdKickoff]);
  },
);

test('weeks that passed while the server was down are skipped', async () => {
  const series = await createTestSeries(server);

  await series.sweepAt('2027-01-28T12:00Z');

  expect(await series.getKickoffs()).toEqual([firstKickoff, 'Tue 2 Feb, 20:00']);
});

test.each([
  ['DELETE', '/series', undefined],
  ['PATCH', '', { repeatsWeekly: false }],
  ['POST', '/cancel', { stopsSeries: true }],
])('%s /matchdays/:id%s stops the series', async (method, suffix, body) => {
  const series = await createTestSeries(server);

  const response = await series.admin.request(method, series.firstPath + suffix, body);
  await series.sweepAt('2027-01-13T09:00Z');

  expect(response.body.repeatsWeekly).toBe(false);
  expect(await series.getKickoffs()).toEqual([firstKickoff]);
});

test('an edit can start a stopped series again', async () => {
  const series = await createTestSeries(server);
  await series.admin.delete(`${series.firstPath}/series`);

  await series.admin.patch(series.firstPath, { repeatsWeekly: true });
  await series.sweepAt('2027-01-13T09:00Z');

  expect(await series.getKickoffs()).toEqual([firstKickoff, secondKickoff]);
});

test('two consecutive matchdays without an RSVP stop the series and notify the admins', async () => {
  const series = await createTestSeries(server);

  for (const date of ['01-13', '01-20', '01-27', '02-03'])
    await series.sweepAt(`2027-${date}T09:00Z`);

  expect(await series.getKickoffs()).toEqual([firstKickoff, secondKickoff, thirdKickoff]);
  expect(await series.getAdminNotices('series_stopped')).toHaveLength(1);
});

test('a series that fails does not block the others', async () => {
  const failing = await createTestSeries(server);
  const healthy = await Promise.all(Array.from({ length: 3 }, () => createTestSeries(server)));
  const updateFailing = server.db.updateTable('series').where('groupId', '=', failing.id);
  await updateFailing.set({ spotLimit: 0 }).execute();
  onTestFinished(() => updateFailing.set({ active: false }).execute());
  const logError = vi.spyOn(server.app.context.log, 'error').mockReturnValue();
  onTestFinished(() => logError.mockRestore());

  await failing.sweepAt('2027-01-13T09:00Z');

  expect(logError).toHaveBeenCalled();
  for (const series of healthy)
    expect(await series.getKickoffs()).toEqual([firstKickoff, secondKickoff]);
});
