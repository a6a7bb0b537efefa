import {
  auditScreen,
  createTestGroup,
  expect,
  getButton,
  getDialog,
  getVisibleText,
  test,
} from '../browser';
import { signInAsNewUser } from '../browser/sign-in';

async function selectOption(page, fieldName, query, optionName) {
  await getButton(page, fieldName).click();
  await getDialog(page).getByLabel('Search').fill(query);
  await getDialog(page).getByRole('radio', { name: optionName }).click();
}

test('Check 1: a new user creates a group in EUR and Europe/Lisbon, with balance 0', async ({
  server,
  openApp,
}) => {
  const page = await openApp(null, '/', { timezoneId: 'America/Sao_Paulo' });
  await signInAsNewUser(page, server.inbox);
  await expect(getVisibleText(page, "You're not in a group yet")).toBeVisible();

  await getButton(page, 'Create group').click();
  await page.getByLabel('Group name').fill('Old Boys');
  await selectOption(page, /^Currency/, 'euro', 'EUR · Euro');
  await auditScreen(page, 'new-group');
  await selectOption(page, 'Time zone: America/Sao Paulo', 'portugal', 'Europe/Lisbon');
  await getButton(page, 'Create group').click();

  await expect(page.getByTestId('group-balance')).toContainText('€0');
  const groups = await server.db.selectFrom('groups').selectAll().execute();
  expect(groups).toMatchObject([{ name: 'Old Boys', currency: 'EUR', timeZone: 'Europe/Lisbon' }]);
});

test('an invite link survives sign-in', async ({ server, openApp }) => {
  const group = await createTestGroup(server);
  const page = await openApp(null, `/join/${group.inviteCode}`);
  await signInAsNewUser(page, server.inbox);

  await expect(getVisibleText(page, 'Tuesday Football')).toBeVisible();
  await auditScreen(page, 'join-invite');
  await getButton(page, 'Join group').click();

  await expect(page.getByTestId('group-balance')).toBeVisible();
});

test('after an expired link and a wrong code, a pasted link joins the group', async ({
  server,
  openApp,
}) => {
  const group = await createTestGroup(server);
  const page = await openApp(await server.signUp('Rui'), '/join/000000');
  await expect(getVisibleText(page, "This invite doesn't work")).toBeVisible();
  await auditScreen(page, 'join-expired');

  await getButton(page, 'Enter a code').click();
  await page.getByLabel('Invite code or link').fill('111 111');
  await getButton(page, 'Continue').click();
  await expect(page.getByRole('alert')).toContainText('No group has that code');
  await auditScreen(page, 'join-code');

  await page
    .getByLabel('Invite code or link')
    .fill(`Join us: ${server.url}/join/${group.inviteCode}`);
  await getButton(page, 'Continue').click();
  await getButton(page, 'Join group').click();
  await expect(page.getByTestId('group-balance')).toBeVisible();
});

test('an invite link opens the group for someone who is already a member', async ({
  server,
  openApp,
}) => {
  const group = await createTestGroup(server);

  const page = await openApp(group.admin, `/join/${group.inviteCode}`);

  await expect(page.getByTestId('group-balance')).toBeVisible();
});

test('a person claims their name, and an admin confirms it in one tap', async ({
  server,
  openApp,
}) => {
  const group = await createTestGroup(server);
  await group.admin.post(`/groups/${group.id}/members`, { names: ['Bruno', 'Rui', 'Zé'] });
  const adminPage = await openApp(group.admin, `/group/${group.id}`);
  const page = await openApp(await server.signUp('Rui Costa'), `/join/${group.inviteCode}`);
  await page.clock.install();

  await page.getByRole('radio', { name: 'Rui' }).click();
  await auditScreen(page, 'join-claim');
  await getButton(page, 'Join as Rui').click();
  await expect(getVisibleText(page, 'Waiting for an admin')).toBeVisible();
  await auditScreen(page, 'claim-pending');

  await expect(getVisibleText(adminPage, 'Is this Rui?')).toBeVisible();
  await auditScreen(adminPage, 'claim-request');
  await getButton(adminPage, 'Confirm').click();
  await expect(getVisibleText(adminPage, 'Is this Rui?')).toBeHidden();

  await page.clock.fastForward('00:10');
  await expect(page.getByTestId('group-card')).toContainText('Tuesday Football');
});
