import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { emitSocketMessage } from '../messages';
import { subscribeToGroup } from '../socket';
import { getStaleKeys } from '../stale-keys';

/** While it is mounted, what others change in the group is refetched. */
export function GroupListener({ groupId }: { groupId: string }) {
  const queryClient = useQueryClient();
  useEffect(
    () =>
      subscribeToGroup(groupId, (message) => {
        emitSocketMessage(message);
        for (const queryKey of getStaleKeys(message))
          void queryClient.invalidateQueries({ queryKey });
      }),
    [groupId, queryClient],
  );
  return null;
}
