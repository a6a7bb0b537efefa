import { Screen, Skeleton } from '../../components/ui';

export function AccountScreen() {
  return (
    <Screen title="">
      <Skeleton />
    </Screen>
  );
}
