import { Screen, Skeleton } from '../../components/ui';

export function NewTournamentScreen(_props: { groupId: string }) {
  return (
    <Screen title="">
      <Skeleton />
    </Screen>
  );
}
