import type { QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { getServerTime } from '../../api';
import { getCachedMatchday } from '../cache/matchday-query';
import { isOnline } from '../connectivity';
import { applyAction, isCorrection, type MatchdayAction } from './actions';
import { getOptimisticMatchday } from './optimistic';
import type { Queue } from './queue';

/** A new Lock supersedes a refused one, unless other entries depend on the refused teams. */
function removeSupersededLock(queue: Queue, matchdayId: string) {
  const [entry, ...laterEntries] = queue
    .getEntries()
    .filter((other) => other.matchdayId === matchdayId);
  if (entry?.refusal && entry.action.type === 'lock' && laterEntries.length === 0)
    void queue.remove([entry.id]);
}

/** Throws the `Refusal` of a rule that rejects `action` on the optimistic matchday. */
export function enqueueAction(
  { queue, queryClient }: { queue: Queue; queryClient: QueryClient },
  matchdayId: string,
  action: MatchdayAction,
) {
  const now = getServerTime();
  const cached = getCachedMatchday(queryClient, matchdayId);
  const matchday = cached && getOptimisticMatchday(cached, queue.getEntries());
  if (matchday) applyAction(matchday, action, now);

  if (action.type === 'lock') removeSupersededLock(queue, matchdayId);
  queue.add({
    id: randomUUID(),
    matchdayId,
    action,
    at: now.toISOString(),
    isCorrection: matchday !== undefined && isCorrection(matchday, action),
    isImmediate: isOnline() && queue.getPending(matchdayId).every((entry) => entry.isImmediate),
  });
}
