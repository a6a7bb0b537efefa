import type { Page, PlayerMatchday, RankedPlayer } from '@fullside/core/wire';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { api, queryKeys } from '../api';

export const useRankings = (groupId: string) =>
  useQuery({
    queryKey: queryKeys.rankings(groupId),
    queryFn: () => api.get<RankedPlayer[]>(`/groups/${groupId}/rankings`),
  });

export const usePlayerHistory = (groupId: string, membershipId: string) =>
  useInfiniteQuery({
    queryKey: [...queryKeys.rankings(groupId), membershipId],
    queryFn: ({ pageParam }) =>
      api.get<Page<PlayerMatchday>>(`/groups/${groupId}/members/${membershipId}/history`, {
        params: { cursor: pageParam },
      }),
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
