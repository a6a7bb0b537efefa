import type { Matchday, Player } from '@fullside/core/wire';
import { useNavigation } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { useState } from 'react';
import { queryKeys } from '../api';
import { showErrorToast } from '../components/ui';
import { deleteCover, fetchHistory, uploadCover } from './api';

export const useHistory = (groupId: string) =>
  useInfiniteQuery({
    queryKey: queryKeys.history(groupId),
    queryFn: ({ pageParam }) => fetchHistory(groupId, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });

function cacheCoverChange(queryClient: QueryClient, matchday: Matchday) {
  queryClient.setQueryData(queryKeys.matchday(matchday.id), matchday);
  void queryClient.invalidateQueries({ queryKey: queryKeys.history(matchday.groupId) });
}

/** `progress` runs from 0 to 1 while `upload` is pending. */
export function useCoverUpload(matchdayId: string) {
  const queryClient = useQueryClient();
  const [progress, setProgress] = useState(0);
  const upload = useMutation({
    mutationFn: (uri: string) => uploadCover(matchdayId, uri, setProgress),
    onMutate: () => setProgress(0),
    onSuccess: (matchday) => cacheCoverChange(queryClient, matchday),
  });
  return { upload, progress };
}

export function useCoverRemoval(matchdayId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteCover(matchdayId),
    onSuccess: (matchday) => cacheCoverChange(queryClient, matchday),
    onError: showErrorToast,
  });
}

/** Returns a factory of press handlers that open a profile. A guest has none, and gets undefined. */
export function useProfileHandler(groupId: string) {
  const navigation = useNavigation();
  return ({ membershipId, isGuest }: Player) =>
    isGuest ? undefined : () => navigation.navigate('Player', { groupId, membershipId });
}
