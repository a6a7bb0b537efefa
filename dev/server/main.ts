import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { startControlPage } from './control-page';
import { startLocalServer } from './local-server';
import { prepareDevDatabase } from './seed';
import { createMovableClock } from './stand-ins/clock';
import { startInbox } from './stand-ins/inbox';

const { PORT = '3000', APP_PORT = '8081', INBOX_PORT = '8025' } = process.env;
const appUrl = `http://localhost:${APP_PORT}`;

function startExpo() {
  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(process.execPath, [expoCli, 'start', '--port', APP_PORT], {
    stdio: 'inherit',
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...process.env,
      EXPO_PUBLIC_DEV_API_PORT: PORT,
    },
  });
}

async function runDevEnvironment() {
  const databaseUrl = await prepareDevDatabase();
  const clock = createMovableClock();
  const inbox = await startInbox(({ to, subject }) => console.log(`Mail to ${to}: ${subject}`));
  const server = await startLocalServer({
    databaseUrl,
    clock,
    smtpUrl: inbox.smtpUrl,
    publicUrl: appUrl,
    port: Number(PORT),
    // A phone on the same network has to reach the API, as it reaches Metro.
    host: '0.0.0.0',
    onPush: ({ title }) => console.log(`Push: ${title}`),
  });
  const controlPage = await startControlPage({
    port: Number(INBOX_PORT),
    inbox,
    clock,
    onClockChange: server.runSweep,
  });

  console.log(`
Fullside is running.
  App              ${appUrl}
  API              http://localhost:${PORT}
  Inbox and clock  ${controlPage.url}
Sign in as ana@example.com, or with any address. The code appears here and in the inbox.
`);

  const expo = startExpo();
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  await once(expo, 'exit');
  await controlPage.close();
  await server.close();
  await inbox.close();
}

await runDevEnvironment().catch((error: NodeJS.ErrnoException) => {
  console.error(error.message);
  if (error.code === 'EADDRINUSE') console.error('Set PORT or INBOX_PORT to a free port.');
  process.exit(1);
});
