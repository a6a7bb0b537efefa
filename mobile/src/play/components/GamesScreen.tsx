import { Screen, Skeleton } from '../../components/ui';

export function GamesScreen(_props: { matchdayId: string }) {
  return (
    <Screen title="">
      <Skeleton />
    </Screen>
  );
}
