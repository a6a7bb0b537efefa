import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { searchable } from '@fullside/core';
import {
  createMovableClock,
  dropDatabase,
  ensureDatabase,
  sendRequest,
  signUp,
  startInbox,
  startLocalServer,
} from '@fullside/dev/server';
import { sweep } from '@fullside/server';
import { sql } from 'kysely';

/** The initial value of every test server's clock: a Monday. */
export const initialTime = '2027-01-11T12:00:00.000Z';

/** Starts the real server on loopback, with its own database, SMTP inbox and frozen clock. */
export async function startTestServer({ webRoot }: { webRoot?: string } = {}) {
  const databaseName = `fullside_test_${randomUUID().slice(0, 8)}`;
  const databaseUrl = await ensureDatabase(databaseName);
  const inbox = await startInbox();
  const clock = createMovableClock(initialTime);
  const settings = {
    databaseUrl,
    smtpUrl: inbox.smtpUrl,
    publicUrl: 'http://fullside.test',
    trustProxy: '127.0.0.1',
  };
  let instance = await startLocalServer({ ...settings, clock, webRoot });
  const { url } = instance;
  let userCount = 0;

  return {
    url,
    settings,
    clock,
    inbox,
    get app() {
      return instance.app;
    },
    get db() {
      return instance.app.context.db;
    },
    get pushes() {
      return instance.pushes;
    },

    /** Sends an unauthenticated request. */
    request: (method: string, path: string, body?: unknown, headers?: Record<string, string>) =>
      sendRequest(url + path, method, body, headers),

    signUp(displayName: string) {
      const localPart = searchable(displayName).replace(/[^a-z]/g, '');
      return signUp(url, inbox, `${localPart}${++userCount}@example.com`, displayName);
    },

    /** Runs the tasks that the cron job runs each minute. */
    runSweep: () => sweep(instance.app.context),

    /** Resolves when the job queue is empty. Jobs in back-off are retried immediately. */
    async drainJobs() {
      const reschedule = sql`update graphile_worker._private_jobs set run_at = now() returning pg_notify('jobs:insert', '')`;
      while ((await reschedule.execute(instance.app.context.db)).rows.length > 0)
        await setTimeout(50);
    },

    /** Stops the server, awaits `whileStopped`, and starts it on the same port. */
    async restart(whileStopped?: () => unknown) {
      await instance.close();
      await whileStopped?.();
      const port = Number(new URL(url).port);
      instance = await startLocalServer({ ...settings, clock, webRoot, port });
    },

    async close() {
      const closed = instance.close();
      instance.app.server.closeAllConnections();
      await closed;
      await inbox.close();
      await dropDatabase(databaseName);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
