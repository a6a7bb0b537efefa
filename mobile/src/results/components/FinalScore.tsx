import type { GameSide, GameSummary } from '@fullside/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bib, NameText, Text } from '../../components/ui';
import { formatAdvancingTeam, formatScoreLine, hasLongTeamName } from '../format';

type SideProps = { game: GameSummary; side: GameSide };

function TeamLabel({ game, side }: SideProps) {
  const { name, color } = game.teams[side];
  return (
    <View className="flex-1 items-center gap-0.5">
      <Bib color={color} size={34} />
      <NameText name={name} variant="small" weight="bold" className="self-stretch text-center" />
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

/** One side with its name under its goals, where the name has half of the width. */
function StackedSide({ game, side }: SideProps) {
  const { name, color } = game.teams[side];
  return (
    <View className="flex-1 items-center">
      <Goals game={game} side={side} />
      <View className="max-w-full flex-row items-center gap-1">
        <Bib color={color} size={20} />
        <NameText name={name} variant="small" weight="bold" className="shrink" />
      </View>
    </View>
  );
}

function ScoreLine({ game }: { game: GameSummary }) {
  if (hasLongTeamName(game)) {
    return (
      <View className="flex-row">
        <StackedSide game={game} side="home" />
        <View className="-mx-1 mt-8 h-1 w-4 rounded-full bg-white" />
        <StackedSide game={game} side="away" />
      </View>
    );
  }
  return (
    <View className="flex-row items-center gap-2">
      <TeamLabel game={game} side="home" />
      <Goals game={game} side="home" />
      <View className="mx-1 h-1 w-4 rounded-full bg-white" />
      <Goals game={game} side="away" />
      <TeamLabel game={game} side="away" />
    </View>
  );
}

export function FinalScore({ game }: { game: GameSummary }) {
  const { t } = useTranslation();
  return (
    <View>
      <Text variant="label" color="ink" className="text-center">
        {formatAdvancingTeam(game) ?? t('results.fullTime')}
      </Text>
      <View accessible role="group" aria-label={formatScoreLine(game)}>
        <ScoreLine game={game} />
      </View>
    </View>
  );
}
