import { limits } from '@fullside/core';
import type { Membership, MembershipChanges } from '@fullside/core/wire';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ControlLabel, requestConfirmation, Stepper, Toggle } from '../../components/ui';

export type MemberControlsProps = {
  member: Membership;
  isSelf: boolean;
  onEdit: (changes: MembershipChanges) => void;
};

/** The regular flag, skill and role. Each change is saved at once. */
export function MemberControls({ member, isSelf, onEdit }: MemberControlsProps) {
  const { t } = useTranslation();

  async function confirmStepDown() {
    const confirmed = await requestConfirmation({
      title: t('members.edit.stepDownTitle'),
      body: t('members.edit.stepDownBody'),
      confirmLabel: t('members.edit.stepDown'),
      danger: true,
    });
    if (confirmed) onEdit({ role: 'member' });
  }

  function changeRole(isAdmin: boolean) {
    if (isSelf && !isAdmin) void confirmStepDown();
    else onEdit({ role: isAdmin ? 'admin' : 'member' });
  }

  return (
    <>
      <Toggle
        label={t('members.regular')}
        hint={t('members.edit.regularHint')}
        value={member.isRegular}
        onChange={(isRegular) => onEdit({ isRegular })}
      />
      {member.skill !== undefined && (
        <View className="flex-row items-center gap-3">
          <ControlLabel
            label={t('members.skill')}
            hint={t('members.edit.skillHint', limits.skill)}
          />
          <Stepper
            label={t('members.skill')}
            range={limits.skill}
            value={member.skill}
            onChange={(skill) => onEdit({ skill })}
          />
        </View>
      )}
      {member.userId !== null && (
        <Toggle
          label={t('members.admin')}
          hint={t('members.edit.adminHint')}
          value={member.role === 'admin'}
          onChange={changeRole}
        />
      )}
    </>
  );
}
