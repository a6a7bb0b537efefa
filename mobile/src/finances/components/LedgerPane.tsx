import { formatMonth } from '@fullside/core';
import type { Group, LedgerEntry } from '@fullside/core/wire';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import {
  EmptyState,
  ErrorCallout,
  pagePadding,
  QueryState,
  Rows,
  Section,
  ShowMore,
  useRefreshControl,
} from '../../components/ui';
import { useLedger, useRefetchFinances } from '../hooks';
import { EntryRow } from './EntryRow';

function groupByMonth(entries: LedgerEntry[]) {
  const months = new Set(entries.map(({ date }) => date.slice(0, 7)));
  return [...months].map((month) => ({
    month,
    entries: entries.filter(({ date }) => date.startsWith(month)),
  }));
}

export function EmptyLedger({ group }: { group: Group }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="wallet-outline"
      title={t('finances.ledger.emptyTitle')}
      body={t(`finances.ledger.emptyBody.${group.viewer.role}`)}
    />
  );
}

export function LedgerPane({ group }: { group: Group }) {
  const ledgerQuery = useLedger(group.id);
  const refreshControl = useRefreshControl(useRefetchFinances(group.id));
  return (
    <View className="flex-1">
      <QueryState query={ledgerQuery} inset>
        {(entries) => (
          <FlatList
            data={groupByMonth(entries)}
            keyExtractor={({ month }) => month}
            renderItem={({ item }) => (
              <Section title={formatMonth(item.month)}>
                <Rows>
                  {item.entries.map((entry) => (
                    <EntryRow key={entry.id} group={group} entry={entry} />
                  ))}
                </Rows>
              </Section>
            )}
            ListEmptyComponent={<EmptyLedger group={group} />}
            ListFooterComponent={
              <View className="gap-3">
                {ledgerQuery.isFetchNextPageError && <ErrorCallout error={ledgerQuery.error} />}
                <ShowMore query={ledgerQuery} />
              </View>
            }
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={pagePadding}
            refreshControl={refreshControl}
          />
        )}
      </QueryState>
    </View>
  );
}
