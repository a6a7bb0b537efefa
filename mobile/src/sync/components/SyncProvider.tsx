import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactNode } from 'react';
import { AccountDataContext, openAccountData } from '../account-data';
import { startSender } from '../sender';

/** Holds the signed-in account's cache and queue. Key it by the user. */
export function SyncProvider({ userId, children }: { userId: string; children: ReactNode }) {
  const [data] = useState(() => openAccountData(userId));
  useEffect(() => startSender(data.queue, data.queryClient), [data]);
  return (
    <PersistQueryClientProvider client={data.queryClient} persistOptions={data.persistOptions}>
      <AccountDataContext value={data}>{children}</AccountDataContext>
    </PersistQueryClientProvider>
  );
}
