import { defaultPriorityWindowHours } from '@fullside/core';
import type { Group, Membership, MembershipChanges } from '@fullside/core/wire';
import { useMutation, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { queryKeys } from '../api';
import { requestConfirmation, showErrorToast } from '../components/ui';
import { useGroup, useRefetchGroup, useSaveGroup } from '../groups';
import { fetchClaimRequests, fetchRemovedMembers, updateMember } from './api';

export const useRemovedMembers = (groupId: string) =>
  useQuery({
    queryKey: [...queryKeys.members(groupId), 'removed'],
    queryFn: () => fetchRemovedMembers(groupId),
  });

export function useClaimRequests(groupId: string) {
  const isAdmin = useGroup(groupId).data?.viewer.role === 'admin';
  const { data: claims = [] } = useQuery({
    queryKey: [...queryKeys.members(groupId), 'claims'],
    queryFn: () => fetchClaimRequests(groupId),
    enabled: isAdmin,
  });
  return isAdmin ? claims : [];
}

function useOfferPriority(groupId: string) {
  const { t } = useTranslation();
  const saveGroup = useSaveGroup(groupId);
  return async () => {
    const confirmed = await requestConfirmation({
      title: t('members.priorityOffer.title'),
      body: t('members.priorityOffer.body', { hours: defaultPriorityWindowHours }),
      confirmLabel: t('members.priorityOffer.confirm'),
      cancelLabel: t('members.priorityOffer.cancel'),
    });
    if (confirmed) await saveGroup({ priorityWindowHours: defaultPriorityWindowHours });
  };
}

type MemberUpdate = { member: Membership; changes: MembershipChanges };

/** Returns `savedMembers` with unsaved edits applied, so a refetch between quick taps reverts none. */
export function useEditableMembers(group: Group, savedMembers: Membership[]) {
  const queryClient = useQueryClient();
  const refetchGroup = useRefetchGroup(group.id);
  const offerPriority = useOfferPriority(group.id);
  const mutationKey = queryKeys.members(group.id);

  const { mutate } = useMutation({
    mutationKey,
    // Mutations in one scope run in order.
    scope: { id: group.id },
    mutationFn: ({ member, changes }: MemberUpdate) => updateMember(member, changes),
    onSuccess(saved) {
      queryClient.setQueryData<Membership[]>(queryKeys.members(group.id), (cached) =>
        cached?.map((member) => (member.id === saved.id ? saved : member)),
      );
      void refetchGroup();
    },
    onError: showErrorToast,
  });
  const pendingUpdates = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => state.variables as MemberUpdate,
  });

  const members = savedMembers.map((saved) =>
    pendingUpdates
      .filter(({ member }) => member.id === saved.id)
      .reduce((member, { changes }) => ({ ...member, ...changes }), saved),
  );

  function editMember(member: Membership, changes: MembershipChanges) {
    mutate({ member, changes });
    const isFirstRegular = changes.isRegular && !members.some(({ isRegular }) => isRegular);
    if (isFirstRegular && group.priorityWindowHours === 0) offerPriority().catch(showErrorToast);
  }

  return { members, editMember };
}
