import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

// Debian's PostgreSQL knows the system's users on its socket only; other builds listen on loopback.
const debianSocket = '/var/run/postgresql';
const localHost = existsSync(debianSocket) ? encodeURIComponent(debianSocket) : 'localhost';
const serverUrl =
  process.env.DATABASE_URL ??
  `postgres://${encodeURIComponent(userInfo().username)}@${localHost}/postgres`;

async function executeStatement(statement: string, values?: string[]) {
  const client = new pg.Client(serverUrl);
  try {
    await client.connect();
    return await client.query(statement, values);
  } catch (cause) {
    throw new Error(
      `PostgreSQL failed: ${String(cause)}\nStart PostgreSQL, or set DATABASE_URL to a role with CREATEDB, like postgres://user:password@localhost/postgres`,
    );
  } finally {
    await client.end();
  }
}

/** The URL of database `name` on the server of `DATABASE_URL`, or on the local server. */
export function getDatabaseUrl(name: string) {
  const url = new URL(serverUrl);
  url.pathname = name;
  return url.href;
}

export async function hasDatabase(name: string) {
  const { rowCount } = await executeStatement('select from pg_database where datname = $1', [name]);
  return rowCount === 1;
}

/** Creates database `name` unless it exists, and returns its URL. */
export async function ensureDatabase(name: string) {
  if (!(await hasDatabase(name)))
    await executeStatement(`create database ${pg.escapeIdentifier(name)}`);
  return getDatabaseUrl(name);
}

export async function renameDatabase(name: string, newName: string) {
  await executeStatement(
    `alter database ${pg.escapeIdentifier(name)} rename to ${pg.escapeIdentifier(newName)}`,
  );
}

export async function dropDatabase(name: string) {
  await executeStatement(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}
