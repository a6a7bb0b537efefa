import { searchable } from '@fullside/core';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { SubmitButton, TextField, useForm } from '../../components/form';
import { Sheet } from '../../components/ui';
import { deleteGroup } from '../api';
import { useExitGroup } from '../hooks';
import type { GroupSheetProps } from '../types';

export function DeleteGroupSheet({ group, onClose }: GroupSheetProps) {
  const { t } = useTranslation();
  const exitGroup = useExitGroup(group.id);
  const word = t('settings.delete.word');
  const label = t('settings.delete.label', { word });
  const form = useForm({
    initialValues: { confirmation: '' },
    schema: object({
      confirmation: string().test(
        'matches',
        t('settings.delete.mismatch', { word }),
        (text = '') => searchable(text) === searchable(word),
      ),
    }),
    submit: () => deleteGroup(group),
    onSaved() {
      onClose();
      return exitGroup(t('settings.delete.done', { group: group.name }));
    },
  });

  return (
    <Sheet
      title={t('settings.delete.title', { group: group.name })}
      subtitle={t('settings.delete.body')}
      footer={<SubmitButton form={form} variant="danger" label={t('settings.delete.action')} />}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="confirmation"
        label={label}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Sheet>
  );
}
