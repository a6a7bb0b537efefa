import { createApp } from '@fullside/mobile';
import { registerRootComponent } from 'expo';
import { localBilling } from './app/billing';
import { createLocalPush } from './app/push';
import { getServerUrls } from './app/server-urls';

const { apiUrl, publicUrl } = getServerUrls();

registerRootComponent(
  createApp({ apiUrl, publicUrl, push: createLocalPush(apiUrl), billing: localBilling }),
);
