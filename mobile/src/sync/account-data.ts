import type { Matchday, SocketMessageType } from '@fullside/core/wire';
import { createQueryClient, type ApiError } from '../api';
import { getCachedMatchday } from './cache/matchday-query';
import { createCachePersistence } from './cache/persistence';
import { createRefetcher } from './cache/refetcher';
import { startReachabilityMonitor, subscribeToResume } from './connectivity';
import { combineUnsubscribers } from './emitter';
import type { MatchdayAction } from './queue/actions';
import { createQueue } from './queue/queue';
import { startSender } from './queue/sender';

export type AccountListeners = {
  onRefusal: (error: ApiError, action: MatchdayAction, matchday: Matchday | undefined) => void;
  onStorageError: () => void;
};

/** The socket message that `action` causes. The socket may be down when the queue drains. */
function getMessageType({ type }: MatchdayAction): SocketMessageType {
  if (type === 'answer') return 'rsvp.changed';
  if (type === 'putEvent') return 'event.added';
  return type === 'deleteEvent' ? 'event.undone' : 'matchday.changed';
}

/** Restores an account's cache and queue from the device, and then starts sending the queue. */
export async function openAccountData(userId: string, listeners: AccountListeners) {
  const queryClient = createQueryClient();
  const refetchOutdated = createRefetcher(queryClient);
  const queue = createQueue(userId, listeners.onStorageError);
  const cache = createCachePersistence(userId, queryClient, () =>
    queue.getEntries().map(({ matchdayId }) => matchdayId),
  );
  await Promise.all([cache.restore(), queue.load()]);

  const sender = startSender({
    userId,
    queue,
    queryClient,
    saveCache: cache.save,
    onRefusal: (error, { action, matchdayId }) =>
      listeners.onRefusal(error, action, getCachedMatchday(queryClient, matchdayId)),
    onDrained({ action, matchdayId }) {
      const groupId = getCachedMatchday(queryClient, matchdayId)?.groupId;
      if (groupId) refetchOutdated({ type: getMessageType(action), groupId, matchdayId });
    },
  });

  const close = combineUnsubscribers([
    sender.stop,
    cache.startAutoSave(),
    startReachabilityMonitor(),
    subscribeToResume(() => void queue.load().then(sender.retryNow)),
  ]);

  /** Closes the account and deletes its cache and queue from the device. */
  async function clear() {
    close();
    await Promise.all([cache.clearStorage(), queue.clearStorage()]);
  }

  return { queryClient, queue, refetchOutdated, retryNow: sender.retryNow, close, clear };
}

export type AccountData = Awaited<ReturnType<typeof openAccountData>>;
