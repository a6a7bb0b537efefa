import type { PushMessage } from '../services';

/** With `blocked`, the system shows no prompt, and only its settings can grant the permission. */
type NotificationPermission = 'granted' | 'requestable' | 'blocked';

export type LocalNotifications = {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<void>;
  present: (message: PushMessage) => Promise<void>;
  /** Reports the `path` of each tapped notification, including one that launched the app. */
  subscribeToTaps: (onTap: (path: string) => void) => () => void;
  dismissAll: () => Promise<void>;
};
