import type { Group, ListedGroup, Membership } from '@fullside/core/wire';
import { useQuery } from '@tanstack/react-query';
import { api, queryKeys } from '../api';
import { createCacheSeeder } from '../sync';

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
