import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { openAccountData, type AccountData } from '../account-data';
import { AccountDataContext } from '../hooks';
import { toastListeners } from '../toasts';

/** Renders `children` once the account's cache and queue are restored. Key it by `userId`. */
export function SyncProvider({ userId, children }: { userId: string; children: ReactNode }) {
  const [account, setAccount] = useState<AccountData>();
  useEffect(() => {
    const opening = openAccountData(userId, toastListeners);
    void opening.then(setAccount);
    return () => void opening.then(({ close }) => close());
  }, [userId]);

  if (!account) return null;
  return (
    <QueryClientProvider client={account.queryClient}>
      <AccountDataContext value={account}>{children}</AccountDataContext>
    </QueryClientProvider>
  );
}
