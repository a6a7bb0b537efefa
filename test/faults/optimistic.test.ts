import { expect } from 'vitest';
import { recordEvent } from '../support';
import {
  createAnswer,
  createDeferred,
  createGoal,
  getEventIds,
  setOnline,
  showLiveGame,
  test,
} from './fixtures';

test('a late response never replaces newer cached data', async ({ group, device, proxy }) => {
  const { app, id, fixture } = await showLiveGame(group, device);
  app.subscribeToGroup(group.id);
  const release = createDeferred();
  proxy.setFaultOnce(/events/, { type: 'delayResponse', release: release.promise });
  app.enqueue(id, createGoal(fixture));
  await expect
    .poll(async () => getEventIds(await group.admin.get(`/matchdays/${id}`)))
    .toHaveLength(1);
  await recordEvent(group.admin, fixture.id, { teamId: fixture.awayTeamId });
  await expect.poll(() => getEventIds(app.getMatchday(id))).toHaveLength(2);

  const shownCounts = new Set();
  app.queryClient
    .getQueryCache()
    .subscribe(() => shownCounts.add(app.getMatchday(id)?.fixtures[0].events.length));
  release.resolve();
  await app.waitUntilDrained();

  expect([...shownCounts]).toEqual([2]);
});

test('the shown score stays constant while the queue drains and refetches run', async ({
  group,
  device,
}) => {
  const { app, id, fixture } = await showLiveGame(group, device);
  app.subscribeToGroup(group.id);
  setOnline(false);
  for (let index = 0; index < 20; index++) app.enqueue(id, createGoal(fixture));

  const shownScores = new Set();
  const recordScore = () => shownScores.add(app.getMatchday(id)?.fixtures[0].homeScore);
  app.queryClient.getQueryCache().subscribe(recordScore);
  app.queue.store.subscribe(recordScore);
  setOnline(true);
  await app.waitUntilDrained();

  expect([...shownScores]).toEqual([20]);
});

test('the matchday is refetched when its queue drains', async ({ group, device, proxy }) => {
  const { id } = await group.createMatchday();
  const app = await device.signIn(group.admin);
  await app.observeMatchday(id);

  app.enqueue(id, createAnswer(group.admin, 'in'));

  await expect
    .poll(() => proxy.requests.map(({ method }) => method))
    .toEqual(['GET', 'PUT', 'GET']);
});

test("an optimistic matchday keeps its reference when another matchday's queue changes", async ({
  group,
  device,
}) => {
  const [first, second] = [await group.createMatchday(), await group.createMatchday()];
  const app = await device.signIn(group.admin);
  await app.observeMatchday(first.id);
  setOnline(false);
  app.enqueue(first.id, createAnswer(group.admin, 'in'));
  const before = app.getMatchday(first.id);

  app.enqueue(second.id, createAnswer(group.admin, 'in'));

  expect(app.getMatchday(first.id)).toBe(before);
});
