import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, type Query, type QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  removeOldestQuery,
} from '@tanstack/react-query-persist-client';
import { getErrorCode } from '../../api';
import { combineUnsubscribers } from '../emitter';
import { deserializeCache, serializeCache } from './serialization';

// Increment it when a release can't read the responses that an earlier release cached.
const cacheVersion = '1';
const saveDelayMs = 300;

/** The default omits a query whose last refetch failed, which is every query when offline. */
const shouldDehydrateQuery = ({ state, meta }: Query) =>
  state.data !== undefined && meta?.persist !== false && getErrorCode(state.error) !== 'not_found';

export function createCachePersistence(
  userId: string,
  queryClient: QueryClient,
  getQueuedMatchdayIds: () => string[],
) {
  // One persister per call: a shared one throttles, and then resolves before it has written.
  const createPersister = () =>
    createAsyncStoragePersister({
      storage: AsyncStorage,
      key: `fullside.cache.${userId}`,
      serialize: (client) => serializeCache(client, getQueuedMatchdayIds()),
      deserialize: deserializeCache,
      retry: removeOldestQuery,
    });
  const getOptions = () => ({ queryClient, persister: createPersister(), buster: cacheVersion });
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelScheduledSave() {
    clearTimeout(saveTimer);
    saveTimer = undefined;
  }

  /** Resolves once the current cache is stored. */
  function save() {
    cancelScheduledSave();
    return persistQueryClientSave({ ...getOptions(), dehydrateOptions: { shouldDehydrateQuery } });
  }

  /** Saves shortly after each change, and at once when the app leaves the foreground. */
  const startAutoSave = () =>
    combineUnsubscribers([
      queryClient.getQueryCache().subscribe(({ type, query }) => {
        const isSettled = type === 'updated' && query.state.fetchStatus === 'idle';
        if (isSettled || type === 'removed')
          saveTimer ??= setTimeout(() => void save(), saveDelayMs);
      }),
      focusManager.subscribe((isFocused) => {
        if (!isFocused && saveTimer) void save();
      }),
      cancelScheduledSave,
    ]);

  return {
    save,
    startAutoSave,
    /** An unreadable cache is deleted, and the app starts with an empty one. */
    restore: () =>
      persistQueryClientRestore({ ...getOptions(), maxAge: Infinity }).catch(() => undefined),
    clearStorage: async () => createPersister().removeClient(),
  };
}
