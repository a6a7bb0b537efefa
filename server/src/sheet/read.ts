import { hasLockedTeams, settleSpots } from '@fullside/core';
import type { Matchday, MatchdaySheet, Viewer } from '@fullside/core/wire';
import { sql } from 'kysely';
import { processEach } from '../batch';
import type { Context } from '../context';
import { inChange } from '../db';
import { changeSheet } from './change';
import { loadSheets, onlySheet } from './load';

const settle = (context: Context, id: string) =>
  inChange(context, null, (change) => changeSheet(change, id));

/** Reads outside a transaction. A read that finds players due for promotion promotes them. */
export async function readSheets(context: Context, ids: readonly string[]) {
  const now = context.clock.now();
  const sheets: MatchdaySheet[] = [];
  for (const stored of await loadSheets(context.db, ids)) {
    const settled = settleSpots(stored, now);
    const promotes = settled.confirmed.length > stored.confirmed.length;
    sheets.push(promotes ? await settle(context, stored.id) : settled);
  }
  return sheets;
}

export const readSheet = (context: Context, id: string) =>
  readSheets(context, [id]).then(onlySheet);

export function toViewerMatchday({ membershipId, role }: Viewer, sheet: MatchdaySheet): Matchday {
  // The sums of several builds from the same players would reveal single ratings.
  const hidesStrength = role !== 'admin' && !hasLockedTeams(sheet);
  const teams = hidesStrength ? sheet.teams.map((team) => ({ ...team, strength: 0 })) : sheet.teams;
  return { ...sheet, teams, viewer: { membershipId, role } };
}

/** Promotes those who wait beside a free spot once the regulars' window has closed. */
export async function settleDueSheets(context: Context) {
  const { rows } = await sql<{ id: string }>`
    select d.id from matchdays d
    join groups g on g.id = d.group_id
    join rsvps r on r.matchday_id = d.id
    where d.state = 'open'
      and d.starts_at - g.priority_window_hours * interval '1 hour' <= ${context.clock.now()}
    group by d.id
    having bool_or(r.status = 'waitlist') and count(*) filter (where r.status = 'in') < d.spot_limit
  `.execute(context.db);
  await processEach(context, rows, ({ id }) => settle(context, id));
}
