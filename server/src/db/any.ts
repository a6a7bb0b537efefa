import { sql } from 'kysely';

/** For `where(column, '=', anyOf(ids))`: one statement for any number of ids, none included. */
export const anyOf = (ids: readonly string[]) => sql<string>`any(${ids}::uuid[])`;
