import { setTimeout } from 'node:timers/promises';
import { Logger, run, runMigrations } from 'graphile-worker';
import { sql } from 'kysely';
import type { Context } from './context';
import { createPool } from './db';
import { noticeTasks } from './notices';
import { sweep } from './sweep';

/** Starts this process's share of the job queue: notice deliveries, and the sweep each minute. */
export async function startJobs(context: Context) {
  const { db, log, settings } = context;
  const pgPool = createPool(settings.databaseUrl, 4, (error) => log.warn(error.message));
  const logger = new Logger(() => (level, message) => {
    if (['error', 'warning'].includes(level)) log.warn(message);
  });

  // The queue's own first migration fails when two processes start on an empty database at once.
  await db.transaction().execute(async (transaction) => {
    await sql`select pg_advisory_xact_lock(hashtext('job queue schema'))`.execute(transaction);
    await runMigrations({ pgPool, logger });
  });

  const runner = await run({
    pgPool,
    logger,
    concurrency: 4,
    noHandleSignals: true,
    crontab: '* * * * * sweep ?max=1',
    taskList: { ...noticeTasks(context), sweep: () => sweep(context) },
  });

  return {
    async stop() {
      await runner.stop();
      // The runner doesn't await a job's completion query, and `end` abandons queued queries.
      while (pgPool.waitingCount > 0) await setTimeout(10);
      await pgPool.end();
    },
  };
}
