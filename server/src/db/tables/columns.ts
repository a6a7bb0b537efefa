import type { ColumnType } from 'kysely';

/** Read as a Date; written as a Date or an ISO string. */
export type Timestamp = ColumnType<Date, Date | string, Date | string>;
