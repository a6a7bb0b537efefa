import type { Matchday } from '@fullside/core/wire';
import { onlineManager, type QueryClient } from '@tanstack/react-query';
import { api, ApiError, queryKeys } from '../api';
import { getActionRoute } from './actions';
import type { Queue, QueuedAction } from './queue';

const retryMs = 3000;

/** Sends the queue one action at a time. Returns the function that stops it. */
export function startSender(queue: Queue, queryClient: QueryClient) {
  let busy = false;

  async function send({ id, matchdayId, action }: QueuedAction) {
    const [method, path] = getActionRoute(matchdayId, action);
    try {
      const matchday = await api[method]<Matchday>(path, action.body, {
        headers: { 'Idempotency-Key': id },
      });
      queryClient.setQueryData(queryKeys.matchday(matchdayId), matchday);
      queue.setState(({ entries }) => ({ entries: entries.filter((entry) => entry.id !== id) }));
    } catch (error) {
      if (!(error instanceof ApiError) || error.isTransient || error.status === 401) return false;
      const refusal = { code: error.code, message: error.message };
      queue.setState(({ entries }) => ({
        entries: entries.map((entry) => (entry.id === id ? { ...entry, refusal } : entry)),
      }));
    }
    return true;
  }

  async function drain() {
    if (busy || !onlineManager.isOnline()) return;
    busy = true;
    const next = () => queue.getState().entries.find((entry) => !entry.refusal);
    for (let entry = next(); entry && (await send(entry)); entry = next());
    busy = false;
  }

  const wake = () => void drain();
  const timer = setInterval(wake, retryMs);
  const stops = [queue.subscribe(wake), onlineManager.subscribe(wake), () => clearInterval(timer)];
  return () => stops.forEach((stop) => stop());
}
