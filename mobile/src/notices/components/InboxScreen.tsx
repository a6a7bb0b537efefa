import { Screen, Skeleton } from '../../components/ui';

export function InboxScreen() {
  return (
    <Screen title="">
      <Skeleton />
    </Screen>
  );
}
