import { countFreeSpots, priorityUntil } from '@fullside/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, LiveDot } from '../../components/ui';
import type { MatchdayProps } from './matchday-props';

const stateTints = {
  draft: 'muted',
  open: 'good',
  full: 'accent',
  priority: 'accent',
  locked: 'accent',
  live: 'bad',
  finished: 'muted',
  cancelled: 'bad',
} as const;

function getDisplayState({ matchday, now }: MatchdayProps) {
  if (matchday.state !== 'open') return matchday.state;
  if (countFreeSpots(matchday) === 0) return 'full';
  return priorityUntil(matchday, now) ? 'priority' : 'open';
}

export function StateBadge(props: MatchdayProps) {
  const { t } = useTranslation();
  const state = getDisplayState(props);
  return (
    <View className="flex-row items-center gap-2">
      {state === 'live' && <LiveDot />}
      <Badge label={t(`rsvps.state.${state}`)} tint={stateTints[state]} />
    </View>
  );
}
