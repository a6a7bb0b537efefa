import { useQuery } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { setSession } from '../api';
import { showErrorToast, type QueryResult } from '../components/ui';
import { clearPhotoCache } from '../photos';
import type { AccountData } from './account-data';
import { getMatchdayQuery } from './cache/matchday-query';
import type { MatchdayAction } from './queue/actions';
import { enqueueAction } from './queue/enqueue';
import { getOptimisticMatchday, type OptimisticMatchday } from './queue/optimistic';

export const AccountDataContext = createContext<AccountData | null>(null);

export function useAccountData() {
  const account = useContext(AccountDataContext);
  if (!account) throw new Error('useAccountData must be called inside SyncProvider.');
  return account;
}

export const useQueueState = () => useStore(useAccountData().queue.store);

export const useQueuedActions = () => useQueueState().entries;

/** The one way to read a matchday: the server's data with this device's pending actions applied. */
export function useMatchday(matchdayId: string): QueryResult<OptimisticMatchday> {
  const { queue } = useAccountData();
  const { data: cached, error, isPaused, refetch } = useQuery(getMatchdayQuery(matchdayId));
  const data = useStore(
    queue.store,
    ({ entries }) => cached && getOptimisticMatchday(cached, entries),
  );
  return { data, error, isPaused, refetch };
}

/** Queues an action, which shows at once. If a rule refuses it, that is toasted and it returns false. */
export function useEnqueue(matchdayId: string) {
  const account = useAccountData();
  return (action: MatchdayAction) => {
    try {
      enqueueAction(account, matchdayId, action);
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  };
}

/** For a sign-out that the user chose: ends the session and deletes the account's local data. */
export function useClearAccount() {
  const account = useAccountData();
  return async () => {
    await Promise.all([account.clear(), setSession(null), clearPhotoCache()]);
  };
}
