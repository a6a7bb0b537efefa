import type { ClaimRequest } from '@fullside/core/wire';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Card,
  IconTile,
  Section,
  showErrorToast,
  showToast,
  Text,
} from '../../components/ui';
import { useRefetchGroup } from '../../groups';
import { decideClaim, type ClaimDecision } from '../api';
import { useClaimRequests } from '../hooks';

const decisions = ['decline', 'confirm'] as const;

function ClaimCard({ groupId, claim }: { groupId: string; claim: ClaimRequest }) {
  const { t } = useTranslation();
  const refetchGroup = useRefetchGroup(groupId);
  const decide = useMutation({
    mutationFn: (decision: ClaimDecision) => decideClaim(groupId, claim.id, decision),
    onSuccess(_reply, decision) {
      if (decision === 'confirm')
        showToast(t('members.claims.confirmed', { name: claim.claimantName }));
    },
    onError: showErrorToast,
    onSettled: refetchGroup,
  });

  return (
    <Card>
      <View className="flex-row gap-3">
        <IconTile name="person-add-outline" />
        <View className="flex-1">
          <Text weight="bold">{t('members.claims.question', { player: claim.playerName })}</Text>
          <Text variant="small">{claim.claimantName}</Text>
          <Text variant="caption" color="muted">
            {claim.claimantEmail}
          </Text>
        </View>
      </View>
      <View className="flex-row gap-3">
        {decisions.map((decision) => (
          <Button
            key={decision}
            compact
            variant={decision === 'confirm' ? 'action' : 'secondary'}
            label={t(`members.claims.${decision}`)}
            className="flex-1"
            disabled={decide.isPending}
            loading={decide.isPending && decide.variables === decision}
            onPress={() => decide.mutate(decision)}
          />
        ))}
      </View>
    </Card>
  );
}

/** Claims that await an admin's decision. Renders nothing for other members. */
export function ClaimRequests({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const claims = useClaimRequests(groupId);
  if (claims.length === 0) return null;
  return (
    <Section title={t('members.claims.section')}>
      {claims.map((claim) => (
        <ClaimCard key={claim.id} groupId={groupId} claim={claim} />
      ))}
    </Section>
  );
}
