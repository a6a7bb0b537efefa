import { formatInZone } from '@fullside/core';
import { useTranslation } from 'react-i18next';
import { IconButton, Row, type IconName } from '../../components/ui';
import type { MatchdayAction } from '../queue/actions';
import type { QueuedAction } from '../queue/entry';

const iconsByActionType: Record<MatchdayAction['type'], IconName> = {
  answer: 'person-outline',
  lock: 'lock-closed-outline',
  start: 'play-outline',
  addFixture: 'add-outline',
  startFixture: 'stopwatch-outline',
  finishFixture: 'flag-outline',
  putEvent: 'football-outline',
  deleteEvent: 'arrow-undo-outline',
  finish: 'trophy-outline',
};

type EntryRowProps = {
  entry: QueuedAction;
  description: string;
  timeZone: string;
  /** Shown when it differs from the reason above the list. */
  reason?: string;
  onDiscard?: () => void;
};

export function EntryRow({ entry, description, timeZone, reason, onDiscard }: EntryRowProps) {
  const { t } = useTranslation();
  const time = formatInZone(entry.at, timeZone, 'EEE HH:mm');
  return (
    <Row
      testID="queue-entry"
      icon={iconsByActionType[entry.action.type]}
      title={description}
      subtitle={reason ? `${time} · ${reason}` : time}
      trailing={
        onDiscard && (
          <IconButton
            icon="trash-outline"
            label={t('sync.discardOne', { description })}
            onPress={onDiscard}
          />
        )
      }
    />
  );
}
