import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { api, reachability } from '../api';
import { getBackoffMs } from './backoff';
import { combineUnsubscribers, createEmitter } from './emitter';

const maxProbeDelayMs = 10_000;

const outageEnded = createEmitter();

/** True if the device is connected and the server answered the latest request. */
export const isOnline = () => onlineManager.isOnline() && reachability.getState().isReachable;

const subscribeToOnlineState = (listener: () => void) =>
  combineUnsubscribers([onlineManager.subscribe(listener), reachability.subscribe(listener)]);

export const useIsOnline = () => useSyncExternalStore(subscribeToOnlineState, isOnline);

/** The response or its absence updates `reachability`, so the result itself is unused. */
export const probeServer = () => api.get('/health').catch(() => undefined);

/** Probes the server with back-off while it is unreachable. Returns a function that stops it. */
export function startReachabilityMonitor() {
  let probeCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleProbe() {
    timer = setTimeout(runProbe, getBackoffMs(probeCount + 1, maxProbeDelayMs));
  }

  function runProbe() {
    probeCount += 1;
    if (onlineManager.isOnline() && focusManager.isFocused()) void probeServer();
    scheduleProbe();
  }

  function handleChange({ isReachable }: { isReachable: boolean }) {
    // If the first probe succeeds, one request failed and not the server: its back-off continues.
    const wasOutage = probeCount > 1;
    clearTimeout(timer);
    probeCount = 0;
    if (!isReachable) scheduleProbe();
    else if (wasOutage) outageEnded.emit();
  }

  handleChange(reachability.getState());
  return combineUnsubscribers([reachability.subscribe(handleChange), () => clearTimeout(timer)]);
}

/** Calls `listener` on reconnect, at the end of a server outage, and on return to the foreground. */
export function subscribeToResume(listener: () => void) {
  const handleChange = (isActive: boolean) => {
    if (isActive) listener();
  };
  return combineUnsubscribers([
    onlineManager.subscribe(handleChange),
    focusManager.subscribe(handleChange),
    outageEnded.subscribe(listener),
  ]);
}
