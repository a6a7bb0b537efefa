import { useTranslation } from 'react-i18next';
import { SubmitButton, TextField } from '../../components/form';
import { useNameForm } from '../hooks';
import { SignInLayout } from './SignInLayout';

export function NameStep() {
  const { t } = useTranslation();
  const form = useNameForm('');
  return (
    <SignInLayout
      title={t('auth.nameTitle')}
      hint={t('auth.nameHint')}
      footer={<SubmitButton form={form} variant="gold" label={t('auth.continue')} />}
    >
      <TextField
        form={form}
        name="displayName"
        label={t('auth.name')}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={form.submit}
      />
    </SignInLayout>
  );
}
