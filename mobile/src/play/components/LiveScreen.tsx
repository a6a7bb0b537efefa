import { findLiveFixture } from '@fullside/core';
import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { QueryState } from '../../components/ui';
import { useMatchday } from '../../sync';
import { BetweenGames } from './BetweenGames';
import { InactiveState } from './InactiveState';
import { LiveFrame } from './LiveFrame';
import { LiveGame } from './LiveGame';

function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export function LiveScreen({ matchdayId }: { matchdayId: string }) {
  const query = useMatchday(matchdayId);
  const isFocused = useIsFocused();
  const matchday = query.data;

  if (matchday?.state !== 'live') {
    return (
      <LiveFrame matchday={matchday}>
        <QueryState query={query}>{(loaded) => <InactiveState matchday={loaded} />}</QueryState>
      </LiveFrame>
    );
  }

  const fixture = findLiveFixture(matchday);
  if (!fixture) return <BetweenGames matchday={matchday} />;
  return (
    <>
      {isFocused && <KeepAwake />}
      <LiveGame key={fixture.id} matchday={matchday} fixture={fixture} />
    </>
  );
}
