import { readFile } from 'node:fs/promises';
import { addHours } from 'date-fns';
import {
  auditScreen,
  createTestGroup,
  expect,
  getButton,
  getDialog,
  getVisibleText,
  test,
} from '../browser';

const getStatus = (page) => page.getByTestId('viewer-status');
const getList = (page, kind) => page.getByTestId(`list-${kind}`);

test('Check 2: the 11th In on 10 spots is first on the waitlist', async ({ server, openApp }) => {
  const { players, createMatchday } = await createTestGroup(server, { memberCount: 10 });
  const { id } = await createMatchday({ spotLimit: 10 }, players.slice(0, 10));
  const page = await openApp(players[10], `/matchday/${id}`);

  await getButton(page, 'In').click();

  await expect(getStatus(page)).toContainText('1st on the waitlist');
  await expect(getList(page, 'waitlist')).toHaveText(/^1.*Kofi/);
  await auditScreen(page, 'matchday-waitlist');
});

test('Check 3: an Out promotes the waiting player, who gets a push', async ({
  server,
  openApp,
}) => {
  const { players, createMatchday } = await createTestGroup(server, { memberCount: 10 });
  const { id } = await createMatchday({ spotLimit: 10 }, players);
  await server.drainJobs();
  const waitingPage = await openApp(players[10], `/matchday/${id}`);
  const devices = server.db.selectFrom('devices').select('token');
  await expect.poll(() => devices.execute()).toHaveLength(1);
  const [{ token }] = await devices.execute();
  const confirmedPage = await openApp(players[1], `/matchday/${id}`);

  await getButton(confirmedPage, 'Out').click();
  await expect(getDialog(confirmedPage)).toContainText('Kofi is waiting');
  await auditScreen(confirmedPage, 'matchday-confirm-out');
  await getButton(confirmedPage, 'Answer Out').click();

  const title = "You're in for Tue 12 Jan, 20:00";
  await expect(waitingPage.getByRole('alert')).toContainText(title);
  await expect(getStatus(waitingPage)).toContainText("You're in");
  await expect.poll(() => server.pushes).toMatchObject([{ deviceToken: token, title }]);
});

test('Check 4: a non-regular waits at 30 hours and is promoted at 24', async ({
  server,
  openApp,
}) => {
  const { members, createMatchday } = await createTestGroup(server, {
    memberCount: 1,
    settings: { priorityWindowHours: 24 },
  });
  const { id } = await createMatchday({ startsAt: addHours(server.clock.now(), 30) });
  const page = await openApp(members[0], `/matchday/${id}`, { timezoneId: 'America/Sao_Paulo' });

  await getButton(page, 'In').click();
  await expect(getStatus(page)).toContainText('1st on the waitlist');
  await expect(getStatus(page)).toContainText('Spots open to everyone Mon 18:00');
  await auditScreen(page, 'matchday-priority');

  server.clock.advance({ hours: 6 });
  await server.runSweep();
  await expect(getStatus(page)).toContainText("You're in");
});

test('an In reads "Will send" until the server has it', async ({ server, openApp }) => {
  const { members, createMatchday } = await createTestGroup(server, { memberCount: 1 });
  const page = await openApp(members[0], `/matchday/${(await createMatchday()).id}`);
  await expect(getStatus(page)).toContainText('Are you playing?');

  await page.context().setOffline(true);
  await getButton(page, 'In').click();
  await expect(getStatus(page)).toContainText('Will send');
  await expect(getVisibleText(page, "You're in")).toHaveCount(0);
  await auditScreen(page, 'matchday-will-send');

  await page.context().setOffline(false);
  await expect(getStatus(page)).toContainText("You're in");
});

test("an admin's answer for a player shows as such in the list and the log", async ({
  server,
  openApp,
}) => {
  const { admin, createMatchday } = await createTestGroup(server, { memberCount: 1 });
  const page = await openApp(admin, `/matchday/${(await createMatchday()).id}`);

  await getButton(getList(page, 'unanswered'), /Bruno/).click();
  await auditScreen(page, 'matchday-player-menu');
  await getButton(page, 'Answer In').click();

  await expect(getList(page, 'confirmed')).toHaveText(/Bruno.*Answered by Ana/);
  await page.getByRole('tab', { name: 'Activity' }).click();
  await expect(page.getByTestId('activity-log')).toHaveText(/Bruno is in.*12:00:00 · by Ana/);
  await auditScreen(page, 'matchday-activity');
});

test('an admin adds a guest and removes them again', async ({ server, openApp }) => {
  const { admin, createMatchday } = await createTestGroup(server);
  const page = await openApp(admin, `/matchday/${(await createMatchday()).id}`);

  await getButton(page, 'Add a guest').click();
  await page.getByLabel("Guest's name").fill(' Zé  Manel ');
  await auditScreen(page, 'matchday-guest');
  await getButton(page, 'Add guest').click();
  await getButton(getList(page, 'confirmed'), /Zé Manel Guest/).click();
  await getButton(page, 'Remove guest').click();
  await getButton(page, 'Remove').click();

  await expect(getList(page, 'confirmed')).toContainText('Nobody is in yet');
});

test('an admin reminds the members without an answer', async ({ server, openApp }) => {
  const { admin, createMatchday } = await createTestGroup(server, { memberCount: 2 });
  const page = await openApp(admin, `/matchday/${(await createMatchday()).id}`);

  await getButton(page, 'More').click();
  await auditScreen(page, 'matchday-menu');
  await getButton(page, /^Send a reminder/).click();

  await expect(page.getByRole('alert')).toContainText('Reminded 2 players');
});

test('a confirmed player checks in', async ({ server, openApp }) => {
  const { members, createMatchday } = await createTestGroup(server, {
    memberCount: 1,
    settings: { checkInEnabled: true },
  });
  const { id } = await createMatchday({ startsAt: '2027-01-11T12:30:00Z' }, members);
  const page = await openApp(members[0], `/matchday/${id}`);

  await getButton(page, 'Check in').click();

  await expect(getList(page, 'confirmed')).toContainText('Checked in');
});

test("an admin's shared list is numbered, and its link carries the invite", async ({
  server,
  openApp,
}) => {
  const { admin, members, inviteCode, createMatchday } = await createTestGroup(server, {
    memberCount: 3,
  });
  const { id } = await createMatchday({ spotLimit: 2 }, members);
  const page = await openApp(admin);

  await getButton(page, /Campo da Luz/).click();
  await getButton(page, 'Share list').click();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(
      [
        'Tuesday Football\nTue 12 Jan, 20:00\nCampo da Luz',
        'Confirmed (2/2)\n1. Bruno\n2. Carla',
        'Waitlist\n1. Diogo',
        `In or out? ${server.url}/matchday/${id}?invite=${inviteCode}`,
      ].join('\n\n'),
    );
});

test('a link without an invite offers a non-member the code form', async ({ server, openApp }) => {
  const { createMatchday } = await createTestGroup(server);
  const { id } = await createMatchday();
  const page = await openApp(await server.signUp('Rui'), `/matchday/${id}`);
  await expect(getButton(page, 'Join with a code')).toBeVisible();
  await auditScreen(page, 'matchday-join-offer');

  await getButton(page, 'Join with a code').click();

  await expect(page.getByLabel('Invite code or link')).toBeVisible();
});

test('a link with an invite leads a non-member through Join to the matchday', async ({
  server,
  openApp,
}) => {
  const { inviteCode, createMatchday } = await createTestGroup(server);
  const { id } = await createMatchday();
  const page = await openApp(await server.signUp('Rui'), `/matchday/${id}?invite=${inviteCode}`);

  await getButton(page, 'Join group').click();

  await expect(getStatus(page)).toContainText('Are you playing?');
});

test('the venue opens as a map search', async ({ server, openApp }) => {
  const { admin, createMatchday } = await createTestGroup(server);
  const { id } = await createMatchday({ venue: 'São Jorge & Co #2' });
  const page = await openApp(admin, `/matchday/${id}`);
  const openedUrls: string[] = [];
  await page.exposeFunction('recordUrl', (url) => void openedUrls.push(url));
  await page.evaluate('void (window.open = window.recordUrl)');

  await getButton(page, /Open in maps/).click();

  await expect
    .poll(() => openedUrls.map((url) => new URL(url).searchParams.get('query')))
    .toEqual(['São Jorge & Co #2']);
});

test('Add to calendar hands over the calendar file', async ({ server, openApp }) => {
  const { admin, createMatchday } = await createTestGroup(server);
  const page = await openApp(admin, `/matchday/${(await createMatchday()).id}`);

  const downloadEvent = page.waitForEvent('download');
  await getButton(page, 'Add to calendar').click();
  const download = await downloadEvent;

  expect(download.suggestedFilename()).toBe('matchday-2027-01-12.ics');
  expect(await readFile(await download.path(), 'utf8')).toContain('DTSTART:20270112T200000Z');
});
