import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { ApiError } from '../api';

export const limitNames = ['matchdays', 'tournaments', 'members'] as const;
export type LimitName = (typeof limitNames)[number];

export type ExceededLimit = { groupId: string; name: LimitName };

function toExceededLimit(error: unknown): ExceededLimit | undefined {
  if (!(error instanceof ApiError)) return undefined;
  const name = limitNames.find((limitName) => error.code === `plan_${limitName}`);
  return name && { groupId: String(error.params?.groupId), name };
}

/** The plan limit that a mutation most recently failed on (HTTP 402), until it is cleared. */
export function useExceededLimit() {
  const mutationCache = useQueryClient().getMutationCache();
  const [exceededLimit, setExceededLimit] = useState<ExceededLimit>();
  useEffect(
    () =>
      mutationCache.subscribe((event) => {
        if (event.type !== 'updated' || event.action.type !== 'error') return;
        const limit = toExceededLimit(event.action.error);
        if (limit) setExceededLimit(limit);
      }),
    [mutationCache],
  );
  return { exceededLimit, clearExceededLimit: () => setExceededLimit(undefined) };
}
