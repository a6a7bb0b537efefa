import { Refusal } from '@fullside/core';
import type { MatchdaySheet } from '@fullside/core/wire';
import { sql, type CompiledQuery } from 'kysely';
import type { Db } from '../db';
import { sheetJson } from './sheet-json';

const queriesByIdCount = new Map<number, CompiledQuery<{ sheet: string }>>();

function compileSheetQuery(db: Db, ids: readonly string[]) {
  // With an array parameter, PostgreSQL would plan this large query again on every call.
  // The cast to text skips the camel-case plugin, since the keys are right already.
  const query =
    queriesByIdCount.get(ids.length) ??
    sql<{ sheet: string }>`
      select ${sheetJson}::text as sheet
      from matchdays d join groups g on g.id = d.group_id
      where d.id in (${sql.join(ids)})
    `.compile(db);
  queriesByIdCount.set(ids.length, query);
  return { ...query, parameters: ids };
}

/** Any number of matchdays in one query, in the order of their ids. Unknown ids are left out. */
export async function loadSheets(db: Db, ids: readonly string[]) {
  if (ids.length === 0) return [];
  const { rows } = await db.executeQuery<{ sheet: string }>(compileSheetQuery(db, ids));
  return rows
    .map((row) => JSON.parse(row.sheet) as MatchdaySheet)
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}

export function onlySheet([sheet]: MatchdaySheet[]) {
  if (!sheet) throw new Refusal('not_found');
  return sheet;
}
