import type { SocketMessage } from '@fullside/core/wire';
import { sql } from 'kysely';
import type { Db } from './connect';

export const changesChannel = 'fullside_changes';

/** A socket message on its way to every server process. */
export type Broadcast = SocketMessage & {
  /** Deliver it to this user's sockets only. */
  userId?: string;
  /** Then close those sockets: their user no longer belongs to the group. */
  disconnect?: boolean;
};

/** One transaction, the time it happens at, and what the sockets hear once it commits. */
export type Change = {
  db: Db;
  now: Date;
  /** The membership of whoever asked for it; null for the timer and outside a group. */
  actorId: string | null;
  publish: (message: Broadcast) => void;
};

export function inChange<Result>(
  { db, clock }: { db: Db; clock: { now: () => Date } },
  actorId: string | null,
  work: (change: Change) => Promise<Result>,
) {
  return db.transaction().execute(async (transaction) => {
    const payloads = new Set<string>();
    const publish = (message: Broadcast) => void payloads.add(JSON.stringify(message));
    const result = await work({ db: transaction, now: clock.now(), actorId, publish });
    if (payloads.size > 0) {
      await sql`select pg_notify(${changesChannel}, unnest(${[...payloads]}::text[]))`.execute(
        transaction,
      );
    }
    return result;
  });
}
