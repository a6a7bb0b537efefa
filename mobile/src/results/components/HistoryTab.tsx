import type { Group, HistoryEntry } from '@fullside/core/wire';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { queryKeys } from '../../api';
import {
  Button,
  EmptyState,
  ErrorCallout,
  pagePadding,
  QueryState,
  Section,
  ShowMore,
  useRefreshControl,
} from '../../components/ui';
import { GroupTab } from '../../groups';
import { formatFullDate } from '../../lib';
import { useHistory } from '../hooks';
import { HistoryCard } from './HistoryCard';

function groupByDate(entries: HistoryEntry[], timeZone: string) {
  const days: { date: string; entries: HistoryEntry[] }[] = [];
  for (const entry of entries) {
    const date = formatFullDate(entry.startsAt, timeZone);
    const lastDay = days.at(-1);
    if (lastDay?.date === date) lastDay.entries.push(entry);
    else days.push({ date, entries: [entry] });
  }
  return days;
}

function EmptyHistory({ group: { id: groupId, viewer } }: { group: Group }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="time-outline"
      title={t('results.history.emptyTitle')}
      body={t('results.history.emptyBody')}
    >
      {viewer.role === 'admin' ? (
        <Button
          label={t('results.history.schedule')}
          onPress={() => navigation.navigate('NewMatchday', { groupId })}
        />
      ) : (
        <Button
          label={t('results.history.seeMatchdays')}
          onPress={() => navigation.navigate('Group', { groupId, screen: 'Matchdays' })}
        />
      )}
    </EmptyState>
  );
}

function HistoryList({ group }: { group: Group }) {
  const queryClient = useQueryClient();
  const history = useHistory(group.id);
  const refreshControl = useRefreshControl(() =>
    queryClient.invalidateQueries({ queryKey: queryKeys.history(group.id) }),
  );

  return (
    <QueryState query={history} inset>
      {({ pages }) => (
        <FlatList
          data={groupByDate(
            pages.flatMap((page) => page.items),
            group.timeZone,
          )}
          keyExtractor={(day) => day.date}
          renderItem={({ item: day }) => (
            <Section title={day.date}>
              {day.entries.map((entry) => (
                <HistoryCard key={entry.id} entry={entry} timeZone={group.timeZone} />
              ))}
            </Section>
          )}
          contentContainerStyle={pagePadding}
          refreshControl={refreshControl}
          ListEmptyComponent={<EmptyHistory group={group} />}
          ListFooterComponentStyle={{ gap: 12 }}
          ListFooterComponent={
            <>
              {history.isFetchNextPageError && <ErrorCallout error={history.error} />}
              <ShowMore query={history} />
            </>
          }
        />
      )}
    </QueryState>
  );
}

export function HistoryTab({ groupId }: { groupId: string }) {
  return (
    <GroupTab groupId={groupId} layout="fixed">
      {(group) => <HistoryList group={group} />}
    </GroupTab>
  );
}
