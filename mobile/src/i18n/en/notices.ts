export const notices = {
  title: 'Inbox',
  unreadCount: 'Inbox, {{count}} unread',
  new: 'New',
  today: 'Today, {{time}}',
  yesterday: 'Yesterday, {{time}}',
  emptyTitle: 'No news yet',
  emptyBody: "You'll hear here when a game is scheduled or moved, and when a spot opens for you.",
  channelName: 'Games and spots',
  permissionTitle: 'Notifications are off',
  permissionBody: 'News shows as a banner in the app instead.',
  turnOn: 'Turn on notifications',
} as const;
