import type { PodiumStep } from '@fullside/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Text, Touchable } from '../../components/ui';
import { Avatar } from '../../photos';
import { formatNames } from '../format';

const maxVisiblePlayers = 3;
const blockHeights = ['min-h-[92px]', 'min-h-[72px]', 'min-h-[56px]'];
/** Left to right. */
const displayedRanks = [2, 1, 3];

function Step({ step, onPress }: { step: PodiumStep; onPress: () => void }) {
  const { t } = useTranslation();
  const { rank, count, players } = step;
  const isFirst = rank === 1;
  const isShared = players.length > 1;
  const namedPlayers =
    players.length > maxVisiblePlayers ? players.slice(0, maxVisiblePlayers - 1) : players;
  const goals = t('results.count.goals', { count });
  return (
    <Touchable
      aria-label={`${rank}. ${formatNames(players, maxVisiblePlayers)}: ${goals}`}
      onPress={onPress}
      className="max-w-40 flex-1 items-center"
    >
      {isFirst && <Icon name="trophy" size={18} color="accent" />}
      <View className="my-1 flex-row">
        {players.slice(0, maxVisiblePlayers).map((player) => (
          <View
            key={player.membershipId}
            className={`-mx-1.5 rounded-full border-2 ${isFirst ? 'border-gold' : 'border-card'}`}
          >
            <Avatar person={player} size={isShared ? 'medium' : 'large'} />
          </View>
        ))}
      </View>
      {namedPlayers.map((player) => (
        <Text
          key={player.membershipId}
          variant={isShared ? 'caption' : 'small'}
          weight="bold"
          numberOfLines={isShared ? 1 : 2}
          className="self-stretch text-center"
        >
          {player.displayName}
        </Text>
      ))}
      {namedPlayers.length < players.length && (
        <Text variant="caption" color="muted">
          {t('results.leaders.more', { count: players.length - namedPlayers.length })}
        </Text>
      )}
      <View
        className={`mt-2 items-center justify-center self-stretch rounded-t-field ${blockHeights[rank - 1]} ${isFirst ? 'bg-gold' : 'bg-row'}`}
      >
        <Text
          variant={isFirst ? 'heading' : 'body'}
          weight="bold"
          color={isFirst ? 'coal' : 'ink'}
          maxFontSizeMultiplier={1.1}
          className="text-center"
        >
          {goals}
        </Text>
        <Text
          variant="caption"
          weight="semibold"
          color={isFirst ? 'coal' : 'muted'}
          className="text-center"
        >
          {t(isShared ? 'results.leaders.sharedRank' : 'results.leaders.rank', {
            count: rank,
            ordinal: true,
          })}
        </Text>
      </View>
    </Touchable>
  );
}

type PodiumProps = { steps: PodiumStep[]; onPressStep: (step: PodiumStep) => void };

/** Tied players share one step. */
export function Podium({ steps, onPressStep }: PodiumProps) {
  return (
    <Card flush testID="podium" className="flex-row items-end justify-center gap-1.5 px-3 pt-3">
      {displayedRanks
        .flatMap((rank) => steps.filter((step) => step.rank === rank))
        .map((step) => (
          <Step key={step.rank} step={step} onPress={() => onPressStep(step)} />
        ))}
    </Card>
  );
}
