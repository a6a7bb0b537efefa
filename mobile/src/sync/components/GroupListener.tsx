import { useEffect } from 'react';
import { useAccountData } from '../hooks';
import { subscribeToGroup } from '../realtime/subscription';

/** While it is mounted, what others change in the group is refetched. */
export function GroupListener({ groupId }: { groupId: string }) {
  const account = useAccountData();
  useEffect(() => subscribeToGroup(account, groupId), [account, groupId]);
  return null;
}
