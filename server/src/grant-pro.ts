import { formatInZone } from '@fullside/core';
import { createDb, createPool, errorCodes, inChange } from './db';
import { grantPro } from './plan';
import { DatabaseEnvironment, readEnvironment } from './settings';

const maxDayCount = 36_500;

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

function describeError({ code, message }: NodeJS.ErrnoException) {
  if (code === undefined) return message;
  if (code === errorCodes.undefinedTable) {
    return 'The database at DATABASE_URL has no Fullside tables. Use the address that the server uses.';
  }
  return `The database at DATABASE_URL can't be used: ${message || code}`;
}

const [idOrInviteCode, days, ...extraArguments] = process.argv.slice(2);
if (!idOrInviteCode || !days || extraArguments.length > 0) {
  exitWithError('Usage: npm run grant-pro -- <group id or invite code> <days>');
}
const dayCount = Number(days);
if (!/^\d+$/.test(days) || dayCount < 1 || dayCount > maxDayCount) {
  exitWithError(`<days> must be an integer from 1 to ${maxDayCount}, not "${days}".`);
}

const { DATABASE_URL } = readEnvironment(DatabaseEnvironment);
const db = createDb(createPool(DATABASE_URL, 1, (error) => exitWithError(describeError(error))));
const clock = { now: () => new Date() };

const { group, expiresAt } = await inChange({ db, clock }, null, (change) =>
  grantPro(change, idOrInviteCode, dayCount),
).catch((error: Error) => exitWithError(describeError(error)));
await db.destroy();

const expiry = formatInZone(expiresAt, group.timeZone, 'd MMM yyyy, HH:mm');
console.log(`"${group.name}" has Pro until ${expiry} (${group.timeZone}).`);
