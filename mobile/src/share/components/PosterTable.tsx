import type { ResultSummary } from '@fullside/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bib } from '../../components/ui';
import { formatDayTotals, formatStandingCell, standingColumns } from '../../results';
import { truncateText } from '../truncate';
import { PosterRow } from './PosterRow';
import { PosterText, usePosterUnit } from './PosterText';

export function PosterTable({ summary, compact }: { summary: ResultSummary; compact: boolean }) {
  const { t } = useTranslation();
  const unit = usePosterUnit();
  const cellStyle = { width: 28 * unit };
  return (
    <View>
      <View className="flex-row" style={{ paddingBottom: 4 * unit }}>
        <PosterText variant="caption" style={{ flex: 1 }}>
          {formatDayTotals(summary)}
        </PosterText>
        {standingColumns.map((column) => (
          <PosterText key={column} variant="caption" centered style={cellStyle}>
            {t(`results.table.heading.${column}`)}
          </PosterText>
        ))}
      </View>
      {summary.standings.map((standing) => {
        const color = standing.rank === 1 ? 'gold' : 'white';
        return (
          <PosterRow key={standing.teamId} minHeight={compact ? 26 : 32}>
            <PosterText variant="body" color={color} style={{ width: 14 * unit }}>
              {standing.rank}
            </PosterText>
            <Bib color={standing.team.color} size={19 * unit} />
            <PosterText
              variant="name"
              color={color}
              numberOfLines={1}
              style={{ flex: 1, marginLeft: 5 * unit }}
            >
              {truncateText(standing.team.name, 15)}
            </PosterText>
            {standingColumns.map((column) => (
              <PosterText
                key={column}
                variant="body"
                {...(column === 'points' && { variant: compact ? 'name' : 'title', color })}
                centered
                style={cellStyle}
              >
                {formatStandingCell(standing, column)}
              </PosterText>
            ))}
          </PosterRow>
        );
      })}
    </View>
  );
}
