import { fileURLToPath } from 'node:url';
import { createServer } from './create-server';
import { createSmtpMail } from './mail';
import { readEnvironment, ServerEnvironment } from './settings';

const env = readEnvironment(ServerEnvironment);
const mail = createSmtpMail(env.SMTP_URL, env.MAIL_FROM);

const app = await createServer(
  {
    databaseUrl: env.DATABASE_URL,
    appSecret: env.APP_SECRET,
    publicUrl: env.PUBLIC_URL,
    trustProxy: env.TRUST_PROXY,
    webRoot: fileURLToPath(new URL('../../mobile/dist', import.meta.url)),
    logLevel: 'info',
  },
  { clock: { now: () => new Date() }, mail },
);
await app.listen({ port: env.PORT, host: env.HOST });

// graphile-worker leaves a job's completion query unhandled if the database goes down during it.
process.on('unhandledRejection', (reason) => app.log.error(String(reason)));

async function shutDown(signal: string) {
  app.log.info(`Shutting down on ${signal}`);
  await app.close();
  mail.close();
}

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => void shutDown(signal));
}
