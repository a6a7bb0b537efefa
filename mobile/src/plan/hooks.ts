import type { Plan } from '@fullside/core/wire';
import { useQuery } from '@tanstack/react-query';
import { api, queryKeys } from '../api';

export const usePlan = (groupId: string) =>
  useQuery({
    queryKey: queryKeys.plan(groupId),
    queryFn: () => api.get<Plan>(`/groups/${groupId}/plan`),
    // No socket message announces the monthly reset or the expiry of Pro.
    staleTime: 0,
  });
