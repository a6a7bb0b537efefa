import { Refusal } from '@fullside/core';
import type { MatchdaySheet } from '@fullside/core/wire';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db';
import { sheetTables, type Row, type SheetTable } from './rows';

export type TableDiff = { table: SheetTable; added: Row[]; changed: Row[]; removed: Row[] };

function diffTable(table: SheetTable, before: MatchdaySheet, after: MatchdaySheet): TableDiff {
  const keyOf = (row: Row) => table.key.map((column) => row[column]).join();
  const earlier = new Map(table.rowsOf(before).map((row) => [keyOf(row), row]));
  const rows = table.rowsOf(after);
  const kept = new Set(rows.map(keyOf));
  // The app makes some ids itself, and could send one twice.
  if (kept.size < rows.length) throw new Refusal('already_exists');

  const differs = (row: Row, was = row) => Object.keys(row).some((name) => row[name] !== was[name]);
  return {
    table,
    added: rows.filter((row) => !earlier.has(keyOf(row))),
    changed: rows.filter((row) => differs(row, earlier.get(keyOf(row)))),
    removed: [...earlier.values()].filter((row) => !kept.has(keyOf(row))),
  };
}

type Parts = {
  table: RawBuilder<unknown>;
  /** The rows, as a table named `r`. */
  given: RawBuilder<unknown>;
  columns: (prefix?: string) => RawBuilder<unknown>;
  sameKey: RawBuilder<unknown>;
};

const statements = {
  added: ({ table, given, columns }: Parts) =>
    sql`insert into ${table} (${columns()}) select ${columns()} from ${given}`,
  changed: ({ table, given, columns, sameKey }: Parts) =>
    sql`update ${table} t set (${columns()}) = (${columns('r.')}) from ${given} where ${sameKey}`,
  removed: ({ table, given, sameKey }: Parts) =>
    sql`delete from ${table} t using ${given} where ${sameKey}`,
};

function partsFor({ name, key }: SheetTable, rows: Row[]): Parts {
  const table = sql.raw(name);
  const names = Object.keys(rows[0] ?? {});
  return {
    table,
    given: sql`json_populate_recordset(null::${table}, ${JSON.stringify(rows)}) r`,
    columns: (prefix = '') => sql.raw(names.map((column) => prefix + column).join()),
    // The list of first keys keeps PostgreSQL on the index: it can't tell how few rows JSON holds.
    sameKey: sql`${sql.raw(key.map((column) => `t.${column} = r.${column}`).join(' and '))}
      and ${sql.raw(`t.${key[0]}`)} = any(${rows.map((row) => row[key[0] ?? ''])}::uuid[])`,
  };
}

/** Writes the rows that differ between two versions of a sheet, and returns that difference. */
export async function saveSheet(db: Db, before: MatchdaySheet, after: MatchdaySheet) {
  const diffs = sheetTables.map((table) => diffTable(table, before, after));
  // Removals go last, so that a player has left a team before the team's cascade reaches them.
  for (const step of ['added', 'changed', 'removed'] as const) {
    for (const { table, [step]: rows } of diffs) {
      if (rows.length > 0) await statements[step](partsFor(table, rows)).execute(db);
    }
  }
  return diffs.filter(
    ({ added, changed, removed }) => added.length + changed.length + removed.length > 0,
  );
}
