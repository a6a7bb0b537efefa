import { Screen, Skeleton } from '../../components/ui';

export function TournamentScreen(_props: { tournamentId: string }) {
  return (
    <Screen title="">
      <Skeleton />
    </Screen>
  );
}
