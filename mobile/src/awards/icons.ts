import type { AwardCategory } from '@fullside/core';
import type { IconName } from '../components/ui';

export const awardIcons: Record<AwardCategory, IconName> = {
  mvp: 'star-outline',
  best_goal: 'football-outline',
  best_defender: 'shield-outline',
};
