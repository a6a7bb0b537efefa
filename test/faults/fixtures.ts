// Runs the app's API client, cache, queue and socket code in Node, against the real server.
// native-modules comes first, because it mocks what the app's modules import.
import { storageRows } from './native-modules';
import { randomUUID } from 'node:crypto';
import { signUp } from '@fullside/dev/server';
import { onlineManager, QueryObserver } from '@tanstack/react-query';
import { test as base, expect, vi } from 'vitest';
import { api, reachability, setSession } from '../../mobile/src/api';
import { services } from '../../mobile/src/services';
import { openAccountData } from '../../mobile/src/sync/account-data';
import { getCachedMatchday, getMatchdayQuery } from '../../mobile/src/sync/cache/matchday-query';
import { enqueueAction } from '../../mobile/src/sync/queue/enqueue';
import { getOptimisticMatchday } from '../../mobile/src/sync/queue/optimistic';
import { subscribeToGroup } from '../../mobile/src/sync/realtime/subscription';
import { createTestGroup, startFixture, startMatchday, startTestServer } from '../support';
import { startFaultProxy } from './proxy';

export const setOnline = (isOnline: boolean) => onlineManager.setOnline(isOnline);

export const createAnswer = ({ membershipId }, status) => ({
  type: 'answer',
  body: { membershipId, status },
});

export const createGoal = (fixture, eventId = randomUUID()) => ({
  type: 'putEvent',
  fixtureId: fixture.id,
  eventId,
  body: { type: 'goal', teamId: fixture.homeTeamId },
});

export const getEventIds = ({ fixtures }) =>
  fixtures.flatMap(({ events }) => events.map(({ id }) => id));

export function createDeferred() {
  let resolve;
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

/** Returns a matchday whose first fixture is live. */
export async function createLiveMatchday(group) {
  const { id } = await group.createMatchday({}, group.players);
  const { fixtures } = await startMatchday(group.admin, id);
  return startFixture(group.admin, fixtures[0].id);
}

/** Returns the admin's app, showing a matchday whose `fixture` is live. */
export async function showLiveGame(group, device) {
  const { id, fixtures } = await createLiveMatchday(group);
  const app = await device.signIn(group.admin);
  await app.observeMatchday(id);
  return { app, id, fixture: fixtures[0] };
}

async function launchApp(userId: string) {
  const listeners = { onRefusal: vi.fn(), onStorageError: vi.fn() };
  const account = await openAccountData(userId, listeners);
  const { queryClient, queue } = account;
  const cleanups = [account.close, () => queryClient.unmount(), () => queryClient.clear()];
  queryClient.mount();

  /** Keeps a query active, as a mounted screen does, and resolves once it has data. */
  async function observeQuery(options) {
    const observer = new QueryObserver(queryClient, options);
    cleanups.unshift(observer.subscribe(() => {}));
    await expect.poll(() => observer.getCurrentResult().data).toBeDefined();
  }

  return {
    ...account,
    ...listeners,
    observeMatchday: (matchdayId) => observeQuery(getMatchdayQuery(matchdayId)),
    observePath: (queryKey, path) => observeQuery({ queryKey, queryFn: () => api.get(path) }),
    subscribeToGroup: (groupId) => void cleanups.unshift(subscribeToGroup(account, groupId)),
    enqueue: (matchdayId, action) => enqueueAction(account, matchdayId, action),
    /** The matchday as the screens show it. */
    getMatchday(matchdayId) {
      const cached = getCachedMatchday(queryClient, matchdayId);
      return cached && getOptimisticMatchday(cached, queue.getEntries());
    },
    getRefusalCodes: () => queue.getEntries().map(({ refusal }) => refusal?.code),
    waitUntilDrained: () =>
      expect.poll(() => queue.getEntries().length, { timeout: 100_000 }).toBe(0),
    /** Stops the app without a final save. */
    kill: () => cleanups.splice(0).forEach((cleanup) => cleanup()),
  };
}

export const test = base.extend({
  server: [
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.close();
    },
    { scope: 'file' },
  ],

  group: async ({ server }, provide) =>
    provide(await createTestGroup(server, { memberCount: 3, pro: true })),

  proxy: async ({ server }, provide) => {
    const proxy = await startFaultProxy(server.url);
    await provide(proxy);
    proxy.close();
  },

  /** A device with empty storage that reaches the server through `proxy`. */
  device: async ({ server, proxy }, provide) => {
    const apps = [];
    services.apiUrl = proxy.url;
    storageRows.clear();
    reachability.setState({ isReachable: true });
    setOnline(true);

    /** Starts the app on the device's storage and current session. */
    async function launch(user) {
      apps.push(await launchApp(user.session.user.id));
      return apps.at(-1);
    }

    /** Starts a new session for `user`, and launches the app. */
    async function signIn(user) {
      await server.db.deleteFrom('rateLimits').execute();
      setSession((await signUp(server.url, server.inbox, user.email, user.name)).session);
      return launch(user);
    }

    await provide({ launch, signIn });
    apps.forEach((app) => app.kill());
    setSession(null);
    vi.useRealTimers();
    vi.restoreAllMocks();
  },
});
