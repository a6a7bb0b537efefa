import type { Group, GroupChanges, ListedGroup, Membership } from '@fullside/core/wire';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { api, queryKeys } from '../api';
import { createCacheSeeder } from '../sync';
import { updateGroup } from './api';

/** The user's groups. Each one and its next matchday are then cached under their own queryKeys. */
export const useGroups = () =>
  useQuery({
    queryKey: queryKeys.groups,
    async queryFn({ client }) {
      const seed = createCacheSeeder(client);
      const listed = await api.get<ListedGroup[]>('/groups');
      return listed.map(({ nextMatchday, ...group }) => {
        seed(queryKeys.group(group.id), group);
        if (nextMatchday) seed(queryKeys.matchday(nextMatchday.id), nextMatchday);
        return { ...group, nextMatchdayId: nextMatchday?.id ?? null };
      });
    },
  });

export const useGroup = (groupId: string) =>
  useQuery({
    queryKey: queryKeys.group(groupId),
    queryFn: () => api.get<Group>(`/groups/${groupId}`),
  });

/** The group's active members, sorted by name. Excludes guests. */
export const useMembers = (groupId: string) =>
  useQuery({
    queryKey: queryKeys.members(groupId),
    queryFn: () => api.get<Membership[]>(`/groups/${groupId}/members`),
  });

function refetchGroup(queryClient: QueryClient, groupId: string) {
  const staleKeys = [queryKeys.groups, queryKeys.groupRoot(groupId), queryKeys.allMatchdays];
  return Promise.all(staleKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

/** Returns a function that refetches every query that shows the group's settings or members. */
export function useRefetchGroup(groupId: string) {
  const queryClient = useQueryClient();
  return () => refetchGroup(queryClient, groupId);
}

/** Returns a function that caches a group from a response and refetches what depends on it. */
export function useCacheGroup() {
  const queryClient = useQueryClient();
  return (group: Group) => {
    queryClient.setQueryData(queryKeys.group(group.id), group);
    void refetchGroup(queryClient, group.id);
  };
}

export function useSaveGroup(groupId: string) {
  const cacheGroup = useCacheGroup();
  return (changes: GroupChanges) => updateGroup(groupId, changes).then(cacheGroup);
}

/** Returns a function that opens a group, or one of its matchdays, with Back leading to the list. */
export function useOpenGroup() {
  const navigation = useNavigation();
  return (groupId: string, matchdayId?: string) => {
    const routes = [
      { name: 'Groups' },
      { name: 'Group', params: { groupId } },
      ...(matchdayId ? [{ name: 'Matchday', params: { matchdayId } }] : []),
    ];
    navigation.dispatch(CommonActions.reset({ index: routes.length - 1, routes }));
  };
}
