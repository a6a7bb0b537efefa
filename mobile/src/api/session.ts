import type { Session, User } from '@fullside/core/wire';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

const keychain: StateStorage = {
  getItem: SecureStore.getItemAsync,
  setItem: SecureStore.setItemAsync,
  removeItem: SecureStore.deleteItemAsync,
};

/** Who is signed in. Browsers have no keychain, so there it relies on the server's strict CSP. */
export const useSession = create<{ session: Session | null }>()(
  persist(() => ({ session: null as Session | null }), {
    name: 'fullside.session',
    version: 1,
    storage: createJSONStorage(() => (Platform.OS === 'web' ? localStorage : keychain)),
    skipHydration: true,
  }),
);

export const setSession = (session: Session | null) => useSession.setState({ session });

/** Takes in a changed account, unless someone else has signed in meanwhile. */
export function setUser(user: User) {
  const { session } = useSession.getState();
  if (session?.user.id === user.id) setSession({ ...session, user });
}
