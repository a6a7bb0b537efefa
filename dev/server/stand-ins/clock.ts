import type { Instant } from '@fullside/core';
import { add, type Duration } from 'date-fns';

/** A clock that can be moved. It keeps running from there, unless it is frozen at an instant. */
export function createMovableClock(frozenAt?: Instant) {
  const base = () => (frozenAt ? new Date(frozenAt).getTime() : Date.now());
  let offsetMs = 0;

  const now = () => new Date(base() + offsetMs);
  const set = (instant: Instant) => void (offsetMs = new Date(instant).getTime() - base());
  return { now, set, advance: (duration: Duration) => set(add(now(), duration)) };
}

export type MovableClock = ReturnType<typeof createMovableClock>;
