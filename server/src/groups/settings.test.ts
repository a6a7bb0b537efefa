import {
  createDuesGroup,
  createTestGroup,
  getMembershipIds,
  startTestServer,
} from '@fullside/test';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.close());

test('a new group has normalized fields, a balance of 0 and its creator as admin', async () => {
  const user = await server.signUp('Ana');

  const group = await user.post('/groups', {
    name: ' Old  Boys ',
    currency: ' eur',
    timeZone: 'europe/lisbon',
  });

  expect(group).toMatchObject({
    name: 'Old Boys',
    currency: 'EUR',
    timeZone: 'Europe/Lisbon',
    balance: '0.00',
    priorityWindowHours: 0,
    inviteCode: expect.stringMatching(/^[A-HJKMNP-Z2-9]{6}$/),
    viewer: { role: 'admin' },
  });
});

test('every setting is saved', async () => {
  const { id, admin } = await createTestGroup(server);
  const settings = {
    name: 'Friday Five',
    currency: 'UAH',
    timeZone: 'Europe/Kyiv',
    checkInEnabled: true,
    checkInWindowMin: 45,
    defaultSpotLimit: 14,
    priorityWindowHours: 48,
    monthlyDues: '250.50',
    rules: 'No slide tackles.\nBring a bib.',
  };

  await admin.patch(`/groups/${id}`, settings);

  expect(await admin.get(`/groups/${id}`)).toMatchObject(settings);
});

test.each([
  ['name', ' '],
  ['currency', 'EURO'],
  ['timeZone', 'Mars/Olympus'],
  ['timeZone', '+01:00'],
  ['defaultSpotLimit', 61],
  ['priorityWindowHours', 169],
])('%s %j is refused by name', async (field, value) => {
  const { id, admin } = await createTestGroup(server);

  const response = await admin.request('PATCH', `/groups/${id}`, { [field]: value });

  expect(response).toMatchObject({ status: 400, body: { params: { field } } });
});

test('only admins see the invite code', async () => {
  const { id, members } = await createTestGroup(server, { memberCount: 1 });

  expect(await members[0].get(`/groups/${id}`)).toMatchObject({ inviteCode: null });
});

test('a currency change keeps the nominal dues', async () => {
  const { admin, path } = await createDuesGroup(server);

  expect(await admin.patch(path, { currency: 'JPY' })).toMatchObject({ monthlyDues: '20' });
});

test('the currency cannot change once money is recorded', async () => {
  const { admin, path, addEntry } = await createDuesGroup(server);
  await addEntry();

  const response = await admin.request('PATCH', path, { currency: 'USD' });

  expect(response).toMatchObject({ status: 409, body: { code: 'currency_in_use' } });
});

test('turning priority off promotes the waiting non-regulars', async () => {
  const group = await createTestGroup(server, {
    memberCount: 1,
    settings: { priorityWindowHours: 24 },
  });
  const { id } = await group.createMatchday({}, group.members);

  await group.admin.patch(`/groups/${group.id}`, { priorityWindowHours: 0 });

  expect((await group.members[0].get('/notices')).items[0].kind).toBe('promoted');
  const { confirmed } = await group.admin.get(`/matchdays/${id}`);
  expect(getMembershipIds(confirmed)).toEqual(getMembershipIds(group.members));
});
