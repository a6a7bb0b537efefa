import { findPlayer } from '@fullside/core';
import type { Matchday } from '@fullside/core/wire';
import { View } from 'react-native';
import { Text } from '../../components/ui';
import { Avatar } from '../../photos';

const maxAvatarCount = 6;

/** The first confirmed players' avatars, and a count of the rest. */
export function AvatarStack({ matchday }: { matchday: Matchday }) {
  const players = matchday.confirmed
    .slice(0, maxAvatarCount)
    .flatMap(({ membershipId }) => findPlayer(matchday, membershipId) ?? []);
  const overflowCount = matchday.confirmed.length - players.length;
  if (players.length === 0) return null;

  return (
    <View aria-hidden className="flex-row items-center">
      {players.map((player) => (
        <View key={player.membershipId} className="-mr-1.5 rounded-full border-2 border-card">
          <Avatar person={player} />
        </View>
      ))}
      {overflowCount > 0 && (
        <Text variant="small" weight="bold" color="muted" className="ml-3">
          +{overflowCount}
        </Text>
      )}
    </View>
  );
}
