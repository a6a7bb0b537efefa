import type { Plan } from '@fullside/core/wire';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { queryKeys } from '../api';
import { showErrorToast, showToast } from '../components/ui';
import { fetchPlan } from './api';

export const usePlan = (groupId: string) =>
  useQuery({
    queryKey: queryKeys.plan(groupId),
    queryFn: () => fetchPlan(groupId),
    // No socket message announces the monthly reset or the expiry of Pro.
    staleTime: 0,
  });

/** Runs a purchase or a restore, and reports whether the group is on Pro afterwards. */
export function useUpgrade(groupId: string, upgrade: () => Promise<Plan>, onUpgraded?: () => void) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: upgrade,
    async onSuccess({ plan, groupName }) {
      if (plan === 'free') {
        showToast(t('plan.nothingToRestore'), { tint: 'accent', icon: 'receipt-outline' });
        return;
      }
      onUpgraded?.();
      await queryClient.invalidateQueries({ queryKey: queryKeys.groupRoot(groupId) });
      showToast(t('plan.upgraded', { group: groupName }));
    },
    onError: showErrorToast,
  });
}
