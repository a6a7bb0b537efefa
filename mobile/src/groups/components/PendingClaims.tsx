import type { PendingGroup } from '@fullside/core/wire';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { queryKeys } from '../../api';
import { Button, Callout, showErrorToast } from '../../components/ui';
import { pendingGroupsQuery, withdrawClaim } from '../api';

function PendingClaim({ group: { name, claim } }: { group: PendingGroup }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const withdraw = useMutation({
    mutationFn: () => withdrawClaim(claim.id),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.pendingGroups }),
    onError: showErrorToast,
  });

  return (
    <Callout
      title={name}
      icon={claim.declined ? 'close-circle-outline' : 'hourglass-outline'}
      tint={claim.declined ? 'muted' : 'accent'}
      text={t(claim.declined ? 'groups.pending.declinedBody' : 'groups.pending.body', {
        player: claim.playerName,
      })}
    >
      <Button
        compact
        variant="quiet"
        label={t(claim.declined ? 'groups.pending.dismiss' : 'groups.pending.withdraw')}
        loading={withdraw.isPending}
        onPress={() => withdraw.mutate()}
      />
    </Callout>
  );
}

/** The signed-in user's claims that no admin has confirmed. */
export function PendingClaims() {
  const { data: pendingGroups } = useQuery(pendingGroupsQuery);
  return pendingGroups?.map((group) => <PendingClaim key={group.id} group={group} />);
}
