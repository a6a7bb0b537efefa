import type { QueryClient, QueryKey } from '@tanstack/react-query';

/**
 * Lets a list's response fill the queries of its items, so that they open at once and offline. Call
 * it before the request: an item that was updated since then is newer than the response, and stays.
 */
export function createCacheSeeder(queryClient: QueryClient) {
  const requestedAt = Date.now();
  return (queryKey: QueryKey, item: unknown) => {
    const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
    if (updatedAt < requestedAt)
      queryClient.setQueryData(queryKey, item, { updatedAt: requestedAt });
  };
}
