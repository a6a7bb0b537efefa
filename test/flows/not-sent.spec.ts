import { Refusal } from '@fullside/core';
import {
  auditScreen,
  createTestGroup,
  expect,
  finishMatchday,
  getButton,
  getDialog,
  getVisibleText,
  lockTeams,
  startFixture,
  startMatchday,
  test,
} from '../browser';
import { getSyncStrip, goOffline, goOnline } from '../browser/offline';

async function reviewStrip(page, text) {
  await expect(getSyncStrip(page)).toContainText(text);
  await getSyncStrip(page).getByRole('button').click();
}

test('a refused RSVP is listed with its reason until it is discarded', async ({
  server,
  openApp,
}) => {
  const group = await createTestGroup(server, { memberCount: 4 });
  const { id } = await group.createMatchday({}, group.players.slice(0, 4));
  const page = await openApp(group.players[4], `/matchday/${id}`);
  await expect(getButton(page, 'In')).toBeVisible();
  await goOffline(page);
  await getButton(page, 'In').click();
  await lockTeams(group.admin, id);
  await goOnline(page);

  await page.getByRole('alert').filter({ hasText: 'Not sent' }).click();
  await expect(page).toHaveURL('/not-sent');
  await page.reload();

  await expect(page.getByTestId('queue-entry')).toContainText('Elena: In');
  await expect(getVisibleText(page, 'Answers are closed for this matchday.')).toBeVisible();
  await auditScreen(page, 'not-sent-rsvp');
  await getButton(page, 'Discard').click();
  await getButton(getDialog(page), 'Discard').click();
  await expect(getVisibleText(page, 'Nothing is waiting')).toBeVisible();
  await auditScreen(page, 'not-sent-empty');
});

test('events that find their matchday finished are added as a correction', async ({
  server,
  openApp,
}) => {
  const group = await createTestGroup(server, { memberCount: 3 });
  const { admin, players } = group;
  const { id } = await group.createMatchday({}, players);
  const { fixtures } = await startMatchday(admin, id, [players.slice(0, 2), players.slice(2)]);
  await startFixture(admin, fixtures[0].id);
  const page = await openApp(admin, `/matchday/${id}/live`);
  await expect(getButton(page, 'Goal: Ana')).toBeVisible();
  await goOffline(page);
  for (const name of ['Ana', 'Carla']) {
    await getButton(page, `Goal: ${name}`).click();
    await getButton(page, 'No assist').click();
  }
  await finishMatchday(admin, id);
  await goOnline(page);
  await reviewStrip(page, '2 not sent');
  await expect(page.getByTestId('queue-entry')).toContainText(['Goal by Ana', 'Goal by Carla']);
  await auditScreen(page, 'not-sent-correction');

  await getButton(page, 'Add as correction').click();

  await expect(getVisibleText(page, 'Nothing is waiting')).toBeVisible();
  expect((await admin.get(`/matchdays/${id}`)).fixtures).toMatchObject([
    { homeScore: 1, awayScore: 1 },
  ]);
});

test('an action that keeps failing offers Retry and Discard', async ({ server, openApp }) => {
  const group = await createTestGroup(server);
  const { id } = await group.createMatchday();
  const page = await openApp(group.admin, `/matchday/${id}`);
  await page.route('**/rsvp', (route) =>
    route.fulfill({ status: 500, json: new Refusal('server_error') }),
  );
  await getButton(page, 'In').click();

  await reviewStrip(page, '1 waiting to send');

  await expect(getButton(page, 'Retry')).toBeVisible();
  await auditScreen(page, 'not-sent-stuck');
  await getButton(page, 'Discard').click();
  await getButton(getDialog(page), 'Discard').click();
  await getButton(page, 'Done').click();
  await expect(getVisibleText(page, 'Are you playing?')).toBeVisible();
});
