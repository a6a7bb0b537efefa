import { assignRanks, pointValues } from '@fullside/core';
import type { Group, RankedPlayer } from '@fullside/core/wire';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row, Rows, Section, Table, Text } from '../../components/ui';
import { Avatar } from '../../photos';
import { formatRank, formatStats } from '../format';

// Points come first so that they are in view without scrolling on a narrow phone.
const columnKeys = ['points', 'games', 'wins', 'goals', 'assists', 'tackles', 'awards'] as const;
type ColumnKey = (typeof columnKeys)[number];

const pageSize = 30;

export function RankingsTable({ group, players }: { group: Group; players: RankedPlayer[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [sortKey, setSortKey] = useState<ColumnKey>('points');
  const [visibleRowCount, setVisibleRowCount] = useState(pageSize);

  const rows = assignRanks(players, (a, b) => b[sortKey] - a[sortKey]).map((player) => ({
    ...player,
    key: player.membershipId,
    name: player.displayName,
    highlighted: player.membershipId === group.viewer.membershipId,
  }));
  const ownRow = rows.find(({ highlighted }) => highlighted);
  const columns = columnKeys.map((key) => ({
    key,
    heading: t(`rankings.headings.${key}`),
    label: t(`rankings.stats.${key}`),
    value: (player: RankedPlayer) => player[key],
  }));

  const openPlayer = ({ membershipId }: RankedPlayer) =>
    navigation.navigate('Player', { groupId: group.id, membershipId });

  return (
    <>
      {ownRow && (
        <Rows>
          <Row
            leading={<Avatar person={ownRow} />}
            title={t('rankings.yourRank', { rank: formatRank(ownRow.rank), total: rows.length })}
            subtitle={formatStats(ownRow, [sortKey])}
            onPress={() => openPlayer(ownRow)}
          />
        </Rows>
      )}
      <Section title={t('rankings.sortedBy', { stat: t(`rankings.stats.${sortKey}`) })}>
        <Text variant="caption" color="muted" className="-mt-2">
          {t('rankings.tableHint')}
        </Text>
        <Table
          nameHeading={t('rankings.player')}
          rows={rows.slice(0, visibleRowCount)}
          columns={columns}
          keyColumn={sortKey}
          onSort={(key) => setSortKey(key as ColumnKey)}
          onPressRow={openPlayer}
        />
        {rows.length > visibleRowCount && (
          <Button
            variant="secondary"
            label={t('common.showMore')}
            onPress={() => setVisibleRowCount(visibleRowCount + pageSize)}
          />
        )}
        <Text variant="caption" color="muted">
          {columns.map(({ heading, label }) => `${heading}\u00a0${label}`).join(' · ')}
        </Text>
        <Text variant="caption" color="muted">
          {t('rankings.scoring', pointValues)}
        </Text>
      </Section>
    </>
  );
}
