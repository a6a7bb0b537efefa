import type { ResultSummary } from '@fullside/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bib, NameText, Text } from '../../components/ui';
import { formatDayTotals, formatStanding, formatStandingCell, standingColumns } from '../format';

const columnWidths = {
  wins: 'w-6',
  draws: 'w-6',
  losses: 'w-6',
  goalDifference: 'w-9',
  points: 'w-9',
};

/** The compact standings of a matchday with several games. */
export function TeamTable({ summary }: { summary: ResultSummary }) {
  const { t } = useTranslation();
  return (
    <View>
      <View className="flex-row items-end pb-1.5">
        <Text variant="caption" weight="bold" className="flex-1">
          {formatDayTotals(summary)}
        </Text>
        {standingColumns.map((column) => (
          <Text
            key={column}
            aria-hidden
            variant="caption"
            weight="bold"
            maxFontSizeMultiplier={1.2}
            className={`text-center ${columnWidths[column]}`}
          >
            {t(`results.table.heading.${column}`)}
          </Text>
        ))}
      </View>
      {summary.standings.map((standing) => {
        const color = standing.rank === 1 ? 'accent' : 'ink';
        return (
          <View
            key={standing.teamId}
            accessible
            role="group"
            aria-label={formatStanding(standing)}
            className="flex-row items-center border-t border-white/15 py-1.5"
          >
            <Text variant="small" weight="bold" color={color} className="w-4">
              {standing.rank}
            </Text>
            <Bib color={standing.team.color} size={22} />
            <NameText
              name={standing.team.name}
              variant="body"
              weight="bold"
              color={color}
              className="ml-1.5 flex-1"
            />
            {standingColumns.map((column) => (
              <Text
                key={column}
                variant="small"
                {...(column === 'points' && { variant: 'heading', color })}
                maxFontSizeMultiplier={1.2}
                className={`text-center ${columnWidths[column]}`}
              >
                {formatStandingCell(standing, column)}
              </Text>
            ))}
          </View>
        );
      })}
    </View>
  );
}
