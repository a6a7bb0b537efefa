import { randomUUID } from 'node:crypto';
import { dropDatabase, ensureDatabase, startInbox } from '@fullside/dev/server';
import { test as base } from '@playwright/test';
import { startProductionServer } from '../support';

async function provideDatabase({ browserName: _ }, provide) {
  const name = `fullside_test_${randomUUID().slice(0, 8)}`;
  await provide(await ensureDatabase(name));
  await dropDatabase(name);
}

export const test = base.extend({
  databaseUrl: provideDatabase,
  emptyDatabaseUrl: provideDatabase,

  /** The production build on `databaseUrl`, with a real SMTP server and no stand-ins. */
  server: async ({ databaseUrl }, provide) => {
    const inbox = await startInbox();
    const logLines = [];
    const server = await startProductionServer({
      databaseUrl,
      smtpUrl: inbox.smtpUrl,
      onLogLine: (line) => logLines.push(line),
    });
    await provide({ ...server, inbox, logLines });
    await server.stop();
    await inbox.close();
  },
});
