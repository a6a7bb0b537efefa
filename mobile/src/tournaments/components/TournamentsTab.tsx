import { Screen, Skeleton } from '../../components/ui';

export function TournamentsTab(_props: { groupId: string }) {
  return (
    <Screen title="">
      <Skeleton />
    </Screen>
  );
}
