import { createApp } from '@fullside/mobile';
import { registerRootComponent } from 'expo';
import { localBilling } from './app/billing';
import { createLocalPush } from './app/push';

// `npm run dev` sets both addresses. An exported copy is served by the server that it talks to.
const apiUrl = process.env.EXPO_PUBLIC_DEV_API_URL ?? location.origin;
const publicUrl = process.env.EXPO_PUBLIC_DEV_APP_URL;

registerRootComponent(
  createApp({ apiUrl, publicUrl, push: createLocalPush(apiUrl), billing: localBilling }),
);
