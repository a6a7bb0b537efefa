import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { sql } from 'kysely';
import pg from 'pg';
import type { Context } from '../context';
import { changesChannel, type Broadcast } from '../db';
import type { Rooms } from './rooms';

const retryMs = 500;

/** After a gap in notifications: closes the sockets of former members, and resyncs the others. */
async function resyncSockets({ db }: Context, rooms: Rooms) {
  const { rows } = await sql<{ groupId: string; userId: string }>`
    select "groupId", "userId"
    from json_to_recordset(${JSON.stringify(rooms.listSubscribers())}) as l ("groupId" uuid, "userId" uuid)
    where not exists (select from memberships where group_id = "groupId" and user_id = "userId" and active)
  `.execute(db);
  for (const former of rows) rooms.broadcast({ type: 'resync', ...former, disconnect: true });
  rooms.resyncAll();
}

/** Receives every process's commits through LISTEN. Returns the function that stops listening. */
export async function listenForChanges(context: Context, rooms: Rooms) {
  const { log, settings } = context;
  const stopping = new AbortController();
  const { signal } = stopping;
  const warn = (error: Error) => signal.aborted || log.warn(`Change feed: ${error.message}`);

  async function listenUntilDisconnected(onListening: () => void) {
    const client = new pg.Client({
      connectionString: settings.databaseUrl,
      // This connection only receives, so without probes a dead peer would go unnoticed.
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
      connectionTimeoutMillis: 10_000,
    });
    client.on('error', warn);
    client.on('notification', ({ payload = '' }) =>
      rooms.broadcast(JSON.parse(payload) as Broadcast),
    );
    try {
      await client.connect();
      const start = client
        .query(`listen ${changesChannel}`)
        .then(() => resyncSockets(context, rooms));
      await Promise.all([start.then(onListening), once(client, 'end', { signal })]);
    } finally {
      await client.end();
    }
  }

  async function runReconnectLoop(onListening: () => void) {
    while (!signal.aborted) {
      await listenUntilDisconnected(onListening).catch(warn);
      await setTimeout(retryMs, undefined, { signal }).catch(warn);
    }
  }

  return new Promise<() => Promise<void>>((resolve) => {
    const stopped: Promise<void> = runReconnectLoop(() =>
      resolve(() => {
        stopping.abort();
        return stopped;
      }),
    );
  });
}
