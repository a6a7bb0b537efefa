import { Refusal } from '@fullside/core';
import type { MatchdaySheet } from '@fullside/core/wire';
import { sql } from 'kysely';
import type { Db } from '../db';
import { sheetJson } from './sheet-json';

/** Any number of matchdays in one query, in the order of their ids. Unknown ids are left out. */
export async function loadSheets(db: Db, ids: readonly string[]) {
  if (ids.length === 0) return [];
  // With an array parameter, PostgreSQL would plan this large query again on every call.
  // As text, so that the rows skip the camel-case plugin: the keys are right already.
  const { rows } = await sql<{ sheet: string }>`
    select ${sheetJson}::text as sheet
    from matchdays d join groups g on g.id = d.group_id
    where d.id in (${sql.join(ids)})
  `.execute(db);
  return rows
    .map((row) => JSON.parse(row.sheet) as MatchdaySheet)
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}

export function onlySheet([sheet]: MatchdaySheet[]) {
  if (!sheet) throw new Refusal('not_found');
  return sheet;
}
