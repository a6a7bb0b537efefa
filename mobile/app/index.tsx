import '../global.css';
import '../src/i18n/intl';
import '../src/i18n';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { restoreClockOffset, syncSessionAcrossTabs, useSession } from '../src/api';
import { restoreCurrentGroup } from '../src/overview';
import { services, type Services } from '../src/services';
import { registerServiceWorker, watchConnection } from '../src/sync';
import { restoreDrafts } from '../src/teams';
import { loadFonts } from '../src/theme';
import { Root } from './Root';

export { api } from '../src/api';
export type { BillingService, Purchase, PushMessage, PushService } from '../src/services';

/** The app's root component, on the services that an entry point hands in. */
export function createApp(injectedServices: Services) {
  Object.assign(services, injectedServices);
  watchConnection();
  syncSessionAcrossTabs();
  void SplashScreen.preventAutoHideAsync();
  // All of these come from the device, so startup never waits for the server.
  const initialization = Promise.allSettled([
    loadFonts(),
    useSession.persist.rehydrate(),
    restoreClockOffset(),
    restoreCurrentGroup(),
    restoreDrafts(),
  ]);
  void initialization.then(registerServiceWorker);

  return function App() {
    const [isReady, setIsReady] = useState(false);
    useEffect(() => {
      if (isReady) SplashScreen.hide();
      else void initialization.then(() => setIsReady(true));
    }, [isReady]);
    return isReady ? <Root /> : null;
  };
}
