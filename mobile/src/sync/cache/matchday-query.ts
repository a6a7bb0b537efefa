import type { Matchday } from '@fullside/core/wire';
import { queryOptions, type QueryClient } from '@tanstack/react-query';
import { api, queryKeys } from '../../api';

export const getMatchdayQuery = (matchdayId: string) =>
  queryOptions({
    queryKey: queryKeys.matchday(matchdayId),
    queryFn: () => api.get<Matchday>(`/matchdays/${matchdayId}`),
  });

export const getCachedMatchday = (queryClient: QueryClient, matchdayId: string) =>
  queryClient.getQueryData<Matchday>(queryKeys.matchday(matchdayId));
