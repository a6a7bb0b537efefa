import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, render } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import { createApp } from '../../app/index';

configure({ asyncUtilTimeout: 20_000 });

/** The URL, sessions, ids and screens of the server that the global setup seeded. */
export const seed = JSON.parse(process.env.FULLSIDE_TEST_SEED);

/** Cold-starts the app from a deep link to `path`, with `session` in the secure store. */
export async function renderApp(path, session = seed.sessions.admin, services = {}) {
  await AsyncStorage.clear();
  await SecureStore.setItemAsync(
    'fullside.session',
    JSON.stringify({ version: 1, state: { session } }),
  );
  getLinkingURL.mockReturnValue(`fullside:/${path}`);
  const App = createApp({ apiUrl: seed.apiUrl, ...services });
  render(<App />);
}
