import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { services } from '../services';

/** Feeds the device's connection and foreground state to React Query's managers. */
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
