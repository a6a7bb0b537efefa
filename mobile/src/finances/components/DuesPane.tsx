import { formatCalendarDate, formatMoney } from '@fullside/core';
import type { DuesGrid, Finances, Group } from '@fullside/core/wire';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import {
  Button,
  EmptyState,
  IconButton,
  pagePadding,
  QueryState,
  Text,
  useRefreshControl,
} from '../../components/ui';
import { useDuesGrid, useRefetchFinances } from '../hooks';
import { DuesTable } from './DuesTable';

type MonthPagerProps = {
  group: Group;
  grid: DuesGrid;
  onChange: (lastMonth: string | null) => void;
};

function MonthPager({ group, grid, onChange }: MonthPagerProps) {
  const { t } = useTranslation();
  const { months, previousLastMonth, nextLastMonth } = grid;
  const range = months
    .filter((_, index) => index === 0 || index === months.length - 1)
    .map((month) => formatCalendarDate(month, 'MMM yyyy'))
    .join(' – ');
  const amount = formatMoney(group.monthlyDues, group.currency);
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon="chevron-back"
        label={t('finances.dues.earlier')}
        disabled={!previousLastMonth}
        onPress={() => onChange(previousLastMonth)}
      />
      <View className="flex-1">
        <Text weight="bold" className="text-center">
          {range}
        </Text>
        {!nextLastMonth && (
          <Text variant="caption" color="muted" className="text-center">
            {Number(group.monthlyDues) > 0
              ? t('finances.dues.price', { amount })
              : t('finances.dues.noPrice')}
          </Text>
        )}
      </View>
      <IconButton
        icon="chevron-forward"
        label={t('finances.dues.later')}
        disabled={!nextLastMonth}
        onPress={() => onChange(nextLastMonth)}
      />
    </View>
  );
}

function EmptyDues({ group }: { group: Group }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = group.viewer;
  return (
    <EmptyState
      icon="calendar-outline"
      title={t('finances.dues.emptyTitle')}
      body={t(`finances.dues.emptyBody.${role}`)}
    >
      {role === 'admin' && (
        <Button
          variant="secondary"
          label={t('finances.dues.openSettings')}
          onPress={() => navigation.navigate('Settings', { groupId: group.id })}
        />
      )}
    </EmptyState>
  );
}

export function DuesPane({ group, finances }: { group: Group; finances: Finances }) {
  const [lastMonth, setLastMonth] = useState<string | null>(null);
  const gridQuery = useDuesGrid(group.id, lastMonth ?? finances.currentMonth);
  const refreshControl = useRefreshControl(useRefetchFinances(group.id));
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={pagePadding}
      refreshControl={refreshControl}
    >
      <QueryState query={gridQuery}>
        {(grid) => (
          <View className="grow gap-4">
            <MonthPager group={group} grid={grid} onChange={setLastMonth} />
            {grid.rows.length === 0 ? (
              <EmptyDues group={group} />
            ) : (
              <DuesTable group={group} finances={finances} grid={grid} />
            )}
          </View>
        )}
      </QueryState>
    </ScrollView>
  );
}
