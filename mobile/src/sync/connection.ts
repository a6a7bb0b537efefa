import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { services } from '../services';

/** Tells React Query when the device is connected and when the app is in front. */
export function watchConnection() {
  // NetInfo would otherwise probe Google.
  NetInfo.configure({
    reachabilityUrl: `${services.apiUrl}/health`,
    reachabilityTest: (response) => Promise.resolve(response.ok),
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
}

const subscribeToOnlineState = (listener: () => void) => onlineManager.subscribe(listener);

export const useIsOnline = () =>
  useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
