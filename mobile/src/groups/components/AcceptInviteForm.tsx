import type { InvitePreview, JoinReply } from '@fullside/core/wire';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { queryKeys } from '../../api';
import {
  Badge,
  Button,
  Callout,
  ErrorCallout,
  IconTile,
  Screen,
  showToast,
  Text,
} from '../../components/ui';
import { joinGroup } from '../api';
import { useCacheGroup, useOpenGroup } from '../hooks';
import { ClaimPicker, type ClaimSelection } from './ClaimPicker';

type AcceptInviteFormProps = { code: string; invite: InvitePreview; matchdayId?: string };

export function AcceptInviteForm({ code, invite, matchdayId }: AcceptInviteFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const cacheGroup = useCacheGroup();
  const openGroup = useOpenGroup();
  const hasClaimablePlayers = invite.claimablePlayers.length > 0;
  const [selection, setSelection] = useState<ClaimSelection>(hasClaimablePlayers ? null : 'new');
  const claimedPlayer = selection === 'new' ? null : selection;

  function handleJoined(reply: JoinReply) {
    void queryClient.invalidateQueries({ queryKey: queryKeys.pendingGroups });
    if ('claim' in reply) return navigation.dispatch(StackActions.popToTop());
    // Clears the `not_found` error that the matchday's link got before the user was a member.
    if (matchdayId) queryClient.removeQueries({ queryKey: queryKeys.matchdayRoot(matchdayId) });
    cacheGroup(reply);
    openGroup(reply.id, matchdayId);
    showToast(t('groups.join.joined', { group: reply.name }));
  }
  const join = useMutation({ mutationFn: joinGroup, onSuccess: handleJoined });

  const footer = (
    <>
      {invite.isFull && selection === 'new' && (
        <Callout title={t('groups.join.fullTitle')} text={t('groups.join.fullBody')} />
      )}
      <ErrorCallout error={join.error} />
      <Button
        variant="gold"
        label={
          claimedPlayer
            ? t('groups.join.submitClaim', { player: claimedPlayer.displayName })
            : t('groups.join.submit')
        }
        disabled={selection === null || (selection === 'new' && invite.isFull)}
        loading={join.isPending}
        onPress={() => join.mutate({ code, membershipId: claimedPlayer?.membershipId })}
      />
    </>
  );

  return (
    <Screen title={t('groups.join.title')} footer={footer}>
      <View className={`items-center gap-2 ${hasClaimablePlayers ? '' : 'grow justify-center'}`}>
        {!hasClaimablePlayers && <IconTile name="football-outline" large />}
        <Text variant="label" className="mt-2">
          {t('groups.join.invitedTo')}
        </Text>
        <Text variant="title" className="text-center">
          {invite.groupName}
        </Text>
        <Badge
          icon="people-outline"
          label={t('groups.memberCount', { count: invite.memberCount })}
        />
        {!hasClaimablePlayers && (
          <Text variant="small" color="muted" className="mt-2 text-center">
            {t('groups.join.benefits')}
          </Text>
        )}
      </View>
      {hasClaimablePlayers && (
        <ClaimPicker
          players={invite.claimablePlayers}
          selection={selection}
          onSelect={setSelection}
        />
      )}
    </Screen>
  );
}
