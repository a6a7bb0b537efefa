import { formatInZone } from '@fullside/core';
import type { PlayerMatchday } from '@fullside/core/wire';
import { Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarChart } from '../../components/animated';
import { Callout, Card, ErrorBoundary, Text } from '../../components/ui';

const maxBarCount = 6;

type PointsChartProps = { matchdays: PlayerMatchday[]; timeZone: string };

/** Charts the most recent of `matchdays`, which arrive newest first, in chronological order. */
export function PointsChart({ matchdays, timeZone }: PointsChartProps) {
  const { t } = useTranslation();
  const recent = matchdays.slice(0, maxBarCount).reverse();
  return (
    <ErrorBoundary fallback={() => <Callout tint="muted" text={t('rankings.chartUnavailable')} />}>
      <Card testID="points-chart">
        <View aria-hidden className="pointer-events-none h-32 border-b border-line">
          <Suspense>
            <BarChart values={recent.map(({ points }) => points)} />
          </Suspense>
        </View>
        <View className="flex-row">
          {recent.map(({ id, points, startsAt }) => (
            <View key={id} accessible className="flex-1 items-center">
              <Text variant="small" weight="bold" maxFontSizeMultiplier={1.2}>
                {points}
              </Text>
              <Text variant="tiny" color="muted" className="text-center">
                {formatInZone(startsAt, timeZone, 'd MMM')}
              </Text>
            </View>
          ))}
        </View>
      </Card>
    </ErrorBoundary>
  );
}
