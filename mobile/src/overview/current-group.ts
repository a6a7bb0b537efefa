import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useSession } from '../api';

type CurrentGroup = { groupId: string | null };

const useCurrentGroup = create<CurrentGroup>()(
  persist((): CurrentGroup => ({ groupId: null }), {
    name: 'fullside.current-group',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export const restoreCurrentGroup = () => useCurrentGroup.persist.rehydrate();

/** The group that the signed-in account opened last on this device. */
export const useCurrentGroupId = () => useCurrentGroup(({ groupId }) => groupId);

export const setCurrentGroupId = (groupId: string | null) =>
  void useCurrentGroup.setState({ groupId });

// The value belongs to one account, so it ends with that account's session.
useSession.subscribe(({ session }, { session: previous }) => {
  if (previous && previous.user.id !== session?.user.id) setCurrentGroupId(null);
});
