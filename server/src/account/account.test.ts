import { randomUUID } from 'node:crypto';
import {
  createDuesGroup,
  createGroupWithHistory,
  createPhotoForm,
  createSolidPhoto,
  createTestGroup,
  findTablesContaining,
  startTestServer,
} from '@fullside/test';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.close());

const createKeyHeader = () => ({ 'Idempotency-Key': randomUUID() });
const uploadPhoto = async (user) =>
  user.put('/me/photo', createPhotoForm(await createSolidPhoto('red')));

test('a photo is visible to fellow members only', async () => {
  const { admin, members } = await createTestGroup(server, { memberCount: 1 });
  const outsider = await server.signUp('Olga');

  const { photoUrl } = await uploadPhoto(admin);

  expect((await members[0].request('GET', photoUrl)).status).toBe(200);
  expect((await outsider.request('GET', photoUrl)).status).toBe(404);
});

test.each([
  ['replacing', uploadPhoto],
  ['removing', (user) => user.delete('/me/photo')],
])('%s the photo deletes the old one', async (_, changePhoto) => {
  const user = await server.signUp('Rui');
  const { photoUrl } = await uploadPhoto(user);

  await changePhoto(user);

  expect((await user.request('GET', photoUrl)).status).toBe(404);
});

test('deleting an account that has played, voted and paid erases its personal data', async () => {
  const { admin, regular, path, getEntries } = await createGroupWithHistory(
    server,
    'Eusébio Ferreira',
  );
  const { photoUrl } = await uploadPhoto(regular);
  await regular.post('/devices', { token: 'device-token' });
  const [entry] = await getEntries();
  await admin.request(
    'POST',
    `${path}/ledger/${entry.id}/void`,
    { reason: 'Typo' },
    createKeyHeader(),
  );
  await admin.request(
    'PATCH',
    `${path}/members/${regular.membershipId}`,
    { skill: 9 },
    createKeyHeader(),
  );
  expect(await findTablesContaining(server, 'Eusébio')).toEqual([
    'idempotency_keys',
    'notices',
    'users',
  ]);

  await regular.delete('/me');

  for (const personalData of ['Eusébio', regular.email, regular.session.user.id, photoUrl]) {
    expect(await findTablesContaining(server, personalData)).toEqual([]);
  }
});

test('results and amounts of a deleted account stay under "Former player"', async () => {
  const { admin, regular, matchdayId, getEntries } = await createGroupWithHistory(server, 'Rui');

  await regular.delete('/me');

  const { topScorers } = await admin.get(`/matchdays/${matchdayId}/result`);
  expect(topScorers).toMatchObject([{ displayName: 'Former player', goals: 1 }]);
  expect(await getEntries()).toMatchObject([{ payerName: 'Former player', amount: '20.00' }]);
});

test('deletion also erases an earlier name from a group that the user has left', async () => {
  const { regular, path, submitPayment } = await createDuesGroup(server);
  await regular.patch('/me', { displayName: 'Coluna, Mário' });
  await submitPayment();
  await regular.patch('/me', { displayName: 'MC' });
  await regular.delete(`${path}/members/${regular.membershipId}`);

  await regular.delete('/me');

  expect(await findTablesContaining(server, 'Mário')).toEqual([]);
});

test("deletion keeps other players' names in notices", async () => {
  const { admin, regular } = await createGroupWithHistory(server, 'Rui');

  await regular.delete('/me');

  const notice = (await admin.get('/notices')).items.find(
    ({ kind }) => kind === 'awards_announced',
  );
  expect(notice.body).toContain('Ana, Former player');
});

test('a redacted reply is still replayed', async () => {
  const { admin, members, createMatchday } = await createTestGroup(server, { memberCount: 1 });
  const rsvpPath = `/matchdays/${(await createMatchday()).id}/rsvp`;
  const header = createKeyHeader();
  await admin.request('PUT', rsvpPath, { status: 'in' }, header);
  await members[0].delete('/me');

  const { body } = await admin.request('PUT', rsvpPath, { status: 'in' }, header);

  expect(body.players.map(({ displayName }) => displayName)).toEqual(['Ana', 'Former player']);
});

test('a deleted account cannot be restored to a group', async () => {
  const { id, admin, members } = await createTestGroup(server, { memberCount: 1 });
  const memberPath = `/groups/${id}/members/${members[0].membershipId}`;
  await admin.delete(memberPath);

  await members[0].delete('/me');

  expect((await admin.request('POST', `${memberPath}/restore`)).status).toBe(404);
});

test("a group's last admin cannot delete their account", async () => {
  const { admin } = await createTestGroup(server);

  const { body } = await admin.request('DELETE', '/me');

  expect(body).toMatchObject({ code: 'last_admin', params: { group: 'Tuesday Football' } });
});
