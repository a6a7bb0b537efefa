import { hash } from 'node:crypto';
import { Refusal } from '@fullside/core';
import type { Viewer } from '@fullside/core/wire';
import { subMinutes } from 'date-fns/subMinutes';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../context';
import type { Db } from '../db';

export type Caller = { userId: string; sessionId: string };
export type Member = Viewer & { groupId: string; matchdayId: string | null };

const accessTokenMinutes = 60;

export const hashToken = (token: string) => hash('sha256', token);

export const groupItself = (id: string | null) => sql`select ${id}::uuid, null`;

/** The first use of a pair proves that its reply arrived, so the session's other pairs can go. */
export async function retireEarlierTokens(db: Db, pair: { id: string; sessionId: string }) {
  await sql`
    with this as (update tokens set used = true where id = ${pair.id} and not used returning id)
    delete from tokens using this where session_id = ${pair.sessionId} and used and tokens.id <> this.id
  `.execute(db);
}

/** Who holds the token and, in the same query, what they are in the group that `owner` selects. */
export async function identify(
  { db, clock }: Context,
  token: string,
  owner: RawBuilder<unknown> = groupItself(null),
) {
  const { rows } = await sql<Caller & { id: string; used: boolean; member: Member | null }>`
    select t.id, t.user_id, t.session_id, t.used, (
      select json_build_object(
        'membershipId', m.id, 'role', m.role, 'groupId', m.group_id, 'matchdayId', o.matchday_id)
      from (${owner}) o (group_id, matchday_id)
      join memberships m on m.group_id = o.group_id and m.user_id = t.user_id and m.active
      -- A draft exists for admins only.
      where m.role = 'admin'
        or not exists (select from matchdays where id = o.matchday_id::uuid and state = 'draft')
    ) as member
    from tokens t
    where t.access_hash = ${hashToken(token)}
      and t.issued_at > ${subMinutes(clock.now(), accessTokenMinutes)}
  `.execute(db);

  const [found] = rows;
  if (!found) throw new Refusal('signed_out');
  if (!found.used) await retireEarlierTokens(db, found);
  return { caller: { userId: found.userId, sessionId: found.sessionId }, member: found.member };
}
