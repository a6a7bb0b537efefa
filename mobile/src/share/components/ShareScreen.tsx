import { Screen, Skeleton } from '../../components/ui';

export function ShareScreen(_props: { matchdayId: string }) {
  return (
    <Screen title="">
      <Skeleton />
    </Screen>
  );
}
