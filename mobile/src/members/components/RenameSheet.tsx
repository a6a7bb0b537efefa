import { limits } from '@fullside/core';
import type { Membership } from '@fullside/core/wire';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { FormSheet, requiredString, TextField, useForm } from '../../components/form';
import { useRefetchGroup } from '../../groups';
import { updateMember } from '../api';

const schema = object({ displayName: requiredString(limits.nameLength) });

export function RenameSheet({ member, onClose }: { member: Membership; onClose: () => void }) {
  const { t } = useTranslation();
  const refetchGroup = useRefetchGroup(member.groupId);
  const form = useForm({
    initialValues: { displayName: member.displayName },
    schema,
    submit: (changes) => updateMember(member, changes).then(refetchGroup),
    onSaved: onClose,
  });

  return (
    <FormSheet
      form={form}
      title={t('members.rename.title')}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="displayName"
        label={t('members.rename.name')}
        autoFocus
        autoCapitalize="words"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
