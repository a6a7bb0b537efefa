import type { GameSide, GameSummary } from '@fullside/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bib } from '../../components/ui';
import { formatAdvancingTeam, hasLongTeamName } from '../../results';
import { truncateText } from '../truncate';
import { PosterText, usePosterUnit } from './PosterText';

type SideProps = { game: GameSummary; side: GameSide };
type PosterScoreProps = { game: GameSummary; compact: boolean };

function PosterTeam({ game, side }: SideProps) {
  const unit = usePosterUnit();
  const { name, color } = game.teams[side];
  return (
    <View className="flex-1 items-center">
      <Bib color={color} size={32 * unit} />
      <PosterText variant="body" centered style={{ alignSelf: 'stretch' }}>
        {name}
      </PosterText>
    </View>
  );
}

function PosterGoals({ game, side, compact }: SideProps & { compact: boolean }) {
  return (
    <PosterText
      variant={compact ? 'compactScore' : 'score'}
      color={game.winnerSide === side ? 'gold' : 'white'}
    >
      {game.fixture[`${side}Score`]}
    </PosterText>
  );
}

/** One side with its name under its goals, where the name has half of the width. */
function StackedSide({ game, side }: SideProps) {
  const unit = usePosterUnit();
  const { name, color } = game.teams[side];
  return (
    <View className="flex-1 items-center">
      <PosterGoals game={game} side={side} compact />
      <View className="max-w-full flex-row items-center" style={{ gap: 4 * unit }}>
        <Bib color={color} size={18 * unit} />
        <PosterText variant="body" numberOfLines={2} style={{ flexShrink: 1 }}>
          {truncateText(name, 32)}
        </PosterText>
      </View>
    </View>
  );
}

function ScoreLine({ game, compact }: PosterScoreProps) {
  const unit = usePosterUnit();
  const dashSize = { width: 16 * unit, height: 5 * unit };
  if (hasLongTeamName(game)) {
    return (
      <View className="flex-row">
        <StackedSide game={game} side="home" />
        <View className="rounded-full bg-white" style={[dashSize, { marginTop: 33 * unit }]} />
        <StackedSide game={game} side="away" />
      </View>
    );
  }
  const hasTwoDigits = Math.max(game.fixture.homeScore, game.fixture.awayScore) > 9;
  return (
    <View className="flex-row items-center" style={{ gap: 8 * unit }}>
      <PosterTeam game={game} side="home" />
      <PosterGoals game={game} side="home" compact={compact || hasTwoDigits} />
      <View className="rounded-full bg-white" style={dashSize} />
      <PosterGoals game={game} side="away" compact={compact || hasTwoDigits} />
      <PosterTeam game={game} side="away" />
    </View>
  );
}

export function PosterScore({ game, compact }: PosterScoreProps) {
  const { t } = useTranslation();
  return (
    <View>
      <PosterText variant="label" centered>
        {formatAdvancingTeam(game) ?? t('results.fullTime')}
      </PosterText>
      <ScoreLine game={game} compact={compact} />
    </View>
  );
}
