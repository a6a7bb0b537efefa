import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '../i18n';
import type { LocalNotifications } from './notification-types';

const channelId = 'notices';

// Without a handler, the system discards a notification while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no heads-up banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

/** Android needs the channel for a notification, and from version 13 for the permission prompt. */
async function ensureChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(channelId, {
    name: i18n.t('notices.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const notifications: LocalNotifications = {
  async getPermission() {
    // `status` is unusable: from version 13, Android reports `denied` before the first prompt.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'requestable' : 'blocked';
  },

  async requestPermission() {
    await ensureChannel();
    await Notifications.requestPermissionsAsync();
  },

  async present({ noticeId, title, body, path }) {
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: noticeId,
      content: { title, body, data: { path } },
      trigger: Platform.OS === 'android' ? { channelId } : null,
    });
  },

  subscribeToTaps(onTap) {
    function handleResponse(response: Notifications.NotificationResponse | null) {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      // Otherwise the next subscriber would handle the same tap again.
      Notifications.clearLastNotificationResponse();
      onTap(path);
    }

    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
};
