export const sync = {
  offline: 'Offline',
  offlineWaiting: 'Offline, {{count}} waiting to send',
  notSent: '{{count}} not sent',
} as const;
