import type { IconName, Tint } from '../components/ui';

type NoticeIcon = { name: IconName; tint?: Tint };

const icons: [kinds: string[], icon: NoticeIcon][] = [
  [
    ['promoted', 'promoted_to_pass_on', 'added_to_team'],
    { name: 'arrow-up-circle-outline', tint: 'good' },
  ],
  [['demoted', 'demoted_to_pass_on'], { name: 'hourglass-outline', tint: 'bad' }],
  [
    ['cant_come', 'left_locked_team', 'removed_from_game'],
    { name: 'person-remove-outline', tint: 'bad' },
  ],
  [['matchday_opened'], { name: 'football-outline' }],
  [['matchday_moved', 'matchday_edited'], { name: 'calendar-outline' }],
  [
    ['matchday_cancelled', 'matchday_cancelled_with_reason'],
    { name: 'close-circle-outline', tint: 'bad' },
  ],
  [['priority_reminder', 'kickoff_reminder', 'answer_reminder'], { name: 'alarm-outline' }],
  [['series_blocked', 'series_stopped'], { name: 'repeat-outline' }],
  [['voting_opened', 'awards_announced'], { name: 'trophy-outline' }],
  [['payment_submitted', 'payment_confirmed'], { name: 'wallet-outline' }],
  [['payment_rejected', 'payment_voided'], { name: 'wallet-outline', tint: 'bad' }],
  [['claim_requested', 'claim_confirmed', 'made_admin'], { name: 'people-outline' }],
];

export const getNoticeIcon = (kind: string): NoticeIcon =>
  icons.find(([kinds]) => kinds.includes(kind))?.[1] ?? { name: 'notifications-outline' };
