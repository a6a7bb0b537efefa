import { formatInZone } from '@fullside/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, IconButton, Text, type IconName } from '../../components/ui';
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
    <View testID="queue-entry" className="min-h-14 flex-row items-center gap-3 py-2 pl-4 pr-2">
      <Icon name={iconsByActionType[entry.action.type]} color="accent" />
      <View className="flex-1">
        <Text variant="small" weight="semibold">
          {description}
        </Text>
        <Text variant="caption" color="muted">
          {reason ? `${time} · ${reason}` : time}
        </Text>
      </View>
      {onDiscard && (
        <IconButton
          icon="trash-outline"
          label={t('sync.discardOne', { description })}
          onPress={onDiscard}
        />
      )}
    </View>
  );
}
