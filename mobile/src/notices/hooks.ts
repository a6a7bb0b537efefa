import {
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { queryKeys } from '../api';
import { services } from '../services';
import { fetchInbox, markNoticesRead, registerDevice } from './api';
import { notifications } from './notifications';

export const useInbox = () =>
  useInfiniteQuery({
    queryKey: queryKeys.inbox,
    queryFn: ({ pageParam }) => fetchInbox(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => ({
      notices: pages.flatMap(({ items }) => items),
      unreadCount: pages[0]?.unread ?? 0,
    }),
  });

export function useMarkRead() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: markNoticesRead,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.inbox }),
  }).mutate;
}

/** Registers the token of `services.push` once per launch. A query, so it retries on reconnect. */
export function usePushRegistration() {
  const { push } = services;
  useQuery({
    queryKey: queryKeys.pushRegistration,
    queryFn: push ? () => push.register().then(registerDevice) : skipToken,
    staleTime: Infinity,
    meta: { persist: false },
  });
}

/** Read again on return to the foreground, since it can change in the system settings. */
export function useNotificationPermission() {
  const { data: permission, refetch } = useQuery({
    queryKey: queryKeys.notificationPermission,
    queryFn: notifications?.getPermission ?? skipToken,
    staleTime: 0,
    networkMode: 'always',
    meta: { persist: false },
  });
  const { mutate: requestPermission } = useMutation({
    mutationFn: async () => notifications?.requestPermission(),
    onSettled: () => refetch(),
  });
  return { permission, requestPermission };
}
