import type { PodiumStep } from '@fullside/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Text, Touchable } from '../../components/ui';
import { SpreadPlayers, StackedPlayers } from './PodiumPlayers';

const blockHeights = ['min-h-[88px]', 'min-h-[68px]', 'min-h-[52px]'];
const ranksLeftToRight = [2, 1, 3];
const maxColumnCount = 4;
/** A podium of one step has room for two rows of three. */
const maxSingleStepCount = 6;

type StepProps = { step: PodiumStep; isSpread: boolean; isCrowded: boolean; onPress: () => void };

function Step({ step, isSpread, isCrowded, onPress }: StepProps) {
  const { t } = useTranslation();
  const { rank, count, players } = step;
  const isFirst = rank === 1;
  const goals = t('count.goals', { count });
  const rankKey = players.length > 1 ? 'results.leaders.sharedRank' : 'rankings.rank';
  return (
    <Touchable
      aria-label={`${rank}. ${players.map((player) => player.displayName).join(', ')}: ${goals}`}
      onPress={onPress}
      className="items-center"
      style={{ flex: isSpread ? (players.length + 1) / 2 : 1 }}
    >
      {isFirst && (
        <View className="mb-1">
          <Icon name="trophy" size={18} color="accent" />
        </View>
      )}
      {isSpread ? (
        <SpreadPlayers step={step} isCrowded={isCrowded} />
      ) : (
        <StackedPlayers step={step} />
      )}
      <View
        className={`mt-2 items-center justify-center self-stretch rounded-t-field ${blockHeights[rank - 1]} ${isFirst ? 'bg-gold' : 'bg-row'}`}
      >
        <Text
          variant={isFirst ? 'bar' : 'small'}
          weight="bold"
          color={isFirst ? 'coal' : 'ink'}
          maxFontSizeMultiplier={1.2}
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
          {t(rankKey, { count: rank, ordinal: true })}
        </Text>
      </View>
    </Touchable>
  );
}

type PodiumProps = { steps: PodiumStep[]; onPressStep: (step: PodiumStep) => void };

/** Tied players share one step. */
export function Podium({ steps, onPressStep }: PodiumProps) {
  const playerCount = steps.flatMap((step) => step.players).length;
  const hasRoomForAll = playerCount <= (steps.length === 1 ? maxSingleStepCount : maxColumnCount);
  return (
    <Card
      flush
      testID="podium"
      className={`flex-row items-end gap-1.5 pt-3 ${playerCount === 1 ? 'px-20' : 'px-4'}`}
    >
      {ranksLeftToRight
        .flatMap((rank) => steps.filter((step) => step.rank === rank))
        .map((step) => (
          <Step
            key={step.rank}
            step={step}
            isSpread={hasRoomForAll || step.players.length === 1}
            isCrowded={steps.length > 1 && playerCount === maxColumnCount}
            onPress={() => onPressStep(step)}
          />
        ))}
    </Card>
  );
}
