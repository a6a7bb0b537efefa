import { Screen, Skeleton } from '../../components/ui';

export function HistoryTab(_props: { groupId: string }) {
  return (
    <Screen title="">
      <Skeleton />
    </Screen>
  );
}
