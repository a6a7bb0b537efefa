import { QueryClient } from '@tanstack/react-query';
import { ApiError } from './errors';

/** Each account gets a client of its own, so that nothing of one can reach the next. */
export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        // People open the app once a week, so nothing is dropped for its age.
        gcTime: Infinity,
        // The socket says when something changed; this only covers what it doesn't name.
        staleTime: 60_000,
        retry: (failures, error) => failures < 2 && error instanceof ApiError && error.isTransient,
      },
      // What doesn't go through the queue fails at once when offline, and says so.
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
