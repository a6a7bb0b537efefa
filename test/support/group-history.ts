import { createPhotoForm } from '@fullside/dev/server';
import { addHours } from 'date-fns';
import { sql } from 'kysely';
import { createDuesGroup, createReceiptImage } from './finances';
import { createFinishedMatchday, createSolidPhoto, uploadCover } from './results';
import type { TestServer } from './test-server';
import { createTestTournament } from './tournaments';

/**
 * Creates a group in which `regular` has scored, voted, won an award, paid with a receipt, and is
 * in a tournament's squad. Advances the clock past the voting window.
 */
export async function createGroupWithHistory(server: TestServer, regularName: string) {
  const duesGroup = await createDuesGroup(server);
  const { admin, regular, nonRegular } = duesGroup;
  const fourth = await duesGroup.addMember(await server.signUp('Diogo'));
  const group = { ...duesGroup, players: [...duesGroup.players, fourth] };
  await regular.patch('/me', { displayName: regularName });

  const { id: matchdayId } = await createFinishedMatchday(group, {
    teams: [
      [admin, regular],
      [nonRegular, fourth],
    ],
    games: [{ events: [{ player: regular, assist: admin }] }],
  });
  await uploadCover(admin, matchdayId, await createSolidPhoto('green'));
  const votesPath = `/matchdays/${matchdayId}/votes`;
  await regular.post(votesPath, { category: 'mvp', nomineeId: admin.membershipId });
  await admin.post(votesPath, { category: 'mvp', nomineeId: regular.membershipId });
  server.clock.set(addHours(server.clock.now(), 25).toISOString());
  await server.runSweep();

  const payment = await group.submitPayment();
  await regular.put(`/payments/${payment.id}/receipt`, createPhotoForm(await createReceiptImage()));
  await admin.post(`/payments/${payment.id}/confirm`);
  const tournament = await createTestTournament(group, 'league', 2);
  return { ...group, matchdayId, tournament };
}

/** Returns the names of the tables in which any column of any row contains `text`. */
export async function findTablesContaining({ db }: TestServer, text: string) {
  const tables = await db.introspection.getTables();
  const tableNames: string[] = [];
  for (const { name } of tables.filter((table) => table.schema === 'public' && !table.isView)) {
    const { rows } = await sql`
      select from ${sql.table(name)} r where strpos(r::text, ${text}) > 0 limit 1
    `.execute(db);
    if (rows.length > 0) tableNames.push(name);
  }
  return tableNames;
}
