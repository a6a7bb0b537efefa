import { Screen, Skeleton } from '../../components/ui';

export function MatchdaysTab(_props: { groupId: string }) {
  return (
    <Screen title="">
      <Skeleton />
    </Screen>
  );
}
