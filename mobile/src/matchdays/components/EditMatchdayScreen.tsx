import { Screen, Skeleton } from '../../components/ui';

export function EditMatchdayScreen(_props: { matchdayId: string }) {
  return (
    <Screen title="">
      <Skeleton />
    </Screen>
  );
}
