import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

// A smaller difference is only the response's latency.
const toleranceMs = 2000;

// Persisted, so that a match clock doesn't jump when the app is reopened offline.
const offsetStore = createStore<{ offsetMs: number }>()(
  persist(() => ({ offsetMs: 0 }), {
    name: 'fullside.clock',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export const restoreClockOffset = () => offsetStore.persist.rehydrate();

/** The server's time, so that windows and countdowns are right on a phone whose clock is not. */
export const getServerTime = () => new Date(Date.now() + offsetStore.getState().offsetMs);

export function updateClockOffset(serverTime: string) {
  const offsetMs = Date.parse(serverTime) - Date.now();
  if (Math.abs(offsetMs - offsetStore.getState().offsetMs) > toleranceMs)
    offsetStore.setState({ offsetMs });
}

/** `getServerTime` for a component, which renders again as time passes. */
export function useNow(intervalMs = 15_000) {
  const { offsetMs } = useStore(offsetStore);
  const [deviceTimeMs, setDeviceTimeMs] = useState(Date.now);
  useEffect(() => {
    const updateDeviceTime = () => setDeviceTimeMs(Date.now());
    const timer = setInterval(updateDeviceTime, intervalMs);
    // A new offset can mean that the device's clock was changed.
    const unsubscribe = offsetStore.subscribe(updateDeviceTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [intervalMs]);
  return new Date(deviceTimeMs + offsetMs);
}
