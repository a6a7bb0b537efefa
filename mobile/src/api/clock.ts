import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

// A smaller difference is only the response's latency.
const toleranceMs = 2000;

// Persisted, so that a match clock doesn't jump when the app is reopened offline.
const offsetStore = createStore<{ offsetMs: number }>()(
  persist(() => ({ offsetMs: 0 }), {
    name: 'fullside.clock',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** The server's time, so that windows and countdowns are right on a phone whose clock is not. */
export const getServerTime = () => new Date(Date.now() + offsetStore.getState().offsetMs);

export function updateClockOffset(serverTime: string) {
  const offsetMs = Date.parse(serverTime) - Date.now();
  if (Math.abs(offsetMs - offsetStore.getState().offsetMs) > toleranceMs)
    offsetStore.setState({ offsetMs });
}

/** `getServerTime` for a component, which renders again as time passes. */
export function useNow(intervalMs = 15_000) {
  const [now, setNow] = useState(getServerTime);
  useEffect(() => {
    const updateNow = () => setNow(getServerTime());
    const timer = setInterval(updateNow, intervalMs);
    const unsubscribe = offsetStore.subscribe(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [intervalMs]);
  return now;
}
