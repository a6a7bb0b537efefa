import { Screen, Skeleton } from '../../components/ui';

export function PlayerScreen(_props: { groupId: string; membershipId: string }) {
  return (
    <Screen title="">
      <Skeleton />
    </Screen>
  );
}
