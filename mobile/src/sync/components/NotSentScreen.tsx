import { formatKickoff } from '@fullside/core';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Callout, EmptyState, Icon, Screen, Text, Touchable } from '../../components/ui';
import { getDeviceTimeZone } from '../../lib';
import { getMatchdayQuery } from '../cache/matchday-query';
import { useQueueState } from '../hooks';
import { createActionDescriber } from '../queue/describe';
import type { QueuedAction } from '../queue/entry';
import { PendingEntries, RefusedEntries } from './entry-lists';
import { useDiscard } from './useDiscard';

function MatchdayEntries({ matchdayId, entries }: { matchdayId: string; entries: QueuedAction[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Without the pending actions applied, so that it still holds the event of a pending undo.
  const { data: matchday } = useQuery(getMatchdayQuery(matchdayId));
  const listProps = {
    timeZone: matchday?.timeZone ?? getDeviceTimeZone(),
    describeAction: createActionDescriber(
      matchday,
      entries.map(({ action }) => action),
    ),
  };
  return (
    <View className="gap-3">
      <Touchable
        onPress={() => navigation.navigate('Matchday', { matchdayId })}
        className="flex-row items-center gap-3"
      >
        <View className="flex-1">
          <Text variant="bar">
            {matchday
              ? formatKickoff(matchday.startsAt, matchday.timeZone)
              : t('sync.unknownMatchday')}
          </Text>
          {matchday && (
            <Text variant="small" color="muted" numberOfLines={1}>
              {matchday.groupName}
            </Text>
          )}
        </View>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Touchable>
      <RefusedEntries {...listProps} entries={entries.filter(({ refusal }) => refusal)} />
      <PendingEntries {...listProps} entries={entries.filter(({ refusal }) => !refusal)} />
    </View>
  );
}

function UnreadableEntries({ entryIds }: { entryIds: string[] }) {
  const { t } = useTranslation();
  const discard = useDiscard();
  return (
    <Callout
      title={t('sync.unreadableTitle', { count: entryIds.length })}
      text={t('sync.unreadableBody')}
    >
      <Button compact variant="quiet" label={t('sync.discard')} onPress={() => discard(entryIds)} />
    </Callout>
  );
}

export function NotSentScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { entries, unreadableIds } = useQueueState();
  const matchdayIds = [...new Set(entries.map(({ matchdayId }) => matchdayId))];
  return (
    <Screen title={t('sync.notSentTitle')} tone="light">
      {matchdayIds.map((id) => (
        <MatchdayEntries
          key={id}
          matchdayId={id}
          entries={entries.filter(({ matchdayId }) => matchdayId === id)}
        />
      ))}
      {unreadableIds.length > 0 && <UnreadableEntries entryIds={unreadableIds} />}
      {entries.length + unreadableIds.length === 0 && (
        <EmptyState
          icon="cloud-done-outline"
          title={t('sync.emptyTitle')}
          body={t('sync.emptyBody')}
        >
          <Button
            variant="secondary"
            label={t('common.done')}
            onPress={() => navigation.goBack()}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
