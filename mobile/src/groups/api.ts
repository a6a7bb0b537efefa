import type {
  Group,
  GroupChanges,
  InvitePreview,
  JoinBody,
  JoinReply,
  NewGroup,
  PendingGroup,
} from '@fullside/core/wire';
import { queryOptions } from '@tanstack/react-query';
import { api, queryKeys } from '../api';

const claimPollIntervalMs = 10_000;

export const createGroup = (group: NewGroup) => api.post<Group>('/groups', group);

export const updateGroup = (groupId: string, changes: GroupChanges) =>
  api.patch<Group>(`/groups/${groupId}`, changes);

export const joinGroup = (body: JoinBody) => api.post<JoinReply>('/groups/join', body);

export const withdrawClaim = (claimId: string) => api.delete(`/me/claims/${claimId}`);

/** Never repeats a request by itself, because each wrong code counts toward a rate limit. */
export const createInviteQuery = (code: string) =>
  queryOptions({
    queryKey: queryKeys.invite(code),
    queryFn: () => api.get<InvitePreview>(`/invites/${encodeURIComponent(code)}`),
    networkMode: 'always',
    retry: false,
    refetchOnWindowFocus: false,
    gcTime: 0,
    meta: { persist: false },
  });

/** Polls, because a claimant is not a member yet and has no socket to the group. */
export const pendingGroupsQuery = queryOptions({
  queryKey: queryKeys.pendingGroups,
  async queryFn({ client, queryKey }) {
    const previousCount = client.getQueryData<PendingGroup[]>(queryKey)?.length ?? 0;
    const pendingGroups = await api.get<PendingGroup[]>('/me/claims');
    if (pendingGroups.length < previousCount) {
      await client.invalidateQueries({ queryKey: queryKeys.groups });
    }
    return pendingGroups;
  },
  staleTime: 0,
  refetchInterval: ({ state }) =>
    state.data?.some(({ claim }) => !claim.declined) ? claimPollIntervalMs : false,
});
