import { createHmac, randomInt } from 'node:crypto';
import { limits, Refusal } from '@fullside/core';
import { addMinutes } from 'date-fns/addMinutes';
import type { Context } from '../context';
import { refundTry, spendTry } from '../http';
import { renderMail } from '../mail';
import { startSession } from './sessions';
import { findOrCreateUser } from './users';

const codeMinutes = 10;
const triesPerCode = 5;

const hashCode = ({ settings }: Context, email: string, code: string) =>
  createHmac('sha256', settings.appSecret).update(`sign-in:${email}:${code}`).digest('hex');

export async function sendCode(context: Context, email: string, ip: string) {
  const { db, clock, log, mail } = context;
  const now = clock.now();
  const rateLimits = [
    // Enough for a hundred people on one Wi-Fi to need three codes each.
    { key: `code-ip:${ip}`, tries: 300, perMinutes: 60 },
    { key: `code-minute:${email}`, tries: 1, perMinutes: 1 },
    { key: `code-hour:${email}`, tries: 5, perMinutes: 60 },
  ];
  const code = String(randomInt(10 ** limits.signInCodeLength)).padStart(
    limits.signInCodeLength,
    '0',
  );
  const fresh = {
    codeHash: hashCode(context, email, code),
    tries: 0,
    expiresAt: addMinutes(now, codeMinutes),
  };

  await db.transaction().execute(async (transaction) => {
    for (const limit of rateLimits) await spendTry(transaction, now, limit);
    await transaction
      .insertInto('signInCodes')
      .values({ email, ...fresh })
      .onConflict((conflict) => conflict.column('email').doUpdateSet(fresh))
      .execute();
  });

  // Sent here and not by a job, so the code is never stored readable and a failure can be told.
  const heading = `${code} is your Fullside code`;
  const body = `It works once, for ${codeMinutes} minutes. If you didn't ask for it, ignore this mail.`;
  try {
    await mail.send({ to: email, subject: heading, ...renderMail({ heading, body }) });
  } catch (error) {
    log.warn(`A sign-in code could not be mailed: ${String(error)}`);
    // An unsent code costs no try, unless someone has already used it to guess.
    const unsent = await db
      .deleteFrom('signInCodes')
      .where('email', '=', email)
      .returning('tries')
      .executeTakeFirst();
    if (unsent?.tries === 0) for (const limit of rateLimits.slice(1)) await refundTry(db, limit);
    throw new Refusal('mail_failed');
  }
}

export async function verifyCode(context: Context, email: string, code: string) {
  const now = context.clock.now();
  // Returns rather than throws on a wrong code, so that the try is committed.
  const session = await context.db.transaction().execute(async (db) => {
    const stored = await db
      .updateTable('signInCodes')
      .set((row) => ({ tries: row('tries', '+', 1) }))
      .where('email', '=', email)
      .where('tries', '<', triesPerCode)
      .where('expiresAt', '>', now)
      .returning('codeHash')
      .executeTakeFirst();
    if (stored?.codeHash !== hashCode(context, email, code)) return null;

    await db.deleteFrom('signInCodes').where('email', '=', email).execute();
    return startSession(db, await findOrCreateUser(db, email, now), now);
  });
  if (!session) throw new Refusal('wrong_code');
  return session;
}
