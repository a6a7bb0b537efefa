import type { SocketMessage } from '@fullside/core/wire';
import { sql } from 'kysely';
import pg from 'pg';
import type { Db } from './connect';
import { errorCodes } from './error-codes';

export const changesChannel = 'fullside_changes';

const maxAttempts = 3;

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

type ChangeContext = { db: Db; clock: { now: () => Date } };

function runTransaction<Result>(
  { db, clock }: ChangeContext,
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

/** Deleting an account or merging members can conflict with any write that references the row. */
function isRetryable(error: unknown) {
  if (!(error instanceof pg.DatabaseError)) return false;
  return (
    error.code === errorCodes.deadlockDetected || error.code === errorCodes.foreignKeyViolation
  );
}

/** Runs `work` in a transaction. It can be retried, so it must have no effect outside `change`. */
export async function inChange<Result>(
  context: ChangeContext,
  actorId: string | null,
  work: (change: Change) => Promise<Result>,
) {
  for (let attempt = 1; ; attempt++) {
    try {
      return await runTransaction(context, actorId, work);
    } catch (error) {
      if (attempt === maxAttempts || !isRetryable(error)) throw error;
    }
  }
}
