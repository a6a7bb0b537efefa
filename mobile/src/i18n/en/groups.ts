export const groups = {
  memberCount_one: '{{count}} member',
  memberCount_other: '{{count}} members',
  settings: 'Group settings',
} as const;
