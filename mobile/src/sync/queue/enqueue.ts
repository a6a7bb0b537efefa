import type { QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { getServerTime } from '../../api';
import { getCachedMatchday } from '../cache/matchday-query';
import { isOnline } from '../connectivity';
import { applyAction, isCorrection, type MatchdayAction } from './actions';
import { getOptimisticMatchday } from './optimistic';
import type { Queue } from './queue';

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

  queue.add({
    id: randomUUID(),
    matchdayId,
    action,
    at: now.toISOString(),
    isCorrection: matchday !== undefined && isCorrection(matchday, action),
    isImmediate: isOnline() && queue.getPending(matchdayId).every((entry) => entry.isImmediate),
  });
}
