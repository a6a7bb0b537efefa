import type { GameSide, GameSummary } from '@fullside/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bib, Text } from '../../components/ui';
import { formatAdvancingTeam, formatScoreLine } from '../format';

type SideProps = { game: GameSummary; side: GameSide };

function TeamLabel({ game, side }: SideProps) {
  const { name, color } = game.teams[side];
  return (
    <View className="flex-1 items-center gap-0.5">
      <Bib color={color} size={34} />
      <Text
        variant={name.length > 10 ? 'caption' : 'small'}
        weight="bold"
        numberOfLines={3}
        className="self-stretch text-center"
      >
        {name}
      </Text>
    </View>
  );
}

function Goals({ game, side }: SideProps) {
  return (
    <Text
      variant="score"
      color={game.winnerSide === side ? 'accent' : 'ink'}
      allowFontScaling={false}
    >
      {game.fixture[`${side}Score`]}
    </Text>
  );
}

export function FinalScore({ game }: { game: GameSummary }) {
  const { t } = useTranslation();
  return (
    <View>
      <Text variant="label" color="ink" className="text-center">
        {formatAdvancingTeam(game) ?? t('results.fullTime')}
      </Text>
      <View
        accessible
        role="group"
        aria-label={formatScoreLine(game)}
        className="flex-row items-center gap-2"
      >
        <TeamLabel game={game} side="home" />
        <Goals game={game} side="home" />
        <View className="mx-1 h-1 w-4 rounded-full bg-white" />
        <Goals game={game} side="away" />
        <TeamLabel game={game} side="away" />
      </View>
    </View>
  );
}
