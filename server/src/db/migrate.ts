import { Migrator, sql, type Migration } from 'kysely';
import type { Db } from './connect';
import { accounts } from './migrations/001-accounts';
import { groups } from './migrations/002-groups';
import { tournaments } from './migrations/003-tournaments';
import { matchdays } from './migrations/004-matchdays';
import { games } from './migrations/005-games';
import { finances } from './migrations/006-finances';
import { notices } from './migrations/007-notices';

const script = (statements: string): Migration => ({
  up: async (db) => void (await sql.raw(statements).execute(db)),
});

// A released migration never changes: add the next one.
const migrations = {
  '001-accounts': script(accounts),
  '002-groups': script(groups),
  '003-tournaments': script(tournaments),
  '004-matchdays': script(matchdays),
  '005-games': script(games),
  '006-finances': script(finances),
  '007-notices': script(notices),
};

export async function migrate(db: Db) {
  const provider = { getMigrations: () => Promise.resolve(migrations) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw new Error('The database could not be migrated.', { cause: error });
}
