import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Callout, Rows } from '../../components/ui';
import { useAccountData } from '../hooks';
import type { MatchdayAction } from '../queue/actions';
import { isStuck, type QueuedAction } from '../queue/entry';
import { getRecovery, requeueEntries } from '../queue/recovery';
import { EntryRow } from './EntryRow';
import { useDiscard } from './useDiscard';

type EntryListProps = {
  /** Of one matchday, oldest first. */
  entries: QueuedAction[];
  timeZone: string;
  describeAction: (action: MatchdayAction) => string;
};

export function RefusedEntries({ entries, timeZone, describeAction }: EntryListProps) {
  const { t } = useTranslation();
  const { queue } = useAccountData();
  const discard = useDiscard();
  const refusal = entries[0]?.refusal;
  if (!refusal) return null;

  const recovery = getRecovery(entries);
  return (
    <>
      <Callout
        tint="bad"
        icon="alert-circle-outline"
        title={t('sync.notSent', { count: entries.length })}
        text={t(`sync.recovery.${recovery}.body`, { reason: refusal.message })}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          compact
          className="grow"
          label={t(`sync.recovery.${recovery}.label`)}
          onPress={() => void requeueEntries(queue, entries)}
        />
        <Button
          compact
          variant="secondary"
          className="grow"
          label={t('sync.discard')}
          onPress={() => discard(entries.map(({ id }) => id))}
        />
      </View>
      <Rows>
        {entries.map((entry) => (
          <EntryRow
            key={entry.id}
            entry={entry}
            timeZone={timeZone}
            description={describeAction(entry.action)}
            reason={entry.refusal?.message === refusal.message ? undefined : entry.refusal?.message}
            onDiscard={entries.length > 1 ? () => discard([entry.id]) : undefined}
          />
        ))}
      </Rows>
    </>
  );
}

export function PendingEntries({ entries, timeZone, describeAction }: EntryListProps) {
  const { t } = useTranslation();
  const { retryNow } = useAccountData();
  const discard = useDiscard();
  const [firstEntry] = entries;
  if (!firstEntry) return null;

  return (
    <>
      <Callout
        icon="cloud-upload-outline"
        title={t('sync.waiting', { count: entries.length })}
        text={
          isStuck(firstEntry)
            ? t('sync.stuckBody', { count: entries.length })
            : t('sync.waitingBody')
        }
      />
      {isStuck(firstEntry) && (
        <View className="flex-row flex-wrap gap-2">
          <Button compact className="grow" label={t('common.retry')} onPress={retryNow} />
          <Button
            compact
            variant="secondary"
            className="grow"
            label={entries.length > 1 ? t('sync.discardFirst') : t('sync.discard')}
            onPress={() => discard([firstEntry.id])}
          />
        </View>
      )}
      <Rows>
        {entries.map((entry) => (
          <EntryRow
            key={entry.id}
            entry={entry}
            timeZone={timeZone}
            description={describeAction(entry.action)}
          />
        ))}
      </Rows>
    </>
  );
}
