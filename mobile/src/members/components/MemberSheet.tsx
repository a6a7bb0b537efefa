import type { Membership } from '@fullside/core/wire';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  requestConfirmation,
  Row,
  Rows,
  Sheet,
  showErrorToast,
  showToast,
} from '../../components/ui';
import { useRefetchGroup } from '../../groups';
import { removeMember } from '../api';
import { MemberControls, type MemberControlsProps } from './MemberControls';
import { MergeSheet } from './MergeSheet';
import { RenameSheet } from './RenameSheet';

type MemberSheetProps = MemberControlsProps & {
  members: Membership[];
  onOpenProfile: () => void;
  onClose: () => void;
};

export function MemberSheet({ members, onOpenProfile, onClose, ...controls }: MemberSheetProps) {
  const { member, isSelf } = controls;
  const name = member.displayName;
  const { t } = useTranslation();
  const refetchGroup = useRefetchGroup(member.groupId);
  const [openForm, setOpenForm] = useState<'rename' | 'merge'>();
  const closeForm = () => setOpenForm(undefined);
  const mergeCandidates = members.filter(
    (other) => other.id !== member.id && !(other.userId && member.userId),
  );

  const removal = useMutation({
    mutationFn: () => removeMember(member),
    async onSuccess() {
      onClose();
      await refetchGroup();
      showToast(t('members.remove.done', { name }));
    },
    onError: showErrorToast,
  });

  async function confirmRemoval() {
    const confirmed = await requestConfirmation({
      title: t('members.remove.title', { name }),
      body: t('members.remove.body'),
      confirmLabel: t('members.remove.confirm'),
      danger: true,
    });
    if (confirmed) removal.mutate();
  }

  function openProfile() {
    onClose();
    onOpenProfile();
  }

  if (openForm === 'rename') return <RenameSheet member={member} onClose={closeForm} />;
  if (openForm === 'merge') {
    return (
      <MergeSheet
        member={member}
        candidates={mergeCandidates}
        onMerged={onClose}
        onClose={closeForm}
      />
    );
  }
  return (
    <Sheet title={name} subtitle={member.email ?? t('members.noAccount')} onClose={onClose}>
      <MemberControls {...controls} />
      <Rows>
        <Row icon="stats-chart-outline" title={t('members.edit.stats')} onPress={openProfile} />
        {!member.userId && (
          <Row
            icon="create-outline"
            title={t('members.rename.title')}
            onPress={() => setOpenForm('rename')}
          />
        )}
        {mergeCandidates.length > 0 && (
          <Row
            icon="git-merge-outline"
            title={t('members.merge.action')}
            subtitle={t('members.merge.actionHint')}
            onPress={() => setOpenForm('merge')}
          />
        )}
        {!isSelf && (
          <Row
            danger
            icon="person-remove-outline"
            title={t('members.remove.action')}
            trailing={null}
            disabled={removal.isPending}
            onPress={() => void confirmRemoval()}
          />
        )}
      </Rows>
    </Sheet>
  );
}
