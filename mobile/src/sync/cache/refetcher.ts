import type { SocketMessage } from '@fullside/core/wire';
import type { Query, QueryClient } from '@tanstack/react-query';
import { queryKeys } from '../../api';
import { isRecord } from '../json';
import { getStaleKeys } from './stale-keys';

const coalesceMs = 100;

const sleep = (durationMs: number) => new Promise((resolve) => setTimeout(resolve, durationMs));

/** The keys of matchdays and tournaments don't name their group, but their data does. */
const getDataGroupId = ({ state }: Query) =>
  isRecord(state.data) ? state.data.groupId : undefined;

/** Returns a function that refetches the queries that a message outdates, coalescing bursts. */
export function createRefetcher(queryClient: QueryClient) {
  const scheduledQueries = new Set<Query>();

  async function scheduleRefetch(query: Query) {
    if (scheduledQueries.has(query)) return;
    scheduledQueries.add(query);
    const filters = { queryKey: query.queryKey, exact: true };
    await sleep(coalesceMs);
    // A fetch in flight may predate the change. Cancelling it would starve the screen in a burst.
    await queryClient.refetchQueries(
      { ...filters, fetchStatus: 'fetching' },
      { cancelRefetch: false },
    );
    scheduledQueries.delete(query);
    await queryClient.invalidateQueries(filters);
  }

  return function refetchOutdated(message: SocketMessage) {
    const queries = getStaleKeys(message).flatMap((queryKey) =>
      queryClient.getQueryCache().findAll({ queryKey }),
    );
    for (const query of queries) {
      const groupId = getDataGroupId(query) ?? message.groupId;
      if (groupId === message.groupId) void scheduleRefetch(query);
    }
  };
}

/** Drops the cached data of a group that the user no longer belongs to. */
export function evictGroup(queryClient: QueryClient, groupId: string) {
  void queryClient.invalidateQueries({ queryKey: queryKeys.groups });
  void queryClient.resetQueries({ queryKey: queryKeys.groupRoot(groupId) });
  // One by one, because the predicate no longer matches a query once its data is reset.
  const predicate = (query: Query) => getDataGroupId(query) === groupId;
  for (const { queryKey } of queryClient.getQueryCache().findAll({ predicate }))
    void queryClient.resetQueries({ queryKey });
}
