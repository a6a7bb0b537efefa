import { Screen, Skeleton } from '../../components/ui';

export function LiveScreen(_props: { matchdayId: string }) {
  return (
    <Screen title="">
      <Skeleton />
    </Screen>
  );
}
