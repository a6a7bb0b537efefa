import type { PodiumStep } from '@fullside/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NameText, Text } from '../../components/ui';
import { Avatar } from '../../photos';
import { abbreviateLongName, abbreviateName } from '../format';

const maxStackedCount = 3;

const getRingClass = (rank: number) =>
  `rounded-full border-2 ${rank === 1 ? 'border-gold' : 'border-card'}`;

type SpreadPlayersProps = { step: PodiumStep; isCrowded: boolean };

/** A step's players side by side, each with their name under their avatar. */
export function SpreadPlayers({ step: { rank, players }, isCrowded }: SpreadPlayersProps) {
  const isShared = players.length > 1;
  return (
    <View className="flex-row flex-wrap gap-y-2 self-stretch">
      {players.map((player) => (
        <View
          key={player.membershipId}
          className={`flex-1 items-center gap-1 ${players.length > 4 ? 'min-w-[30%]' : 'min-w-0'}`}
        >
          <View className={getRingClass(rank)}>
            <Avatar person={player} size={isShared && isCrowded ? 'medium' : 'large'} />
          </View>
          <NameText
            name={
              isShared ? abbreviateName(player.displayName) : abbreviateLongName(player.displayName)
            }
            variant={isShared || isCrowded ? 'caption' : 'small'}
            weight="bold"
            className="self-stretch text-center"
          />
        </View>
      ))}
    </View>
  );
}

/** A step's players as overlapping avatars over a list of names, for a crowded podium. */
export function StackedPlayers({ step: { rank, players } }: { step: PodiumStep }) {
  const { t } = useTranslation();
  const visiblePlayers = players.slice(0, maxStackedCount);
  const hiddenCount = players.length - visiblePlayers.length;
  return (
    <>
      <View className="mb-1 flex-row">
        {visiblePlayers.map((player) => (
          <View key={player.membershipId} className={`-mx-0.5 ${getRingClass(rank)}`}>
            <Avatar person={player} size="small" />
          </View>
        ))}
      </View>
      {visiblePlayers.map((player) => (
        <Text
          key={player.membershipId}
          variant="caption"
          weight="bold"
          numberOfLines={1}
          className="self-stretch text-center"
        >
          {abbreviateName(player.displayName)}
        </Text>
      ))}
      {hiddenCount > 0 && (
        <Text variant="caption" color="muted">
          {t('results.leaders.more', { count: hiddenCount })}
        </Text>
      )}
    </>
  );
}
