import type { PlayerRating } from '@fullside/core/wire';
import { useQuery } from '@tanstack/react-query';
import { api, queryKeys } from '../api';
import { useMatchday } from '../sync';

/** The ratings that Build needs, cached for offline use. Fetches only for an admin. */
export function useRatings(matchdayId: string) {
  const matchday = useMatchday(matchdayId).data;
  const isActive = matchday !== undefined && ['open', 'locked', 'live'].includes(matchday.state);
  return useQuery({
    queryKey: queryKeys.ratings(matchdayId),
    queryFn: () => api.get<PlayerRating[]>(`/matchdays/${matchdayId}/ratings`),
    enabled: isActive && matchday.viewer.role === 'admin',
    // Ratings also follow other matchdays' results, which invalidate no key of this one.
    staleTime: 0,
  });
}
