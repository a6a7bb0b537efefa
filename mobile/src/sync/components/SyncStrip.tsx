import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '../../components/ui';
import { useIsOnline } from '../connection';
import { useQueuedActions } from '../hooks';

/** Says on every page that the device is offline, and how much is waiting. */
export function SyncStrip() {
  const { t } = useTranslation();
  const count = useQueuedActions().filter((entry) => !entry.refusal).length;
  if (useIsOnline()) return null;
  return (
    <View role="status" className="flex-row items-center justify-center gap-2 bg-gold px-4 py-1.5">
      <Icon name="cloud-offline-outline" size={16} color="coal" />
      <Text variant="caption" weight="bold" color="coal">
        {count > 0 ? t('sync.offlineWaiting', { count }) : t('sync.offline')}
      </Text>
    </View>
  );
}
