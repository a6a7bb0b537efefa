import { findCurrency, limits } from '@fullside/core';
import { getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { FormScreen, requiredString, TextField, useForm } from '../../components/form';
import { i18n } from '../../i18n';
import { getDeviceTimeZone } from '../../lib';
import { createGroup } from '../api';
import { useCacheGroup, useOpenGroup } from '../hooks';
import { CurrencyField } from './CurrencyField';
import { FormIntro } from './FormIntro';
import { TimeZoneField } from './TimeZoneField';

const schema = object({
  name: requiredString(limits.nameLength),
  currency: string().required(() => i18n.t('groups.create.currencyRequired')),
});

const getDeviceCurrency = () => findCurrency(getLocales()[0].currencyCode ?? '')?.code ?? '';

export function NewGroupScreen() {
  const { t } = useTranslation();
  const cacheGroup = useCacheGroup();
  const openGroup = useOpenGroup();
  const form = useForm({
    initialValues: { name: '', currency: getDeviceCurrency(), timeZone: getDeviceTimeZone() },
    schema,
    submit: createGroup,
    onSaved(group) {
      cacheGroup(group);
      openGroup(group.id);
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('groups.create.title')}
      submitLabel={t('groups.create.submit')}
    >
      <FormIntro heading={t('groups.create.heading')} body={t('groups.create.intro')} />
      <TextField
        form={form}
        name="name"
        label={t('groups.name')}
        placeholder={t('groups.create.namePlaceholder')}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <CurrencyField
        form={form}
        name="currency"
        label={t('groups.currency')}
        hint={t('groups.create.currencyHint')}
      />
      <TimeZoneField
        form={form}
        name="timeZone"
        label={t('groups.timeZone')}
        hint={t('groups.timeZoneHint')}
      />
    </FormScreen>
  );
}
