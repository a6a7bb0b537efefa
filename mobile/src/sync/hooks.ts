import { Refusal } from '@fullside/core';
import type { Matchday } from '@fullside/core/wire';
import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useStore } from 'zustand';
import { api, queryKeys, getServerTime, setSession } from '../api';
import { showErrorToast, type QueryResult } from '../components/ui';
import { clearPhotoCache } from '../photos';
import { useAccountData } from './account-data';
import { applyAction, type MatchdayAction } from './actions';
import type { QueuedAction } from './queue';

/** A matchday as it will be once `pending`, the actions still on this device, have been sent. */
export type OptimisticMatchday = Matchday & { pending: MatchdayAction[] };

export const useQueuedActions = () => useStore(useAccountData().queue, ({ entries }) => entries);

function applyPendingActions(stored: Matchday, entries: QueuedAction[]): OptimisticMatchday {
  const waiting = entries.filter((entry) => entry.matchdayId === stored.id && !entry.refusal);
  const shown = waiting.reduce((matchday, { action, at }) => {
    try {
      return applyAction(matchday, action, new Date(at));
    } catch (error) {
      // The server has the last word on an action that no longer fits.
      if (error instanceof Refusal) return matchday;
      throw error;
    }
  }, stored);
  return { ...shown, pending: waiting.map(({ action }) => action) };
}

/** The one way to read a matchday: the server's, with this device's pending actions drawn over it. */
export function useMatchday(matchdayId: string): QueryResult<OptimisticMatchday> {
  const entries = useQueuedActions();
  const { data, error, isPaused, refetch } = useQuery({
    queryKey: queryKeys.matchday(matchdayId),
    queryFn: () => api.get<Matchday>(`/matchdays/${matchdayId}`),
  });
  return { data: data && applyPendingActions(data, entries), error, isPaused, refetch };
}

/** Queues an action, which shows at once. If a rule refuses it, that is toasted and it returns false. */
export function useEnqueue(matchdayId: string) {
  const { queue, queryClient } = useAccountData();
  return (action: MatchdayAction) => {
    const stored = queryClient.getQueryData<Matchday>(queryKeys.matchday(matchdayId));
    const { entries } = queue.getState();
    const at = getServerTime();
    try {
      if (stored) applyAction(applyPendingActions(stored, entries), action, at);
    } catch (error) {
      showErrorToast(error);
      return false;
    }
    queue.setState({
      entries: [...entries, { id: randomUUID(), matchdayId, action, at: at.toISOString() }],
    });
    return true;
  };
}

/** For a sign-out that the user chose: ends the session here and wipes all that the account kept. */
export function useClearAccount() {
  const { queue, queryClient, persistOptions } = useAccountData();
  return async () => {
    setSession(null);
    queryClient.clear();
    queue.persist.clearStorage();
    await Promise.all([persistOptions.persister.removeClient(), clearPhotoCache()]);
  };
}
