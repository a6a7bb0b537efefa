import { useEffect, useState } from 'react';
import { create } from 'zustand';

// Below this, a difference is only the reply's time on the wire.
const toleranceMs = 2000;

const useOffset = create(() => ({ offsetMs: 0 }));

/** The server's time, so that windows and countdowns are right on a phone whose clock is not. */
export const getServerTime = () => new Date(Date.now() + useOffset.getState().offsetMs);

export function updateClockOffset(serverTime: string) {
  const offsetMs = Date.parse(serverTime) - Date.now();
  if (Math.abs(offsetMs - useOffset.getState().offsetMs) > toleranceMs)
    useOffset.setState({ offsetMs });
}

/** `getServerTime` for a component, which renders again as time passes. */
export function useNow(intervalMs = 15_000) {
  const [now, setNow] = useState(getServerTime);
  useEffect(() => {
    const tick = () => setNow(getServerTime());
    const timer = setInterval(tick, intervalMs);
    const unsubscribe = useOffset.subscribe(tick);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [intervalMs]);
  return now;
}
