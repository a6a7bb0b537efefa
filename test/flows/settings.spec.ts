import {
  auditScreen,
  createTestGroup,
  expect,
  getButton,
  getDialog,
  getVisibleText,
  test,
} from '../browser';

const openSettings = (openApp, group, user = group.admin) =>
  openApp(user, `/group/${group.id}/settings`);

/** Opens the row titled `title`, runs `edit` on its sheet, and saves. */
async function changeSetting(page, title, edit) {
  await getButton(page, new RegExp(`^${title}`)).click();
  await edit(getDialog(page));
  await auditScreen(page, `setting-${title.toLowerCase().replaceAll(' ', '-')}`);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

const createOptionSelector = (query) => async (sheet) => {
  await getButton(sheet, /: /).click();
  await sheet.getByLabel('Search').fill(query);
  await sheet.getByRole('radio').first().click();
};

test("an admin changes the group's name, rules and time zone", async ({ server, openApp }) => {
  const group = await createTestGroup(server);
  const page = await openSettings(openApp, group);

  await changeSetting(page, 'Name', (sheet) => sheet.getByRole('textbox').fill('Pelada'));
  await changeSetting(page, 'Rules', (sheet) => sheet.getByRole('textbox').fill('Bring a bib.'));
  await changeSetting(page, 'Time zone', createOptionSelector('são paulo'));

  await auditScreen(page, 'settings');
  expect(await group.admin.get(`/groups/${group.id}`)).toMatchObject({
    name: 'Pelada',
    rules: 'Bring a bib.',
    timeZone: 'America/Sao_Paulo',
  });
});

test('an admin changes the matchday settings', async ({ server, openApp }) => {
  const group = await createTestGroup(server);
  const page = await openSettings(openApp, group);
  const createPresetSelector = (name) => async (sheet) => {
    await sheet.getByRole('switch').click();
    await sheet.getByRole('radio', { name }).click();
  };

  await changeSetting(page, 'Default spot limit', (sheet) =>
    getButton(sheet, 'Increase Spots').click(),
  );
  await changeSetting(page, 'Regulars first', createPresetSelector('48 h'));
  await changeSetting(page, 'Check-in', createPresetSelector('30 min'));

  await expect(getVisibleText(page, '11 spots')).toBeVisible();
  await expect(getVisibleText(page, 'Open to everyone 48 hours before kickoff')).toBeVisible();
  await expect(getVisibleText(page, 'Opens 30 minutes before kickoff')).toBeVisible();
});

test('an admin changes the currency and types the dues with a decimal comma', async ({
  server,
  openApp,
}) => {
  const page = await openSettings(openApp, await createTestGroup(server));

  await changeSetting(page, 'Currency', createOptionSelector('gbp'));
  await changeSetting(page, 'Monthly dues', (sheet) => sheet.getByRole('textbox').fill('15,38'));

  await expect(getVisibleText(page, '£15.38 for each regular')).toBeVisible();
});

test('a member reads the settings but cannot edit them', async ({ server, openApp }) => {
  const group = await createTestGroup(server, { memberCount: 1 });
  await group.admin.patch(`/groups/${group.id}`, { rules: 'No slide tackles.\nBring a bib.' });

  const page = await openSettings(openApp, group, group.members[0]);

  await expect(getVisibleText(page, 'No slide tackles.')).toBeVisible();
  await expect(page.getByRole('main').getByRole('button')).toHaveText([
    /Members/,
    /Rules/,
    /Leave group/,
  ]);
  await auditScreen(page, 'settings-as-member');
  await getButton(page, /^Rules/).click();
  await expect(getDialog(page)).toContainText('Bring a bib.');
  await auditScreen(page, 'rules-as-member');
});

test('a member leaves the group', async ({ server, openApp }) => {
  const group = await createTestGroup(server, { memberCount: 1 });
  const page = await openSettings(openApp, group, group.members[0]);

  await getButton(page, 'Leave group').click();
  await auditScreen(page, 'leave-group');
  await getButton(getDialog(page), 'Leave group').click();

  await expect(getVisibleText(page, "You're not in a group yet")).toBeVisible();
});

test('the last admin is asked to choose a new admin before leaving', async ({
  server,
  openApp,
}) => {
  const group = await createTestGroup(server, { memberCount: 1 });
  const page = await openSettings(openApp, group);

  await getButton(page, 'Leave group').click();
  await getButton(page, 'Choose a new admin').click();

  await expect(page).toHaveURL(`/group/${group.id}/members`);
});

test('an admin deletes the group after typing the confirmation', async ({ server, openApp }) => {
  const page = await openSettings(openApp, await createTestGroup(server));
  await getButton(page, 'Delete group').click();
  await getButton(getDialog(page), 'Delete group').click();
  await expect(getVisibleText(page, 'Type the word DELETE first.')).toBeVisible();
  await auditScreen(page, 'delete-group');

  await page.getByLabel('Type DELETE to confirm').fill('delete ');
  await getButton(getDialog(page), 'Delete group').click();

  await expect(getVisibleText(page, "You're not in a group yet")).toBeVisible();
});
