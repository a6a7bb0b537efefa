import { Screen, Skeleton } from '../../components/ui';

export function RankingsTab(_props: { groupId: string }) {
  return (
    <Screen title="">
      <Skeleton />
    </Screen>
  );
}
