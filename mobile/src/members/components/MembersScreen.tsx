import { Screen, Skeleton } from '../../components/ui';

export function MembersScreen(_props: { groupId: string }) {
  return (
    <Screen title="">
      <Skeleton />
    </Screen>
  );
}
