import { onlineManager, type QueryClient } from '@tanstack/react-query';
import { getErrorMessage, type ApiError } from '../../api';
import { getBackoffMs } from '../backoff';
import type { QueuedAction } from './entry';
import type { Queue } from './queue';
import { findRootRefusal } from './recovery';
import { sendEntry } from './send-entry';

type SenderOptions = {
  userId: string;
  queue: Queue;
  queryClient: QueryClient;
  saveCache: () => Promise<void>;
  /** Called for `spots_full`, and for a refusal that no earlier one caused. */
  onRefusal: (error: ApiError, entry: QueuedAction) => void;
  /** Called when the matchday of `lastEntry` has no pending entry left. */
  onDrained: (lastEntry: QueuedAction) => void;
};

/** Sends each matchday's entries in order, one at a time, independently of other matchdays. */
export function startSender(options: SenderOptions) {
  const { userId, queue, queryClient, saveCache, onRefusal, onDrained } = options;
  const sendingMatchdayIds = new Set<string>();
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  let isStopped = false;

  async function markRefused(entry: QueuedAction, error: ApiError) {
    const rootRefusal = findRootRefusal(queue.getEntries(), entry, error.code);
    const refusal = rootRefusal ?? { code: error.code, message: getErrorMessage(error) };
    await queue.update([entry.id], (stored) => ({ ...stored, refusal }));
    if (!rootRefusal) onRefusal(error, entry);
  }

  async function processEntry(entry: QueuedAction) {
    await queue.update([entry.id], (stored) => ({
      ...stored,
      attemptCount: stored.attemptCount + 1,
    }));
    const result = await sendEntry(queryClient, userId, entry);
    if (isStopped) return;

    if (result.status === 'refused') {
      await markRefused(entry, result.error);
    } else {
      // If the app is killed after the removal, the stored cache must already show the action.
      await saveCache();
      await queue.remove([entry.id]);
    }
    if (result.status === 'waitlisted') onRefusal(result.error, entry);
    if (queue.getPending(entry.matchdayId).length === 0) onDrained(entry);
  }

  function scheduleRetry({ matchdayId, attemptCount }: QueuedAction) {
    if (isStopped) return;
    const retry = () => {
      retryTimers.delete(matchdayId);
      sendPending();
    };
    retryTimers.set(matchdayId, setTimeout(retry, getBackoffMs(attemptCount + 1)));
    queue.markDelayed(matchdayId);
  }

  async function startEntry(entry: QueuedAction) {
    sendingMatchdayIds.add(entry.matchdayId);
    await processEntry(entry).catch(() => scheduleRetry(entry));
    sendingMatchdayIds.delete(entry.matchdayId);
    sendPending();
  }

  /** Starts the first pending entry of each matchday that is neither sending nor in back-off. */
  function sendPending() {
    if (isStopped || !onlineManager.isOnline()) return;
    for (const entry of queue.getEntries()) {
      const isBlocked =
        sendingMatchdayIds.has(entry.matchdayId) || retryTimers.has(entry.matchdayId);
      if (!entry.refusal && !isBlocked) void startEntry(entry);
    }
  }

  function cancelRetries() {
    retryTimers.forEach((timer) => clearTimeout(timer));
    retryTimers.clear();
  }

  const unsubscribe = queue.store.subscribe(sendPending);
  sendPending();

  return {
    /** Skips the remaining back-off of every matchday. */
    retryNow: () => {
      cancelRetries();
      sendPending();
    },
    stop: () => {
      isStopped = true;
      cancelRetries();
      unsubscribe();
    },
  };
}
