import { Screen, Skeleton } from '../../components/ui';

export function NewGroupScreen() {
  return (
    <Screen title="">
      <Skeleton />
    </Screen>
  );
}
