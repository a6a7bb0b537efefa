import { createDeferred, setOnline, test } from './fixtures';
import { focusManager } from '@tanstack/react-query';
import { expect, onTestFinished, vi } from 'vitest';
import { queryKeys } from '../../mobile/src/api';
import { isOnline } from '../../mobile/src/sync/connectivity';
import { subscribeToSocketMessages } from '../../mobile/src/sync/realtime/subscription';

const socketPath = /^\/ws/;

/** Returns an app that shows an open matchday, and has no socket yet. */
async function showMatchday(group, device) {
  const { id } = await group.createMatchday();
  const app = await device.signIn(group.members[0]);
  await app.observeMatchday(id);
  return {
    app,
    id,
    answerIn: () => group.admin.put(`/matchdays/${id}/rsvp`, { status: 'in' }),
    expectAnswerShown: () => expect.poll(() => app.getMatchday(id).confirmed).toHaveLength(1),
  };
}

/** Resolves once the refetch that follows the socket's first `resync` is complete. */
async function connectSocket(app, groupId) {
  const queries = app.queryClient.getQueryCache().getAll();
  app.subscribeToGroup(groupId);
  await expect.poll(() => queries.every(({ state }) => state.dataUpdateCount > 1)).toBe(true);
}

const blockSockets = (proxy) =>
  proxy.setFault(({ path }) => socketPath.test(path) && { type: 'dropRequest' });

test('a message refetches only the matching query', async ({ group, device, proxy }) => {
  const other = await group.createMatchday();
  const { app, id, answerIn, expectAnswerShown } = await showMatchday(group, device);
  await app.observeMatchday(other.id);
  await app.observePath(queryKeys.members(group.id), `/groups/${group.id}/members`);
  await connectSocket(app, group.id);
  proxy.requests.length = 0;

  await answerIn();
  await expectAnswerShown();

  expect(proxy.requests.map(({ path }) => path)).toEqual([`/matchdays/${id}`]);
});

test('a burst of messages causes one refetch', async ({ group, device, proxy }) => {
  const { app, id, answerIn, expectAnswerShown } = await showMatchday(group, device);
  await answerIn();
  proxy.requests.length = 0;

  for (const type of ['rsvp.changed', 'rsvp.changed', 'matchday.changed', 'resync'])
    app.refetchOutdated({ type, groupId: group.id, matchdayId: id });
  await expectAnswerShown();

  expect(proxy.requests).toHaveLength(1);
});

test("a change during a query's first fetch is not missed", async ({ group, device, proxy }) => {
  const { id } = await group.createMatchday();
  const app = await device.signIn(group.admin);
  const release = createDeferred();
  proxy.setFaultOnce(/matchdays/, { type: 'delayResponse', release: release.promise });
  const firstFetch = app.observeMatchday(id);
  const messageTypes = [];
  onTestFinished(subscribeToSocketMessages(({ type }) => messageTypes.push(type)));
  app.subscribeToGroup(group.id);
  await expect.poll(() => messageTypes).toContain('resync');
  await group.admin.put(`/matchdays/${id}/rsvp`, { status: 'in' });
  await expect.poll(() => messageTypes).toContain('rsvp.changed');

  release.resolve();
  await firstFetch;

  await expect.poll(() => app.getMatchday(id).confirmed).toHaveLength(1);
});

test('a closed socket reconnects and resyncs', async ({ group, device, proxy }) => {
  const { app, answerIn, expectAnswerShown } = await showMatchday(group, device);
  await connectSocket(app, group.id);
  blockSockets(proxy);
  proxy.closeWebSockets();
  await answerIn();
  await expect.poll(() => proxy.findRequests(socketPath).length).toBeGreaterThan(1);

  proxy.clearFault();

  await expectAnswerShown();
});

test('a stalled socket is replaced after a missed heartbeat', async ({ group, device, proxy }) => {
  const { app, answerIn, expectAnswerShown } = await showMatchday(group, device);
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  await connectSocket(app, group.id);
  proxy.stallWebSockets();
  await answerIn();

  vi.advanceTimersByTime(40_000);

  await expectAnswerShown();
  expect(proxy.findRequests(socketPath)).toHaveLength(2);
});

test('without a socket the app polls every 30 seconds', async ({ group, device, proxy }) => {
  const { app, answerIn, expectAnswerShown } = await showMatchday(group, device);
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  blockSockets(proxy);
  app.subscribeToGroup(group.id);
  await answerIn();

  vi.advanceTimersByTime(30_000);

  await expectAnswerShown();
});

test('a socket with an expired token refreshes it and connects', async ({
  server,
  group,
  device,
  proxy,
}) => {
  const { app } = await showMatchday(group, device);
  server.clock.advance({ hours: 2 });
  proxy.requests.length = 0;

  await connectSocket(app, group.id);

  const paths = proxy.requests.map(({ path }) => path.split('?')[0]);
  expect(paths.slice(0, 3)).toEqual(['/ws', '/auth/refresh', '/ws']);
});

test('reconnecting the device resyncs', async ({ group, device }) => {
  const { app, answerIn, expectAnswerShown } = await showMatchday(group, device);
  await connectSocket(app, group.id);
  setOnline(false);
  await answerIn();

  setOnline(true);

  await expectAnswerShown();
});

test('returning to the foreground resyncs', async ({ server, group, device }) => {
  const { app, id } = await showMatchday(group, device);
  await connectSocket(app, group.id);
  focusManager.setFocused(false);
  // A direct update publishes no message, like one that a suspended app missed.
  await server.db
    .updateTable('matchdays')
    .set({ venue: 'Parque Norte' })
    .where('id', '=', id)
    .execute();

  focusManager.setFocused(true);

  await expect.poll(() => app.getMatchday(id).venue).toBe('Parque Norte');
});

test("removal from the group evicts the group's cached data", async ({ group, device }) => {
  const { app, id } = await showMatchday(group, device);
  await connectSocket(app, group.id);

  await group.admin.delete(`/groups/${group.id}/members/${group.members[0].membershipId}`);

  await expect.poll(() => app.getMatchday(id)).toBeUndefined();
});

test('a connected device counts as offline while the server is down', async ({
  server,
  group,
  device,
}) => {
  const { app } = await showMatchday(group, device);
  await connectSocket(app, group.id);

  await server.restart(() => expect.poll(isOnline).toBe(false));

  await expect.poll(isOnline).toBe(true);
});
