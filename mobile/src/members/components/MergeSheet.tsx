import { orderMergePair } from '@fullside/core';
import type { Membership } from '@fullside/core/wire';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { SelectField, SubmitButton, useForm } from '../../components/form';
import { Callout, Sheet, showToast } from '../../components/ui';
import { useRefetchGroup } from '../../groups';
import { i18n } from '../../i18n';
import { mergeMembers } from '../api';

const schema = object({ duplicateId: string().required(() => i18n.t('members.merge.required')) });

type MergeSheetProps = {
  member: Membership;
  candidates: Membership[];
  onMerged: () => void;
  onClose: () => void;
};

export function MergeSheet({ member, candidates, onMerged, onClose }: MergeSheetProps) {
  const { t } = useTranslation();
  const refetchGroup = useRefetchGroup(member.groupId);
  const form = useForm({
    initialValues: { duplicateId: '' },
    schema,
    submit: ({ duplicateId }) => mergeMembers(member, duplicateId),
    async onSaved(merged) {
      onMerged();
      await refetchGroup();
      showToast(t('members.merge.done', { name: merged.displayName }));
    },
  });
  const duplicate = candidates.find(({ id }) => id === form.values.duplicateId);
  const pair = duplicate && orderMergePair(member, duplicate);
  const options = candidates.map(({ id, displayName, email }) => ({
    value: id,
    label: displayName,
    detail: email ?? t('members.noAccount'),
  }));

  return (
    <Sheet
      title={t('members.merge.title', { name: member.displayName })}
      subtitle={t('members.merge.body')}
      footer={<SubmitButton form={form} label={t('members.merge.submit')} />}
      onClose={onClose}
    >
      <SelectField
        form={form}
        name="duplicateId"
        label={t('members.merge.duplicate')}
        options={options}
      />
      {pair && (
        <Callout
          icon="git-merge-outline"
          text={t('members.merge.outcome', {
            removed: pair.source.displayName,
            kept: pair.target.displayName,
          })}
        />
      )}
    </Sheet>
  );
}
