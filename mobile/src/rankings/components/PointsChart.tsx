import { formatInZone } from '@fullside/core';
import type { PlayerMatchday } from '@fullside/core/wire';
import { Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarChart } from '../../components/animated';
import { Button, Callout, Card, ErrorBoundary, SkeletonBlock, Text } from '../../components/ui';

const maxBarCount = 6;
const chartHeight = 128;

function ChartError({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Callout tint="muted" text={t('rankings.chartUnavailable')}>
      <Button compact variant="quiet" label={t('common.retry')} onPress={onRetry} />
    </Callout>
  );
}

type PointsChartProps = { matchdays: PlayerMatchday[]; timeZone: string };

/** Charts the most recent of `matchdays`, which arrive newest first, in chronological order. */
export function PointsChart({ matchdays, timeZone }: PointsChartProps) {
  const recentMatchdays = matchdays.slice(0, maxBarCount).reverse();
  return (
    <ErrorBoundary fallback={(retry) => <ChartError onRetry={retry} />}>
      <Card testID="points-chart">
        <View
          aria-hidden
          className="pointer-events-none border-b border-line"
          style={{ height: chartHeight }}
        >
          <Suspense fallback={<SkeletonBlock height={chartHeight} />}>
            <BarChart values={recentMatchdays.map(({ points }) => points)} />
          </Suspense>
        </View>
        <View className="flex-row">
          {recentMatchdays.map(({ id, points, startsAt }) => (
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
