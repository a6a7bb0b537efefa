import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

export const productionEntryPath = fileURLToPath(
  new URL('../../server/dist/main.js', import.meta.url),
);

type ProductionServerOptions = {
  databaseUrl: string;
  smtpUrl: string;
  onLogLine?: (line: string) => void;
};

/** Runs what `npm start` runs, on a free loopback port. Requires `npm run build`. */
export async function startProductionServer({
  databaseUrl,
  smtpUrl,
  onLogLine,
}: ProductionServerOptions) {
  const child = spawn(process.execPath, [productionEntryPath], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      DATABASE_URL: databaseUrl,
      SMTP_URL: smtpUrl,
      MAIL_FROM: 'Fullside <hello@fullside.test>',
      APP_SECRET: 'a secret for production tests only',
      PUBLIC_URL: 'http://fullside.test',
      TRUST_PROXY: '127.0.0.1',
      PORT: '0',
    },
  });
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  const logLines = createInterface(child.stdout);
  if (onLogLine) logLines.on('line', onLogLine);

  const url = await new Promise<string>((resolve, reject) => {
    logLines.on('line', function findAddress(line) {
      const address = /listening at (http:[^"]+)/.exec(line)?.[1];
      if (!address) return;
      logLines.off('line', findAddress);
      resolve(address);
    });
    void exitCode.then((code) =>
      reject(new Error(`The server exited with code ${code} before listening.`)),
    );
  });

  return {
    url,
    pid: child.pid as number,
    /** Sends SIGTERM, and resolves to the exit code. */
    stop() {
      child.kill('SIGTERM');
      return exitCode;
    },
  };
}
