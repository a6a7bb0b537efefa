import { limits, normalizeInviteCode } from '@fullside/core';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { SubmitButton, TextField, useForm } from '../../components/form';
import { FormCard, Screen } from '../../components/ui';
import { i18n } from '../../i18n';
import { createInviteQuery } from '../api';
import { FormIntro } from './FormIntro';

const length = limits.inviteCodeLength;

const schema = object({
  code: string()
    .transform(normalizeInviteCode)
    .required(() => i18n.t('form.required'))
    .length(length, () => i18n.t('groups.join.codeLength', { length })),
});

export function InviteCodeForm({ onAccepted }: { onAccepted: (code: string) => void }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const form = useForm({
    initialValues: { code: '' },
    schema,
    async submit(values) {
      const code = normalizeInviteCode(values.code);
      await queryClient.fetchQuery(createInviteQuery(code));
      onAccepted(code);
    },
  });

  return (
    <Screen
      title={t('groups.join.title')}
      footer={<SubmitButton form={form} variant="gold" label={t('groups.join.continue')} />}
    >
      <FormCard>
        <FormIntro heading={t('groups.join.heading')} body={t('groups.join.intro', { length })} />
        <TextField
          form={form}
          name="code"
          label={t('groups.join.code')}
          autoFocus
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={form.submit}
        />
      </FormCard>
    </Screen>
  );
}
