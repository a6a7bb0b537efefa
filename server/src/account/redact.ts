import { formerPlayerName } from '@fullside/core';
import { sql } from 'kysely';
import type { Db } from '../db';

/** The notice params that hold people's names, joined by `nameSeparator`. */
const nameParams = ['player', 'players'];
const nameSeparator = ', ';

/**
 * Replaces each name in the group's notices that none of its players has now. This also covers
 * names that the deleted account used earlier. Call it after the membership is anonymized.
 */
export async function redactNotices(db: Db, groupId: string) {
  const currentNames = sql`(select display_name from players where group_id = ${groupId})`;
  for (const param of nameParams) {
    const value = sql`params ->> ${sql.lit(param)}`;
    await sql`
      update notices set params = params || jsonb_build_object(${sql.lit(param)}, (
        select string_agg(
          case when name in ${currentNames} then name else ${formerPlayerName} end,
          ${nameSeparator} order by position)
        from unnest(string_to_array(${value}, ${nameSeparator})) with ordinality as names (name, position)))
      where group_id = ${groupId} and ${value} not in ${currentNames}
    `.execute(db);
  }
}

const redactedFields = {
  displayName: formerPlayerName,
  payerName: formerPlayerName,
  photoUrl: null,
  userId: null,
  email: undefined,
};

/** `ownIds` are the deleted user's membership id and payment ids. */
function redactReply(reply: string, ownIds: string[]) {
  return JSON.stringify(JSON.parse(reply), (_key, value: unknown) => {
    if (!(value instanceof Object)) return value;
    const fields: unknown[] = Object.values(value);
    if (!ownIds.some((id) => fields.includes(id))) return value;

    const replacements = Object.entries(redactedFields).filter(([field]) => field in value);
    return { ...value, ...Object.fromEntries(replacements) };
  });
}

/** Rewrites other users' idempotent replies. Deleting them would let a retry run twice. */
export async function redactStoredReplies(db: Db, groupId: string, membershipId: string) {
  const payments = await db
    .selectFrom('duesPayments')
    .select('id')
    .where((where) => where.and({ groupId, membershipId }))
    .execute();
  const ownIds = [membershipId, ...payments.map(({ id }) => id)];
  const groupUserIds = db.selectFrom('memberships').select('userId').where('groupId', '=', groupId);
  const rows = await db
    .selectFrom('idempotencyKeys')
    .select(['userId', 'key', 'reply'])
    .where('userId', 'in', groupUserIds)
    .where('reply', '~', ownIds.join('|'))
    .$narrowType<{ reply: string }>()
    .execute();
  const redacted = rows.map((row) => ({ ...row, reply: redactReply(row.reply, ownIds) }));

  await sql`
    update idempotency_keys k set reply = r.reply
    from json_to_recordset(${JSON.stringify(redacted)}) as r ("userId" uuid, key uuid, reply text)
    where k.user_id = r."userId" and k.key = r.key
  `.execute(db);
}
