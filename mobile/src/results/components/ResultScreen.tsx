import { Screen, Skeleton } from '../../components/ui';

export function ResultScreen(_props: { matchdayId: string }) {
  return (
    <Screen title="">
      <Skeleton />
    </Screen>
  );
}
