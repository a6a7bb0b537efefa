export const plan = {
  title: 'Plan',
  name: { free: 'Free plan', pro: 'Pro' },
  freeHint: 'Pro removes all three limits.',
  proUntil: 'No limits until {{date}}',
  limit: {
    matchdays: 'Matchdays this month',
    tournaments: 'Running tournaments',
    members: 'Members',
  },
  usage: '{{used}} of {{limit}}',
  usageWithReset: '{{used}} of {{limit}}, resets {{date}}',
  usageUnlimited: '{{used}}, no limit',
  upgrade: 'Upgrade to Pro',
  restore: 'Restore purchase',
  upgraded: '{{group}} is on Pro',
  nothingToRestore: 'You have no purchase to restore for this group.',
  askAdmin: 'An admin of the group can upgrade it to Pro.',
  askOperator:
    'Whoever runs your Fullside server ({{host}}) can switch on Pro. Send them a request for this group.',
  shareRequest: 'Share a request',
  request: 'Please switch on Fullside Pro for "{{group}}". Group id: {{groupId}}',
  prompt: {
    title: 'Upgrade to Pro',
    benefit: 'No limits on matchdays, tournaments or members.',
    groupFull: 'This group is full',
    alternative: {
      matchdays: 'You can schedule matchdays again on {{date}}.',
      tournaments: 'Finish or end the running tournament, then create the next.',
      members: 'Remove members who no longer play. Their results stay.',
    },
    dismiss: 'Not now',
  },
} as const;
