import type { MatchdayStat } from '@fullside/core';
import type { IconName } from './Icon';

export const statIcons: Record<MatchdayStat, IconName> = {
  goals: 'football-outline',
  assists: 'footsteps-outline',
  tackles: 'shield-outline',
};
