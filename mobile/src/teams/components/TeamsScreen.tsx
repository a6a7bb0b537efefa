import { Screen, Skeleton } from '../../components/ui';

export function TeamsScreen(_props: { matchdayId: string }) {
  return (
    <Screen title="">
      <Skeleton />
    </Screen>
  );
}
