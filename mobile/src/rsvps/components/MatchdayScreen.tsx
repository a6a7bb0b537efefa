import { Screen, Skeleton } from '../../components/ui';

export function MatchdayScreen(_props: { matchdayId: string; invite?: string }) {
  return (
    <Screen title="">
      <Skeleton />
    </Screen>
  );
}
