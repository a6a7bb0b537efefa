import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '../../components/ui';
import { useAccountData } from '../hooks';

/** Returns a function that removes queue entries after the user has confirmed it. */
export function useDiscard() {
  const { t } = useTranslation();
  const { queue, retryNow } = useAccountData();

  async function discard(entryIds: string[]) {
    const isConfirmed = await requestConfirmation({
      title: t('sync.discardTitle', { count: entryIds.length }),
      body: t('sync.discardBody'),
      confirmLabel: t('sync.discard'),
      danger: true,
    });
    if (!isConfirmed) return;
    await queue.remove(entryIds);
    retryNow();
  }

  return (entryIds: string[]) => void discard(entryIds);
}
