import { Screen, Skeleton } from '../../components/ui';

export function FinancesTab(_props: { groupId: string }) {
  return (
    <Screen title="">
      <Skeleton />
    </Screen>
  );
}
