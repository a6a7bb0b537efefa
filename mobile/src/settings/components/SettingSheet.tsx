import type { GroupChanges } from '@fullside/core/wire';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AnyObjectSchema } from 'yup';
import { FormSheet, useForm, type Form } from '../../components/form';
import { useSaveGroup } from '../../groups';
import type { GroupSheetProps } from '../types';

type SettingSheetProps<Values extends GroupChanges> = GroupSheetProps & {
  title: string;
  initialValues: Values;
  schema?: AnyObjectSchema;
  children: (form: Form<Values>) => ReactNode;
};

/** A form that saves only the fields in `initialValues`, so it overwrites no other admin's edit. */
export function SettingSheet<Values extends GroupChanges>(props: SettingSheetProps<Values>) {
  const { group, title, initialValues, schema, onClose, children } = props;
  const { t } = useTranslation();
  const saveGroup = useSaveGroup(group.id);
  const form = useForm<Values, void>({
    initialValues,
    schema,
    submit: saveGroup,
    onSaved: onClose,
  });
  return (
    <FormSheet form={form} title={title} submitLabel={t('common.save')} onClose={onClose}>
      {children(form)}
    </FormSheet>
  );
}
