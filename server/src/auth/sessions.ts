import { randomBytes, randomUUID } from 'node:crypto';
import { Refusal } from '@fullside/core';
import type { Session } from '@fullside/core/wire';
import { subYears } from 'date-fns/subYears';
import type { Context } from '../context';
import type { Db } from '../db';
import { hashToken, retireEarlierTokens, type Caller } from '../http';
import { readUser } from './users';

// A session ends only after a year without any use.
const oldestLiveIssue = (now: Date) => subYears(now, 1);

const newToken = () => randomBytes(32).toString('base64url');

async function issueTokens(db: Db, { userId, sessionId }: Caller, now: Date): Promise<Session> {
  const [token, refreshToken] = [newToken(), newToken()];
  await db
    .insertInto('tokens')
    .values({
      userId,
      sessionId,
      accessHash: hashToken(token),
      refreshHash: hashToken(refreshToken),
      used: false,
      issuedAt: now,
    })
    .execute();
  return { token, refreshToken, user: await readUser(db, userId) };
}

export const startSession = (db: Db, userId: string, now: Date) =>
  issueTokens(db, { userId, sessionId: randomUUID() }, now);

/** The old pair keeps working until the new one is used, so a lost reply signs nobody out. */
export function refreshSession({ db, clock }: Context, refreshToken: string) {
  const now = clock.now();
  return db.transaction().execute(async (transaction) => {
    const pair = await transaction
      .selectFrom('tokens')
      .select(['id', 'userId', 'sessionId'])
      .where('refreshHash', '=', hashToken(refreshToken))
      .where('issuedAt', '>', oldestLiveIssue(now))
      .executeTakeFirst();
    if (!pair) throw new Refusal('signed_out');
    await retireEarlierTokens(transaction, pair);
    return issueTokens(transaction, pair, now);
  });
}

export async function endSession(db: Db, { userId, sessionId }: Caller) {
  await db.deleteFrom('tokens').where('sessionId', '=', sessionId).execute();
  await db
    .deleteFrom('devices')
    .where((where) => where.and({ userId, sessionId }))
    .execute();
}

export async function deleteExpiredAccess({ db, clock }: Context) {
  const now = clock.now();
  await db.deleteFrom('signInCodes').where('expiresAt', '<=', now).execute();
  await db.deleteFrom('tokens').where('issuedAt', '<=', oldestLiveIssue(now)).execute();
}
