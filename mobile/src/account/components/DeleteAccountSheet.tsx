import { formerPlayerName } from '@fullside/core';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button, ErrorCallout, Sheet, showToast } from '../../components/ui';
import { deleteAccount } from '../api';
import { useEndSession } from '../hooks';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const endSession = useEndSession();
  const deletion = useMutation({
    mutationFn: deleteAccount,
    async onSuccess() {
      await endSession();
      showToast(t('account.delete.done'));
    },
  });

  const footer = (
    <>
      <ErrorCallout error={deletion.error} />
      <Button
        variant="danger"
        label={t('account.delete.action')}
        loading={deletion.isPending}
        onPress={() => deletion.mutate()}
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </>
  );

  return (
    <Sheet
      title={t('account.delete.title')}
      subtitle={t('account.delete.body', { name: formerPlayerName })}
      footer={footer}
      onClose={onClose}
    />
  );
}
