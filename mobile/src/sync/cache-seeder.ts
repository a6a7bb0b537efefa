import type { QueryClient, QueryKey } from '@tanstack/react-query';

/**
 * Lets a list's reply fill the queries of its items, so that they open at once and offline. Call it
 * before the request: an item that was updated since then is newer than the reply, and stays.
 */
export function createCacheSeeder(queryClient: QueryClient) {
  const askedAt = Date.now();
  return (queryKey: QueryKey, item: unknown) => {
    const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
    if (updatedAt < askedAt) queryClient.setQueryData(queryKey, item);
  };
}
