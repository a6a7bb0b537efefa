export { anyOf } from './any';
export { changesChannel, inChange, type Broadcast, type Change } from './change';
export { createDb, createPool, type Db } from './connect';
export { errorCodes } from './error-codes';
export { migrate } from './migrate';
export type { Tables } from './tables';
export type { PhotoKind } from './tables/groups';
