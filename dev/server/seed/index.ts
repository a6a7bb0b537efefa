import {
  dropDatabase,
  ensureDatabase,
  getDatabaseUrl,
  hasDatabase,
  renameDatabase,
} from '../database';
import { startLocalServer } from '../local-server';
import { createMovableClock } from '../stand-ins/clock';
import { startInbox } from '../stand-ins/inbox';
import { seedSampleGroup } from './sample-group';

const databaseName = 'fullside_dev';
// Renamed when the seed is complete, so an interrupted seed never leaves partial data.
const stagingDatabaseName = 'fullside_dev_staging';

async function seedDatabase(databaseUrl: string) {
  const clock = createMovableClock(new Date());
  const inbox = await startInbox();
  const server = await startLocalServer({
    databaseUrl,
    clock,
    smtpUrl: inbox.smtpUrl,
    publicUrl: 'http://localhost',
  });
  await seedSampleGroup({ url: server.url, inbox, clock });
  await server.runSweep();
  await server.close();
  await inbox.close();
}

/** Returns the dev database's URL. Creates and seeds the database if it doesn't exist. */
export async function prepareDevDatabase() {
  if (!(await hasDatabase(databaseName))) {
    console.log(`Creating the database ${databaseName} with sample data…`);
    await dropDatabase(stagingDatabaseName);
    await seedDatabase(await ensureDatabase(stagingDatabaseName));
    await renameDatabase(stagingDatabaseName, databaseName);
  }
  return getDatabaseUrl(databaseName);
}
