import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { createTestGroup, startTestServer } from '@fullside/test';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.close());
// The command reads the system clock.
server.clock.set(new Date());

const scriptPath = fileURLToPath(new URL('../grant-pro.ts', import.meta.url));
const dayMs = 24 * 60 * 60 * 1000;

const runCommand = (args, databaseUrl = server.settings.databaseUrl) =>
  promisify(execFile)(process.execPath, ['--import', 'tsx', scriptPath, ...args], {
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });

async function getRemainingDays({ admin, id }) {
  const { expiresAt } = await admin.get(`/groups/${id}/plan`);
  return Math.round((Date.parse(expiresAt) - Date.now()) / dayMs);
}

const matchFailure = (message) => ({ code: 1, stderr: expect.stringContaining(message) });

test('grants Pro by invite code in any case', async () => {
  const group = await createTestGroup(server);
  const { stdout } = await runCommand([group.inviteCode.toLowerCase(), '30']);

  expect(stdout).toContain('"Tuesday Football" has Pro until');
  expect(await getRemainingDays(group)).toBe(30);
});

test('a second grant by group id extends the first', async () => {
  const group = await createTestGroup(server);
  await runCommand([group.id, '30']);
  await runCommand([group.id, '10']);

  expect(await getRemainingDays(group)).toBe(40);
});

test.each([
  [[], 'Usage: npm run grant-pro -- <group id or invite code> <days>'],
  [['ABCDEF', '1.5'], '<days> must be an integer from 1 to 36500, not "1.5".'],
  [['ABCDEF', '30'], 'No group has the id or invite code "ABCDEF".'],
])('the arguments %j fail with "%s"', async (args, message) => {
  await expect(runCommand(args)).rejects.toMatchObject(matchFailure(message));
});

test('a database that does not exist fails with the name of the setting', async () => {
  const databaseUrl = server.settings.databaseUrl.replace('fullside_test_', 'fullside_missing_');
  await expect(runCommand(['ABCDEF', '30'], databaseUrl)).rejects.toMatchObject(
    matchFailure("The database at DATABASE_URL can't be used"),
  );
});
