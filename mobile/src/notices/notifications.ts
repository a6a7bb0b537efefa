import type { LocalNotifications } from './notification-types';

/** expo-notifications has no web implementation, so a browser always shows the in-app banner. */
export const notifications = null as LocalNotifications | null;
