import { Refusal } from '@fullside/core';
import AsyncLock from 'async-lock';
import type { FastifyReply } from 'fastify';
import { inChange, type Change } from '../db';
import { once, type StoredReply } from './idempotency';
import type { Member } from './identify';

// Writes to one matchday wait here, not on its row lock, where each would hold a connection.
const matchdayQueues = new AsyncLock({ maxPending: Infinity });

type Payload<Reply> = Reply extends { send: (payload: infer Sent) => unknown } ? Sent : never;

/**
 * The write path of every signed-in route: one transaction, replayed for a repeated
 * `Idempotency-Key`. A thrown refusal rolls the change back; a returned one commits it.
 */
export async function write<Reply extends FastifyReply>(
  reply: Reply,
  work: (change: Change) => Promise<NoInfer<Payload<Reply>> | Refusal>,
) {
  const { request, server } = reply;
  const member = request.member as Member | undefined;

  const perform = async (change: Change): Promise<StoredReply> => {
    const result = await work(change);
    return result instanceof Refusal
      ? { status: result.status, reply: JSON.stringify(result) }
      : { status: 200, reply: reply.serialize(result) as string };
  };
  const commit = () =>
    inChange(server.context, member?.membershipId ?? null, (change) =>
      once(request, change, () => perform(change)),
    );

  const stored = await (member?.matchdayId
    ? matchdayQueues.acquire(member.matchdayId, commit)
    : commit());
  const untyped: FastifyReply = reply;
  return untyped.code(stored.status).type('application/json').send(stored.reply) as never;
}
