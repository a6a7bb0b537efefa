import { formatKickoff } from '@fullside/core';
import type { MatchdaySheet } from '@fullside/core/wire';
import { sql } from 'kysely';
import { anyOf, type Change } from '../db';
import { noticeTexts, type NoticeKind, type NoticeParams } from './texts';

type Message = {
  kind: NoticeKind;
  /** Membership ids; the admins; or every member but the one who caused it. */
  to: readonly string[] | 'admins' | 'others';
  params?: NoticeParams;
  /** With one, a user gets this kind of notice once for each matchday and key. */
  onceKey?: string;
};

function recipients({ actorId }: Change, to: Message['to']) {
  if (to === 'admins') return sql`role = 'admin'`;
  if (to === 'others') return sql`id is distinct from ${actorId}`;
  return sql`id = ${anyOf(to)}`;
}

/** Writes notices and their delivery jobs in the cause's transaction. Returns how many are new. */
export async function notify(
  change: Change,
  notice: Message & { groupId: string; matchdayId?: string },
) {
  const { kind, to, groupId, matchdayId = null, params = {}, onceKey = null } = notice;
  const enqueue = (task: string) =>
    sql`(graphile_worker.add_job(${sql.lit(task)}, json_build_object('id', w.id))).id`;

  const { rows } = await sql<{ id: string; userId: string }>`
    with w as (
      insert into notices (user_id, group_id, matchday_id, kind, params, once_key, created_at)
      select user_id, group_id, ${matchdayId}, ${kind}, ${JSON.stringify(params)}, ${onceKey}, ${change.now}
      from memberships
      where group_id = ${groupId} and active and user_id is not null and ${recipients(change, to)}
      on conflict do nothing
      returning id, user_id
    )
    select w.id, w.user_id,
      case when ${noticeTexts[kind].byMail ?? false} then ${enqueue('mailNotice')} end as mail_job,
      case when exists (select from devices where user_id = w.user_id)
        then ${enqueue('pushNotice')} end as push_job
    from w
  `.execute(change.db);

  for (const { id, userId } of rows)
    change.publish({ type: 'notice.created', groupId, noticeId: id, userId });
  return rows.length;
}

/** A notice that opens the matchday, and whose text can use `{{kickoff}}` and `{{venue}}`. */
export function notifyAbout(
  change: Change,
  matchday: Pick<MatchdaySheet, 'id' | 'groupId' | 'startsAt' | 'timeZone' | 'venue'>,
  message: Message,
) {
  const { id, groupId, startsAt, timeZone, venue } = matchday;
  const params = { kickoff: formatKickoff(startsAt, timeZone), venue, ...message.params };
  return notify(change, { ...message, groupId, matchdayId: id, params });
}
