import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { createQueryClient } from '../api';
import { createQueue } from './queue';

/** What one account keeps on this device: its cache and its queue. */
export function openAccountData(userId: string) {
  return {
    queryClient: createQueryClient(),
    queue: createQueue(userId),
    persistOptions: {
      persister: createAsyncStoragePersister({
        storage: AsyncStorage,
        key: `fullside.cache.${userId}`,
      }),
      maxAge: Infinity,
      buster: '1',
      dehydrateOptions: {
        // The default drops a query whose last refetch failed, which is every query when offline.
        shouldDehydrateQuery: (query: Query) =>
          query.state.data !== undefined && query.meta?.persist !== false,
      },
    },
  };
}

export const AccountDataContext = createContext<ReturnType<typeof openAccountData> | null>(null);

export function useAccountData() {
  const data = useContext(AccountDataContext);
  if (!data) throw new Error('Nobody is signed in.');
  return data;
}
