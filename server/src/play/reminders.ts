import { isQuietHours } from '@fullside/core';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { sql } from 'kysely';
import { processEach } from '../batch';
import type { Context } from '../context';
import { inChange, type Db } from '../db';
import { notifyAbout } from '../notices';

const kind = 'matchday_unfinished';

// A matchday of short games runs for much longer than one `matchLengthMin`.
const graceHours = 3;
const maxAgeDays = 7;

type UnfinishedRow = {
  id: string;
  groupId: string;
  startsAt: Date;
  venue: string;
  timeZone: string;
};

/** An open matchday counts only if enough players were confirmed to have played it. */
async function loadUnfinishedMatchdays(db: Db, now: Date) {
  const { rows } = await sql<UnfinishedRow>`
    select d.id, d.group_id, d.starts_at, d.venue, g.time_zone
    from matchdays d join groups g on g.id = d.group_id
    where d.state in ('open', 'locked', 'live')
      and d.starts_at > ${subDays(now, maxAgeDays)}
      and d.starts_at + d.match_length_min * interval '1 minute' <= ${subHours(now, graceHours)}
      and (d.state <> 'open' or d.team_count * 2 <= (
        select count(*) from rsvps where matchday_id = d.id and status = 'in'))
      and not exists (select from notices where matchday_id = d.id and kind = ${kind})
  `.execute(db);
  return rows.map((row) => ({ ...row, startsAt: new Date(row.startsAt).toISOString() }));
}

export async function remindAdminsOfUnfinishedMatchdays(context: Context) {
  const now = context.clock.now();
  await processEach(context, await loadUnfinishedMatchdays(context.db, now), async (matchday) => {
    if (isQuietHours(now, matchday.timeZone)) return;
    await inChange(context, null, (change) =>
      notifyAbout(change, matchday, { kind, to: 'admins', onceKey: kind }),
    );
  });
}
