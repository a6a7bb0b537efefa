import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, requestConfirmation, Sheet, showErrorToast } from '../../components/ui';
import { useCacheGroup, useGroup } from '../../groups';
import { copyText, shareText } from '../../lib';
import { buildPublicUrl } from '../../services';
import { regenerateInviteCode } from '../api';
import { InviteCard } from './InviteCard';

/** For admins. The screen that opens it has already loaded the group. */
export function InviteSheet({ groupId, onClose }: { groupId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { data: group } = useGroup(groupId);
  const cacheGroup = useCacheGroup();
  const regenerate = useMutation({
    mutationFn: () => regenerateInviteCode(groupId),
    onSuccess: cacheGroup,
    onError: showErrorToast,
  });

  async function confirmRegeneration() {
    const confirmed = await requestConfirmation({
      title: t('members.invite.regenerateTitle'),
      body: t('members.invite.regenerateBody'),
      confirmLabel: t('members.invite.regenerateConfirm'),
    });
    if (confirmed) regenerate.mutate();
  }

  if (!group?.inviteCode) return null;
  const code = group.inviteCode;
  const link = buildPublicUrl(`/join/${code}`);
  const message = t('members.invite.message', { group: group.name, link, code });

  const footer = (
    <View className="flex-row flex-wrap gap-3">
      <Button
        variant="secondary"
        icon="link-outline"
        label={t('members.invite.copy')}
        className="grow"
        onPress={() => void copyText(link)}
      />
      <Button
        variant="gold"
        icon="share-outline"
        label={t('members.invite.share')}
        className="grow"
        onPress={() => void shareText(message)}
      />
    </View>
  );

  return (
    <Sheet
      tone="dark"
      title={t('members.invite.title')}
      subtitle={t('members.invite.subtitle', { group: group.name })}
      footer={footer}
      onClose={onClose}
    >
      <InviteCard code={code} link={link} />
      <Button
        compact
        variant="quiet"
        icon="refresh-outline"
        label={t('members.invite.regenerate')}
        className="-my-2"
        loading={regenerate.isPending}
        onPress={() => void confirmRegeneration()}
      />
    </Sheet>
  );
}
