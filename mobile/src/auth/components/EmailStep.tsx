import { limits, tidyEmail } from '@fullside/core';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { getErrorCode } from '../../api';
import { requiredString, SubmitButton, TextField, useForm } from '../../components/form';
import { Button } from '../../components/ui';
import { requestCode } from '../api';
import { SignInLayout } from './SignInLayout';

type EmailStepProps = { email: string; onSent: (email: string) => void };

export function EmailStep({ email, onSent }: EmailStepProps) {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { email },
    schema: object({ email: requiredString(limits.emailLength).email(t('auth.emailInvalid')) }),
    submit: (values) => requestCode(values.email),
    onSaved: (_, values) => onSent(tidyEmail(values.email)),
  });

  return (
    <SignInLayout
      title={t('auth.emailTitle')}
      hint={t('auth.emailHint')}
      footer={<SubmitButton form={form} variant="gold" label={t('auth.sendCode')} />}
    >
      <TextField
        form={form}
        name="email"
        label={t('auth.email')}
        placeholder={t('auth.emailPlaceholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      {getErrorCode(form.saveError) === 'too_many_tries' && (
        <Button
          variant="secondary"
          label={t('auth.haveCode')}
          onPress={() => onSent(tidyEmail(form.values.email))}
        />
      )}
    </SignInLayout>
  );
}
