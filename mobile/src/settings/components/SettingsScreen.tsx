import { Screen, Skeleton } from '../../components/ui';

export function SettingsScreen(_props: { groupId: string }) {
  return (
    <Screen title="">
      <Skeleton />
    </Screen>
  );
}
