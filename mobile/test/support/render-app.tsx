import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderAsync } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import { createApp } from '../../app/index';
import { seed } from './server';

const sessionKey = 'fullside.session';

export const readStoredSession = async () =>
  JSON.parse(await SecureStore.getItemAsync(sessionKey)).state.session;

/** Cold-starts the app from a deep link to `path`, with `session` in the secure store. */
export async function renderApp(path, session = seed.sessions.admin, services = {}) {
  await AsyncStorage.clear();
  await SecureStore.setItemAsync(sessionKey, JSON.stringify({ version: 1, state: { session } }));
  getLinkingURL.mockReturnValue(`fullside:/${path}`);
  const App = createApp({ apiUrl: seed.apiUrl, ...services });
  await renderAsync(<App />);
}
