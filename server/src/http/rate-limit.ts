import { Refusal } from '@fullside/core';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Db } from '../db';

export type RateLimit = { key: string; tries: number; perMinutes: number };

/**
 * Counts one try, and refuses once the window's are used up. Kept in PostgreSQL so that it holds
 * across processes. Hand it the pool if the try must count even when the request then fails.
 */
export async function spendTry(db: Db, now: Date, { key, tries, perMinutes }: RateLimit) {
  const expired = sql`rate_limits.resets_at <= ${now}`;
  const { hits, resetsAt } = await db
    .insertInto('rateLimits')
    .values({ key, hits: 1, resetsAt: addMinutes(now, perMinutes) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        hits: sql`case when ${expired} then 1 else rate_limits.hits + 1 end`,
        resetsAt: sql`case when ${expired} then excluded.resets_at else rate_limits.resets_at end`,
      }),
    )
    .returning(['hits', 'resetsAt'])
    .executeTakeFirstOrThrow();

  if (hits > tries) {
    const minutes = differenceInMinutes(resetsAt, now, { roundingMethod: 'ceil' });
    throw new Refusal('too_many_tries', { minutes });
  }
}

/** Gives back a try that turned out not to count. Spending first keeps parallel guesses out. */
export async function refundTry(db: Db, { key, tries }: RateLimit) {
  await db
    .updateTable('rateLimits')
    .set({ hits: sql`greatest(least(hits, ${tries}) - 1, 0)` })
    .where('key', '=', key)
    .execute();
}

export async function deleteExpiredLimits({ db, clock }: Context) {
  await db.deleteFrom('rateLimits').where('resetsAt', '<=', clock.now()).execute();
}
