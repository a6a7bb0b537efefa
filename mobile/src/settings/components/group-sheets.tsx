import { limits } from '@fullside/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { object, string } from 'yup';
import { requiredString, TextField } from '../../components/form';
import { Sheet, Text } from '../../components/ui';
import { TimeZoneField } from '../../groups';
import type { GroupSheetProps } from '../types';
import { SettingSheet } from './SettingSheet';

export function NameSheet(props: GroupSheetProps) {
  const { t } = useTranslation();
  const { name } = props.group;
  const schema = object({ name: requiredString(limits.nameLength) });
  return (
    <SettingSheet {...props} title={t('settings.name')} initialValues={{ name }} schema={schema}>
      {(form) => (
        <TextField
          form={form}
          name="name"
          label={t('groups.name')}
          autoFocus
          autoCapitalize="words"
          onSubmitEditing={form.submit}
        />
      )}
    </SettingSheet>
  );
}

export function RulesSheet(props: GroupSheetProps) {
  const { t } = useTranslation();
  const { rules } = props.group;
  const max = limits.rulesLength;
  const schema = object({ rules: string().trim().max(max, t('form.tooLong', { max })) });
  return (
    <SettingSheet
      {...props}
      title={t('settings.rules.title')}
      initialValues={{ rules }}
      schema={schema}
    >
      {(form) => (
        <TextField
          form={form}
          name="rules"
          label={t('settings.rules.label')}
          hint={t('settings.rules.hint')}
          placeholder={t('settings.rules.placeholder')}
          multiline
          autoFocus
        />
      )}
    </SettingSheet>
  );
}

export function RulesTextSheet({ group, onClose }: GroupSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('settings.rules.title')} onClose={onClose}>
      {/* Focusable, so that a keyboard can scroll long rules. */}
      <View tabIndex={0}>
        <Text selectable>{group.rules}</Text>
      </View>
    </Sheet>
  );
}

export function TimeZoneSheet(props: GroupSheetProps) {
  const { t } = useTranslation();
  const { timeZone } = props.group;
  return (
    <SettingSheet {...props} title={t('groups.timeZone')} initialValues={{ timeZone }}>
      {(form) => (
        <TimeZoneField
          form={form}
          name="timeZone"
          label={t('groups.timeZone')}
          hint={t('groups.timeZoneHint')}
        />
      )}
    </SettingSheet>
  );
}
