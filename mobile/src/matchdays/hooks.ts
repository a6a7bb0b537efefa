import type { Matchday, Page, Schedule } from '@fullside/core/wire';
import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { queryKeys } from '../api';
import { createCacheSeeder } from '../sync';
import { fetchMatchdayDefaults, fetchOverdueMatchdays, fetchSchedule } from './api';

export type CachedSchedule = Omit<Schedule, 'items'> & { matchdayIds: string[] };

const cursorPaging = {
  initialPageParam: null as string | null,
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
};

/** Caches each matchday of a page under its own key, and keeps only the ids in the page. */
async function fetchAndSeed<MatchdayPage extends Page<Matchday>>(
  queryClient: QueryClient,
  fetchPage: () => Promise<MatchdayPage>,
) {
  const seed = createCacheSeeder(queryClient);
  const { items, ...page } = await fetchPage();
  for (const matchday of items) seed(queryKeys.matchday(matchday.id), matchday);
  return { ...page, matchdayIds: items.map(({ id }) => id) };
}

export const useSchedule = (groupId: string) =>
  useInfiniteQuery({
    queryKey: queryKeys.upcoming(groupId),
    queryFn: ({ client, pageParam }): Promise<CachedSchedule> =>
      fetchAndSeed(client, () => fetchSchedule(groupId, pageParam)),
    ...cursorPaging,
    select: ({ pages }) =>
      pages.reduce((merged, page) => ({
        ...page,
        matchdayIds: [...merged.matchdayIds, ...page.matchdayIds],
      })),
  });

export const useOverdueMatchdayIds = (groupId: string) =>
  useInfiniteQuery({
    queryKey: [...queryKeys.upcoming(groupId), 'overdue'],
    queryFn: ({ client, pageParam }) =>
      fetchAndSeed(client, () => fetchOverdueMatchdays(groupId, pageParam)),
    ...cursorPaging,
    select: ({ pages }) => pages.flatMap(({ matchdayIds }) => matchdayIds),
  });

/** Never cached: a form reads its initial values once, and stale ones would repeat an old date. */
export const useMatchdayDefaults = (groupId: string) =>
  useQuery({
    queryKey: [...queryKeys.upcoming(groupId), 'defaults'],
    queryFn: () => fetchMatchdayDefaults(groupId),
    gcTime: 0,
    meta: { persist: false },
  });

/** Returns a function that caches a saved matchday and refetches the lists that it is part of. */
export function useCacheMatchday() {
  const queryClient = useQueryClient();
  return (matchday: Matchday) => {
    const { id, groupId } = matchday;
    queryClient.setQueryData(queryKeys.matchday(id), matchday);
    void queryClient.invalidateQueries({ queryKey: queryKeys.groups });
    void queryClient.invalidateQueries({ queryKey: queryKeys.groupRoot(groupId) });
  };
}
