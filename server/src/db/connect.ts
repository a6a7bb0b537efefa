import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { Tables } from './tables';

/** The pool or a transaction. Inside a transaction, pass that down: the pool would deadlock. */
export type Db = Kysely<Tables>;

const maxPreparedStatements = 500;

const types = new pg.TypeOverrides();
// A calendar date stays text, or the process's zone would shift it.
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export function createPool(databaseUrl: string, max: number, onError: (error: Error) => void) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max,
    types,
    connectionTimeoutMillis: 10_000,
    statement_timeout: 30_000,
    idle_in_transaction_session_timeout: 60_000,
    // Compiling a query costs more than running any of ours.
    options: '-c jit=off',
  });
  pool.on('error', onError);
  // A client that is checked out reports a lost connection on itself, not on the pool.
  pool.on('connect', (client) => client.on('error', onError));
  return pool;
}

/** Kysely on the pool, with statements prepared: planning costs more than running most of them. */
export function createDb(pool: pg.Pool): Db {
  const names = new Map<string, string>();
  const nameOf = (text: string) => {
    if (!names.has(text) && names.size < maxPreparedStatements) names.set(text, `s${names.size}`);
    return names.get(text);
  };

  const connect = async () => {
    const client = await pool.connect();
    const query = (text: string, values: unknown[]) =>
      client.query({ text, values, name: values.length > 0 ? nameOf(text) : undefined });
    return { query, release: () => client.release() } as unknown as PostgresPoolClient;
  };

  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: { connect, end: () => pool.end() } }),
    plugins: [new CamelCasePlugin()],
  });
}
