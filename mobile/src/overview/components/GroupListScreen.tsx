import { Screen, Skeleton } from '../../components/ui';

export function GroupListScreen() {
  return (
    <Screen title="">
      <Skeleton />
    </Screen>
  );
}
