import { usesSquads } from '@fullside/core';
import type { Tournament } from '@fullside/core/wire';
import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '../api';
import { fetchSchedule } from '../matchdays';
import { createCacheSeeder } from '../sync';
import { fetchTournament, fetchTournaments } from './api';

export const useTournaments = (groupId: string) =>
  useInfiniteQuery({
    queryKey: queryKeys.tournaments(groupId),
    async queryFn({ client, pageParam }) {
      const seed = createCacheSeeder(client);
      const page = await fetchTournaments(groupId, pageParam);
      for (const tournament of page.items) seed(queryKeys.tournament(tournament.id), tournament);
      return page;
    },
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });

export const useTournament = (tournamentId: string) =>
  useQuery({
    queryKey: queryKeys.tournament(tournamentId),
    queryFn: () => fetchTournament(tournamentId),
  });

/** The upcoming matchdays that a tournament can link. Never cached, as a form starts from them. */
export const useLinkableMatchdays = (groupId: string) =>
  useQuery({
    queryKey: [...queryKeys.upcoming(groupId), 'linkable'],
    queryFn: () => fetchSchedule(groupId, null),
    select: ({ items }) =>
      items.filter((matchday) => matchday.state === 'open' && !usesSquads(matchday)),
    gcTime: 0,
    meta: { persist: false },
  });

/** Returns a function that caches a saved tournament, and invalidates its group and matchdays. */
export function useCacheTournament() {
  const queryClient = useQueryClient();
  return (tournament: Tournament) => {
    queryClient.setQueryData(queryKeys.tournament(tournament.id), tournament);
    void queryClient.invalidateQueries({ queryKey: queryKeys.groupRoot(tournament.groupId) });
    void queryClient.invalidateQueries({ queryKey: queryKeys.allMatchdays });
  };
}

/** Returns a function that opens a linked matchday on the screen that suits its state. */
export function useOpenMatchday({ matchdays }: Tournament) {
  const navigation = useNavigation();
  return (matchdayId: string) => {
    const state = matchdays.find(({ id }) => id === matchdayId)?.state;
    if (state === 'live') navigation.navigate('Live', { matchdayId });
    else if (state === 'finished') navigation.navigate('Result', { matchdayId });
    else navigation.navigate('Matchday', { matchdayId });
  };
}
