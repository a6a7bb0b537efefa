import { settleSpots, toWallTime } from '@fullside/core';
import type { Matchday } from '@fullside/core/wire';
import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryKeys } from '../api';
import { showErrorToast, showToast } from '../components/ui';
import { i18n } from '../i18n';
import { shareFile } from '../lib';
import { useMatchday } from '../sync';
import { useRatings } from '../teams';
import { fetchCalendarFile, fetchSpotLog, remindUnanswered } from './api';

/**
 * `useMatchday` that refetches when a promotion falls due at `now`, ahead of the server's timer.
 * It also caches an admin's ratings, so that teams can be built offline.
 */
export function useSettledMatchday(matchdayId: string, now: Date) {
  const query = useMatchday(matchdayId);
  useRatings(matchdayId);

  const { data, refetch } = query;
  const isPromotionDue = data && settleSpots(data, now).confirmed.length > data.confirmed.length;
  useEffect(() => {
    if (isPromotionDue) void refetch();
  }, [isPromotionDue, refetch]);
  return query;
}

/** Returns a function that writes a response into the matchday's query. */
export function useCachePlayerChange() {
  const queryClient = useQueryClient();
  return (matchday: Matchday) => {
    queryClient.setQueryData(queryKeys.matchday(matchday.id), matchday);
    void queryClient.invalidateQueries({ queryKey: queryKeys.spotLog(matchday.id) });
    void queryClient.invalidateQueries({ queryKey: queryKeys.ratings(matchday.id) });
  };
}

/** For a `request` that bypasses the offline queue and returns the matchday. Errors are toasted. */
export function useMatchdayMutation<Input>(
  matchdayId: string,
  request: (matchdayId: string, input: Input) => Promise<Matchday>,
) {
  return useMutation({
    mutationKey: queryKeys.matchday(matchdayId),
    mutationFn: (input: Input) => request(matchdayId, input),
    onSuccess: useCachePlayerChange(),
    onError: showErrorToast,
  });
}

export const useRemindUnanswered = (matchdayId: string) =>
  useMutation({
    mutationFn: () => remindUnanswered(matchdayId),
    onSuccess: (reply) => showToast(i18n.t('rsvps.remind.sent', { count: reply.recipientCount })),
    onError: showErrorToast,
  });

export const useAddToCalendar = ({ id, startsAt, timeZone }: Matchday) =>
  useMutation({
    mutationFn: async () =>
      shareFile({
        name: `matchday-${toWallTime(startsAt, timeZone).date}.ics`,
        mimeType: 'text/calendar',
        text: await fetchCalendarFile(id),
      }),
    onError: showErrorToast,
  });

export const useSpotLog = (matchdayId: string) =>
  useInfiniteQuery({
    queryKey: queryKeys.spotLog(matchdayId),
    queryFn: ({ pageParam }) => fetchSpotLog(matchdayId, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
