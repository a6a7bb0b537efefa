import type { GameSide, GameSummary } from '@fullside/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bib } from '../../components/ui';
import { formatAdvancingTeam } from '../../results';
import { truncateText } from '../truncate';
import { PosterText, usePosterUnit } from './PosterText';

const isLongName = (name: string) => name.length > 10;

function PosterTeam({ game, side }: { game: GameSummary; side: GameSide }) {
  const unit = usePosterUnit();
  const { name, color } = game.teams[side];
  return (
    <View className="flex-1 items-center">
      <Bib color={color} size={32 * unit} />
      <PosterText
        variant={isLongName(name) ? 'caption' : 'body'}
        centered
        numberOfLines={3}
        style={{ alignSelf: 'stretch' }}
      >
        {truncateText(name, 34)}
      </PosterText>
    </View>
  );
}

export function PosterScore({ game, compact }: { game: GameSummary; compact: boolean }) {
  const { t } = useTranslation();
  const unit = usePosterUnit();
  const { homeScore, awayScore } = game.fixture;
  const hasTwoDigits = Math.max(homeScore, awayScore) > 9;
  const hasLongName = isLongName(game.teams.home.name) || isLongName(game.teams.away.name);
  const variant = compact || hasTwoDigits || hasLongName ? 'compactScore' : 'score';
  return (
    <View>
      <PosterText variant="label" centered>
        {formatAdvancingTeam(game) ?? t('results.fullTime')}
      </PosterText>
      <View className="flex-row items-center" style={{ gap: 8 * unit }}>
        <PosterTeam game={game} side="home" />
        <PosterText variant={variant} color={game.winnerSide === 'home' ? 'gold' : 'white'}>
          {homeScore}
        </PosterText>
        <View className="rounded-full bg-white" style={{ width: 16 * unit, height: 5 * unit }} />
        <PosterText variant={variant} color={game.winnerSide === 'away' ? 'gold' : 'white'}>
          {awayScore}
        </PosterText>
        <PosterTeam game={game} side="away" />
      </View>
    </View>
  );
}
