import { Screen, Skeleton } from '../../components/ui';

export function AddPlayersScreen(_props: { groupId: string }) {
  return (
    <Screen title="">
      <Skeleton />
    </Screen>
  );
}
