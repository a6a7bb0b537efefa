import { formatMoney } from '@fullside/core';
import type { Group } from '@fullside/core/wire';
import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { queryKeys } from '../api';
import { showErrorToast, showToast } from '../components/ui';
import { confirmPayment, fetchDuesGrid, fetchFinances, fetchLedger } from './api';

export const useFinances = (groupId: string) =>
  useQuery({ queryKey: queryKeys.finances(groupId), queryFn: () => fetchFinances(groupId) });

export const useDuesGrid = (groupId: string, lastMonth: string) =>
  useQuery({
    queryKey: [...queryKeys.finances(groupId), 'dues', lastMonth],
    queryFn: () => fetchDuesGrid(groupId, lastMonth),
  });

export const useLedger = (groupId: string) =>
  useInfiniteQuery({
    queryKey: [...queryKeys.finances(groupId), 'ledger'],
    queryFn: ({ pageParam }) => fetchLedger(groupId, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });

/** Returns a function that refetches the finances, and the group for its balance. */
export function useRefetchFinances(groupId: string) {
  const queryClient = useQueryClient();
  return () =>
    Promise.all([
      queryClient.invalidateQueries({ queryKey: queryKeys.finances(groupId) }),
      queryClient.invalidateQueries({ queryKey: queryKeys.group(groupId) }),
    ]);
}

/** Returns the function to call after a save: it closes the sheet, refetches and shows a toast. */
export function useFinishSave(groupId: string, onClose?: () => void) {
  const refetchFinances = useRefetchFinances(groupId);
  return async (...toast: Parameters<typeof showToast>) => {
    onClose?.();
    await refetchFinances();
    showToast(...toast);
  };
}

export function useConfirmPayment({ id, currency }: Group, onClose?: () => void) {
  const { t } = useTranslation();
  const finishSave = useFinishSave(id, onClose);
  return useMutation({
    mutationFn: confirmPayment,
    onSuccess: ({ amount }) =>
      finishSave(t('finances.payment.confirmed', { amount: formatMoney(amount, currency) })),
    onError: showErrorToast,
  });
}

/** A write whose result shows in the sheet that is open. */
export function useFinanceMutation<Input>(
  groupId: string,
  mutationFn: (input: Input) => Promise<unknown>,
) {
  const refetchFinances = useRefetchFinances(groupId);
  return useMutation({ mutationFn, onSuccess: refetchFinances, onError: showErrorToast });
}
