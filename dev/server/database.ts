import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

// Debian's PostgreSQL knows the system's users on its socket only; other builds listen on loopback.
const debianSocket = '/var/run/postgresql';
const localHost = existsSync(debianSocket) ? encodeURIComponent(debianSocket) : 'localhost';
const serverUrl =
  process.env.DATABASE_URL ??
  `postgres://${encodeURIComponent(userInfo().username)}@${localHost}/postgres`;

const duplicateDatabase = '42P04';

async function runOnServer(statement: string) {
  const client = new pg.Client(serverUrl);
  try {
    await client.connect();
    await client.query(statement);
  } catch (cause) {
    if (cause instanceof pg.DatabaseError && cause.code === duplicateDatabase) return;
    throw new Error(
      `PostgreSQL said: ${String(cause)}\nStart PostgreSQL, or set DATABASE_URL to a user who may create databases, like postgres://user:password@localhost/postgres`,
    );
  } finally {
    await client.end();
  }
}

/** Creates the database unless it exists, on the server of `DATABASE_URL` or the local one. */
export async function ensureDatabase(name: string) {
  await runOnServer(`create database ${pg.escapeIdentifier(name)}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return url.href;
}

export const dropDatabase = (name: string) =>
  runOnServer(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
