import type { Tournament } from '@fullside/core/wire';
import { View } from 'react-native';
import { Rows, Section, NameText, Text } from '../../components/ui';
import { describePairing, groupPairingsByRound } from '../selectors';
import { PairingLink, type PairingProps } from './PairingLink';

function FixtureRow({ tournament, pairing }: PairingProps) {
  const { homeName, awayName, score, note } = describePairing(tournament, pairing);
  return (
    <PairingLink tournament={tournament} pairing={pairing} className="gap-1 px-4 py-3">
      <View className="flex-row items-center gap-3">
        <NameText name={homeName} variant="small" weight="semibold" className="flex-1 text-right" />
        <View className="min-w-14 items-center rounded-button bg-row px-2 py-1.5">
          <Text weight="bold" color={pairing.matchdayId ? 'accent' : 'muted'}>
            {score}
          </Text>
        </View>
        <NameText name={awayName} variant="small" weight="semibold" className="flex-1" />
      </View>
      {note ? (
        <Text
          variant="caption"
          color={pairing.status === 'done' ? 'muted' : 'bad'}
          className="text-center"
        >
          {note}
        </Text>
      ) : null}
    </PairingLink>
  );
}

/** The games that are live, or that block the bracket until an admin picks their winner. */
export function ActiveFixtures({ tournament }: { tournament: Tournament }) {
  const pairings = tournament.pairings.filter(
    ({ status }) => status === 'live' || status === 'undecided',
  );
  if (pairings.length === 0) return null;
  return (
    <Rows>
      {pairings.map((pairing) => (
        <FixtureRow key={pairing.id} tournament={tournament} pairing={pairing} />
      ))}
    </Rows>
  );
}

export function FixtureList({ tournament }: { tournament: Tournament }) {
  return groupPairingsByRound(tournament).map(({ round, name, pairings }) => (
    <Section key={round} title={name}>
      <Rows>
        {pairings
          .filter(({ status }) => status !== 'bye')
          .map((pairing) => (
            <FixtureRow key={pairing.id} tournament={tournament} pairing={pairing} />
          ))}
      </Rows>
    </Section>
  ));
}
