import { clearInitialURL } from 'expo-linking';
import { Platform } from 'react-native';
import { useClearAccount } from '../sync';

/** Without this, the next user to sign in would be sent to the previous user's last link. */
function clearCurrentLink() {
  if (Platform.OS === 'web') history.replaceState(null, '', '/');
  else clearInitialURL();
}

/** Returns a function that removes the session and everything that it left on this device. */
export function useEndSession() {
  const clearAccount = useClearAccount();
  return () => clearAccount().then(clearCurrentLink);
}
