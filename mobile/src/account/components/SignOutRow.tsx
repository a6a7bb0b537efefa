import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { requestConfirmation, Row } from '../../components/ui';
import { useQueuedActions } from '../../sync';
import { revokeSession } from '../api';
import { useEndSession } from '../hooks';

export function SignOutRow() {
  const { t } = useTranslation();
  const unsentCount = useQueuedActions().length;
  const endSession = useEndSession();
  const signOut = useMutation({ mutationFn: () => revokeSession().then(endSession) });

  async function confirmSignOut() {
    const hasUnsent = unsentCount > 0;
    const confirmed = await requestConfirmation({
      title: t('account.signOut.title'),
      body: hasUnsent
        ? t('account.signOut.unsentBody', { count: unsentCount })
        : t('account.signOut.body'),
      confirmLabel: t(hasUnsent ? 'account.signOut.confirmUnsent' : 'account.signOut.action'),
      danger: hasUnsent,
    });
    if (confirmed) signOut.mutate();
  }

  return (
    <Row
      icon="log-out-outline"
      title={t('account.signOut.action')}
      disabled={signOut.isPending}
      onPress={() => void confirmSignOut()}
    />
  );
}
