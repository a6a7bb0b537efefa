import { buildPodium, type ResultSummary } from '@fullside/core';
import type { Player } from '@fullside/core/wire';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { abbreviateLongName, formatNames } from '../../results';
import { truncateText } from '../truncate';
import { PosterRow } from './PosterRow';
import { PosterText, usePosterUnit } from './PosterText';

type PosterScorersProps = { summary: ResultSummary; compact?: boolean };

/** The podium as rows, or as columns when `compact`. */
export function PosterScorers({ summary, compact }: PosterScorersProps) {
  const { t } = useTranslation();
  const unit = usePosterUnit();
  const steps = buildPodium(summary.leaders.goals);
  const isNarrow = compact && steps.length > 1;

  function formatScorers(players: Player[]) {
    if (!isNarrow) return truncateText(formatNames(players, 4), 46);
    const names = formatNames(players, 3);
    return truncateText(players.length === 1 ? abbreviateLongName(names) : names, 34);
  }

  if (summary.games.length > 0 && summary.goalCount === 0) {
    return (
      <PosterText variant="body" color="gold" centered>
        {t('results.leaders.goallessTitle')}
      </PosterText>
    );
  }
  if (steps.length === 0) return null;
  if (compact) {
    return (
      <View className="flex-row" style={{ gap: 8 * unit }}>
        {steps.map(({ rank, count, players }) => (
          <View key={rank} className="flex-1">
            <PosterText variant="label" color="gold" centered>
              {t('count.goals', { count })}
            </PosterText>
            <PosterText variant="caption" centered numberOfLines={2}>
              {formatScorers(players)}
            </PosterText>
          </View>
        ))}
      </View>
    );
  }
  return (
    <View>
      <PosterText variant="label" color="muted" style={{ paddingBottom: 4 * unit }}>
        {t('results.leaders.goals')}
      </PosterText>
      {steps.map(({ rank, count, players }) => (
        <PosterRow key={rank} minHeight={26}>
          <PosterText variant="body" numberOfLines={2} style={{ flex: 1, marginRight: 8 * unit }}>
            {formatScorers(players)}
          </PosterText>
          <PosterText variant="body" color="gold">
            {t('count.goals', { count })}
          </PosterText>
        </PosterRow>
      ))}
    </View>
  );
}
