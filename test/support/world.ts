import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { searchable } from '@fullside/core';
import {
  call,
  createMovableClock,
  dropDatabase,
  ensureDatabase,
  signUp,
  startInbox,
  startLocalServer,
} from '@fullside/dev/server';
import { sweep } from '@fullside/server';
import { sql } from 'kysely';

/** A Monday. */
export const worldStart = '2027-01-11T12:00:00.000Z';

/** The real server on loopback, with a database, an SMTP inbox and a frozen clock of its own. */
export async function startWorld({ webRoot }: { webRoot?: string } = {}) {
  const databaseName = `fullside_test_${randomUUID().slice(0, 8)}`;
  const databaseUrl = await ensureDatabase(databaseName);
  const inbox = await startInbox();
  const clock = createMovableClock(worldStart);
  const settings = {
    databaseUrl,
    smtpUrl: inbox.smtpUrl,
    publicUrl: 'http://fullside.test',
    trustProxy: '127.0.0.1',
  };
  let server = await startLocalServer({ ...settings, clock, webRoot });
  const { url } = server;
  let people = 0;

  const world = {
    url,
    settings,
    clock,
    inbox,
    get app() {
      return server.app;
    },
    get db() {
      return server.app.context.db;
    },
    get pushes() {
      return server.pushes;
    },
    /** A request by nobody. */
    call: (method: string, path: string, body?: unknown, headers?: Record<string, string>) =>
      call(url + path, method, body, headers),
    signUp: (name: string) =>
      signUp(url, inbox, `${searchable(name).replace(/[^a-z]/g, '')}${++people}@example.com`, name),
    /** What the timer does each minute. */
    sweep: () => sweep(server.app.context),

    /** Waits until every notice has been delivered, without waiting out any back-off. */
    async deliverNotices() {
      const waiting = sql`update graphile_worker._private_jobs set run_at = now() returning pg_notify('jobs:insert', '')`;
      while ((await waiting.execute(world.db)).rows.length > 0) await setTimeout(50);
    },

    /** Stops the server, does the work while it is down, and starts it at the same address. */
    async restart(whileDown?: () => unknown) {
      await server.close();
      await whileDown?.();
      server = await startLocalServer({
        ...settings,
        clock,
        webRoot,
        port: Number(new URL(url).port),
      });
    },

    async close() {
      const closed = server.close();
      server.app.server.closeAllConnections();
      await closed;
      await inbox.close();
      await dropDatabase(databaseName);
    },
  };
  return world;
}

export type World = Awaited<ReturnType<typeof startWorld>>;
