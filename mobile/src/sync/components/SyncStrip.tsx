import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../../components/ui';
import { joinParts } from '../../lib';
import { useIsOnline } from '../connectivity';
import { useQueueState } from '../hooks';
import { isStuck } from '../queue/entry';
import { subscribeToRefusalTaps } from '../toasts';

/** Shows on every page that the app is offline, and how many actions are waiting or refused. */
export function SyncStrip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const isOnline = useIsOnline();
  const { entries, unreadableIds } = useQueueState();
  const pendingCount = entries.filter(({ refusal }) => !refusal).length;
  const notSentCount = entries.length - pendingCount + unreadableIds.length;
  const hasStuckEntry = entries.some(isStuck);
  const offlineLabel =
    pendingCount > 0 ? t('sync.offlineWaiting', { count: pendingCount }) : t('sync.offline');

  useEffect(
    () =>
      subscribeToRefusalTaps(() => {
        if (navigation.isFocused()) navigation.navigate('NotSent');
      }),
    [navigation],
  );

  if ((notSentCount > 0 || hasStuckEntry) && route.name !== 'NotSent') {
    const labels = [
      !isOnline && offlineLabel,
      isOnline && hasStuckEntry && t('sync.waiting', { count: pendingCount }),
      notSentCount > 0 && t('sync.notSent', { count: notSentCount }),
    ];
    return (
      <View role="status" testID="sync-strip" className={notSentCount > 0 ? 'bg-bad' : 'bg-gold'}>
        <Touchable
          onPress={() => navigation.navigate('NotSent')}
          className="flex-row items-center gap-2 px-5 py-1.5"
        >
          <Icon
            name={isOnline ? 'alert-circle-outline' : 'cloud-offline-outline'}
            size={16}
            color="coal"
          />
          <Text variant="caption" weight="bold" color="coal" className="flex-1">
            {joinParts(labels)}
          </Text>
          <Text variant="caption" weight="bold" color="coal">
            {t('sync.review')}
          </Text>
          <Icon name="chevron-forward" size={16} color="coal" />
        </Touchable>
      </View>
    );
  }

  if (isOnline) return null;
  return (
    <View
      role="status"
      testID="sync-strip"
      className="flex-row items-center justify-center gap-2 bg-gold px-5 py-1.5"
    >
      <Icon name="cloud-offline-outline" size={16} color="coal" />
      <Text variant="caption" weight="bold" color="coal" className="shrink">
        {offlineLabel}
      </Text>
    </View>
  );
}
