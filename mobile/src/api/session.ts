import type { Session, User } from '@fullside/core/wire';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

const storageKey = 'fullside.session';
const isWeb = Platform.OS === 'web';

// A refresh can complete after the phone locks, and the default level would reject that write.
const keychainOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

const keychain: StateStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, keychainOptions),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, keychainOptions),
  removeItem: (key) => SecureStore.deleteItemAsync(key, keychainOptions),
};

/** Who is signed in. Browsers have no keychain, so there it relies on the server's strict CSP. */
export const useSession = create<{ session: Session | null }>()(
  persist(() => ({ session: null as Session | null }), {
    name: storageKey,
    version: 1,
    storage: createJSONStorage(() => (isWeb ? localStorage : keychain)),
    skipHydration: true,
  }),
);

export const getSession = () => useSession.getState().session;

export const setSession = (session: Session | null) => useSession.setState({ session });

/** Updates the session's user, unless another user has signed in since the request. */
export function setUser(user: User) {
  const session = getSession();
  if (session?.user.id === user.id) setSession({ ...session, user });
}

/** Adopts the session that another browser tab may have stored. */
export async function reloadSession() {
  if (isWeb) await useSession.persist.rehydrate();
}

export function syncSessionAcrossTabs() {
  if (!isWeb) return;
  window.addEventListener('storage', ({ key }) => {
    if (key === storageKey) void reloadSession();
  });
}

/** Runs `refresh` in one browser tab at a time: concurrent refreshes revoke each other's tokens. */
export async function withRefreshLock(refresh: () => Promise<void>) {
  // The Web Locks API exists only in a secure context.
  if (isWeb && 'locks' in navigator) await navigator.locks.request(storageKey, refresh);
  else await refresh();
}
