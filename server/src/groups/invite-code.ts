import { randomInt } from 'node:crypto';
import { inviteCodeAlphabet, limits, Refusal } from '@fullside/core';
import type { Context } from '../context';
import type { Change, Db } from '../db';
import { refundTry, spendTry } from '../http';

const generateCharacter = () => inviteCodeAlphabet[randomInt(inviteCodeAlphabet.length)];

const findGroupByCode = (db: Db, code: string) =>
  db.selectFrom('groups').select('id').where('inviteCode', '=', code).executeTakeFirst();

export async function generateInviteCode(db: Db): Promise<string> {
  const code = Array.from({ length: limits.inviteCodeLength }, generateCharacter).join('');
  return (await findGroupByCode(db, code)) ? generateInviteCode(db) : code;
}

export async function regenerateInviteCode({ db, publish }: Change, groupId: string) {
  const inviteCode = await generateInviteCode(db);
  await db.updateTable('groups').set({ inviteCode }).where('id', '=', groupId).execute();
  publish({ type: 'resync', groupId });
}

/** Returns the group's id. Runs outside the request's transaction, so a failed attempt counts. */
export async function resolveInviteCode({ db, clock }: Context, userId: string, code: string) {
  const rateLimit = { key: `invite:${userId}`, tries: 10, perMinutes: 60 };
  await spendTry(db, clock.now(), rateLimit);
  const group = await findGroupByCode(db, code);
  if (!group) throw new Refusal('wrong_invite_code');
  await refundTry(db, rateLimit);
  return group.id;
}
