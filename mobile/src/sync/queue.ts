import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { MatchdayAction } from './actions';

export type QueuedAction = {
  /** Also its `Idempotency-Key`. */
  id: string;
  matchdayId: string;
  action: MatchdayAction;
  /** When the user did it. */
  at: string;
  /** Why the server said no. It then waits for the user in "Not sent". */
  refusal?: { code: string; message: string };
};

/** One account's actions that the server has not confirmed, oldest first. */
export const createQueue = (userId: string) =>
  createStore<{ entries: QueuedAction[] }>()(
    persist(() => ({ entries: [] as QueuedAction[] }), {
      name: `fullside.queue.${userId}`,
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
    }),
  );

export type Queue = ReturnType<typeof createQueue>;
