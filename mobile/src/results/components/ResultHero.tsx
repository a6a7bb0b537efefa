import { getOnlyGame, type ResultSummary } from '@fullside/core';
import type { Matchday } from '@fullside/core/wire';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/ui';
import { joinParts } from '../../lib';
import { useMeasuredPhoto } from '../../photos';
import { formatMatchdayDate } from '../format';
import { CoverBackdrop } from './CoverBackdrop';
import { CoverControls } from './CoverControls';
import { FinalScore } from './FinalScore';
import { Scrim } from './Scrim';
import { TeamTable } from './TeamTable';

function Outcome({ summary }: { summary: ResultSummary }) {
  const { t } = useTranslation();
  const game = getOnlyGame(summary);
  if (game) return <FinalScore game={game} />;
  if (summary.games.length > 0) return <TeamTable summary={summary} />;
  return (
    <Text variant="title" className="text-center">
      {t('results.noGames.title')}
    </Text>
  );
}

/** The cover photo with the score or the team table over it. */
export function ResultHero({ matchday, summary }: { matchday: Matchday; summary: ResultSummary }) {
  const cover = useMeasuredPhoto(matchday.coverPhotoUrl);
  const details = [matchday.tournament?.name, formatMatchdayDate(matchday), matchday.venue];
  return (
    <View testID="result-hero" className="overflow-hidden border-b border-line bg-night">
      <View className="absolute inset-x-0 top-0">
        {!cover.isLoading && <CoverBackdrop photo={cover.data} minAspectRatio={1.1} />}
      </View>
      <View style={{ aspectRatio: 1.62 }} />
      <View className="gap-3 px-4 pb-4">
        <Scrim opacities={[0, 0.7, 0.8, 0.9, 1]} style={{ top: -40 }} />
        <Outcome summary={summary} />
        <Text variant="caption" color="muted" numberOfLines={2} className="text-center">
          {joinParts(details)}
        </Text>
      </View>
      {matchday.viewer.role === 'admin' && (
        <View className="absolute inset-x-3 top-3">
          <CoverControls matchday={matchday} />
        </View>
      )}
    </View>
  );
}
