import { Screen, Skeleton } from '../../components/ui';

export function NewMatchdayScreen(_props: { groupId: string }) {
  return (
    <Screen title="">
      <Skeleton />
    </Screen>
  );
}
