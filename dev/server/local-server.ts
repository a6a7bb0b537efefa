import { createServer, createSmtpMail, sweep, type Clock, type Settings } from '@fullside/server';
import { createLocalPush, type SentPush } from './stand-ins/push';
import { createLocalStore } from './stand-ins/store';

export type LocalServerOptions = Omit<Settings, 'appSecret' | 'logLevel'> & {
  clock: Clock;
  smtpUrl: string;
  port?: number;
  host?: string;
  onPush?: (push: SentPush) => void;
};

/** The real server with the stand-ins handed in. Development and the tests both start it here. */
export async function startLocalServer(options: LocalServerOptions) {
  const { clock, smtpUrl, port = 0, host = '127.0.0.1', onPush, ...settings } = options;
  const mail = createSmtpMail(smtpUrl, 'Fullside <hello@fullside.test>');
  const push = createLocalPush(onPush);
  const store = createLocalStore(clock);

  const app = await createServer(
    { ...settings, appSecret: 'a secret for development and tests only', logLevel: 'error' },
    { clock, mail, push: push.sender, purchaseVerifier: store.verifier },
  );
  push.mount(app);
  store.mount(app);
  const url = await app.listen({ port, host });
  return {
    app,
    url,
    pushes: push.sent,
    runSweep: () => sweep(app.context),
    close: () => app.close().finally(mail.close),
  };
}
