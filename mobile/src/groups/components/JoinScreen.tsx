import { Screen, Skeleton } from '../../components/ui';

export function JoinScreen(_props: { code?: string; matchdayId?: string }) {
  return (
    <Screen title="">
      <Skeleton />
    </Screen>
  );
}
