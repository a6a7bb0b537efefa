import { Screen, Skeleton } from '../../components/ui';

export function NotSentScreen() {
  return (
    <Screen title="">
      <Skeleton />
    </Screen>
  );
}
