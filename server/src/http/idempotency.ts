import { Refusal } from '@fullside/core';
import { id } from '@fullside/core/wire';
import { subDays } from 'date-fns/subDays';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import type { Change } from '../db';

export type StoredReply = { status: number; reply: string };

// Longer than a phone plausibly stays closed between a lost reply and its retry.
const keptDays = 90;

const badKey = (problem: string) =>
  new Refusal('invalid_input', { problem: `Idempotency-Key: ${problem}` });

/** With an `Idempotency-Key`, does the work once and replays its reply from then on. */
export async function once(
  request: FastifyRequest,
  { db, now }: Change,
  work: () => Promise<StoredReply>,
): Promise<StoredReply> {
  const header = request.headers['idempotency-key'];
  if (header === undefined) return work();

  const key = id.safeParse(header).data;
  if (!key) throw badKey('must be a UUID');
  const row = { userId: request.caller.userId, key };
  const requestLine = `${request.method} ${request.url}`;

  // A twin that is still under way holds this row, so we wait here and then read its reply.
  const earlier = await db
    .insertInto('idempotencyKeys')
    .values({ ...row, request: requestLine, createdAt: now })
    .onConflict((conflict) => conflict.columns(['userId', 'key']).doUpdateSet({ key }))
    .returning(['request', 'status', 'reply'])
    .executeTakeFirstOrThrow();
  if (earlier.request !== requestLine) throw badKey('was used for another request');
  if (earlier.status && earlier.reply) return { status: earlier.status, reply: earlier.reply };

  const stored = await work();
  await db
    .updateTable('idempotencyKeys')
    .set(stored)
    .where((where) => where.and(row))
    .execute();
  return stored;
}

export async function deleteOldReplies({ db, clock }: Context) {
  await db
    .deleteFrom('idempotencyKeys')
    .where('createdAt', '<', subDays(clock.now(), keptDays))
    .execute();
}
