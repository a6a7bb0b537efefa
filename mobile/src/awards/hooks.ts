import { getVotingState } from '@fullside/core';
import type { Matchday, VoteBody } from '@fullside/core/wire';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { queryKeys, useNow } from '../api';
import { castVote, fetchAwards } from './api';

const pollIntervalMs = 3000;

export function useAwards(matchday: Matchday) {
  const expectedState = getVotingState(matchday, useNow());
  return useQuery({
    queryKey: queryKeys.awards(matchday.id),
    queryFn: () => fetchAwards(matchday.id),
    // The socket reports the close only at the server's next sweep.
    refetchInterval: ({ state }) =>
      state.data && state.data.state !== expectedState && pollIntervalMs,
  });
}

export function useCastVote(matchdayId: string) {
  const queryClient = useQueryClient();
  const queryKey = queryKeys.awards(matchdayId);
  return useMutation({
    mutationFn: (vote: VoteBody) => castVote(matchdayId, vote),
    onSuccess: (awards) => queryClient.setQueryData(queryKey, awards),
    // A refusal can mean that the cached awards are stale, as after a vote on another device.
    onError: () => void queryClient.invalidateQueries({ queryKey }),
  });
}
