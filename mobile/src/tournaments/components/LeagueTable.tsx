import type { TeamStanding } from '@fullside/core';
import type { Tournament } from '@fullside/core/wire';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Table, Text } from '../../components/ui';
import { formatGoalDifference } from '../../lib';
import { getOwnSquadId, getSquadName } from '../selectors';

// Points come first so that they are in view without scrolling on a narrow phone.
const columnKeys = [
  'points',
  'games',
  'wins',
  'draws',
  'losses',
  'goalDifference',
  'goalsFor',
] as const;

export function LeagueTable({ tournament }: { tournament: Tournament }) {
  const { t } = useTranslation();
  const ownSquadId = getOwnSquadId(tournament);
  const rows = tournament.standings.map((standing) => ({
    ...standing,
    key: standing.teamId,
    name: getSquadName(tournament, standing.teamId),
    highlighted: standing.teamId === ownSquadId,
  }));
  const columns = columnKeys.map((key) => ({
    key,
    heading: t(`tournaments.columns.${key}.heading`),
    label: t(`tournaments.columns.${key}.label`),
    value: (row: TeamStanding) =>
      key === 'goalDifference' ? formatGoalDifference(row[key]) : row[key],
  }));
  return (
    <View className="gap-3">
      <Table nameHeading={t('tournaments.team')} rows={rows} columns={columns} keyColumn="points" />
      <Text variant="caption" color="muted">
        {t('tournaments.tableOrder')}
      </Text>
    </View>
  );
}
