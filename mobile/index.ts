import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { createApp } from './app/index';

// The web app is served by its own server. A phone build is told where that is.
const apiUrl = Platform.OS === 'web' ? location.origin : process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl)
  throw new Error("Set EXPO_PUBLIC_API_URL to the server's address when you build the app.");

registerRootComponent(createApp({ apiUrl: apiUrl.replace(/\/$/, '') }));
