import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { emptyDraft, type Draft } from './draft';

type StoredDraft = { key: string; draft: Draft };

const maxStoredDrafts = 10;

const useDraftStore = create<{ entries: StoredDraft[] }>()(
  persist(() => ({ entries: [] as StoredDraft[] }), {
    name: 'fullside.team-drafts',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export const restoreDrafts = () => useDraftStore.persist.rehydrate();

/** Like `useState`, for a draft that survives leaving the screen and closing the app. */
export function useStoredDraft(key: string) {
  const stored = useDraftStore(({ entries }) => entries.find((entry) => entry.key === key));

  function saveDraft(draft: Draft) {
    useDraftStore.setState(({ entries }) => {
      const others = entries.filter((entry) => entry.key !== key);
      return { entries: [{ key, draft }, ...others].slice(0, maxStoredDrafts) };
    });
  }

  return [stored?.draft ?? emptyDraft, saveDraft] as const;
}
