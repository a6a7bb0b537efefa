import {
  auditScreen,
  createTestGroup,
  expect,
  getButton,
  getDialog,
  getVisibleText,
  test,
} from '../browser';

const names =
  "Rui Costa,João,Zé,N'Golo,Håkon,Łukasz,Дмитрий,田中,محمد,Femi,Kofi,Luís,Marta,Nuno,Olga,Pedro,Quim,Rita,Samir,Tiago,Uma,Vasco".split(
    ',',
  );

const listMembers = (group) => group.admin.get(`/groups/${group.id}/members`);
const listNames = async (group) => (await listMembers(group)).map(({ displayName }) => displayName);
const openMembers = (openApp, group, user = group.admin) =>
  openApp(user, `/group/${group.id}/members`);

test('22 pasted names are in the group in one step', async ({ server, openApp }) => {
  const group = await createTestGroup(server);
  const page = await openMembers(openApp, group);
  await expect(getVisibleText(page, "It's just you so far")).toBeVisible();
  await auditScreen(page, 'members-empty');
  await getButton(page, 'Add names').click();
  await auditScreen(page, 'add-players-empty');
  const lines = ['Ana', ...names, 'JOÃO'].map((name, index) => `${index + 1}.\u2060 ${name} ✅`);
  await page.evaluate(
    (text) => navigator.clipboard.writeText(text),
    ['⚽ Tuesday 20:00', '', ...lines].join('\n'),
  );

  await getButton(page, 'Paste').click();
  await expect(getVisibleText(page, 'Already in the group')).toBeVisible();
  await auditScreen(page, 'add-players-preview');
  await getButton(page, 'Add 22 players').click();

  await expect(getVisibleText(page, '23 members')).toBeVisible();
  expect((await listNames(group)).sort()).toEqual(['Ana', ...names].sort());
});

test('marking the first regular offers "Regulars first" at 24 hours', async ({
  server,
  openApp,
}) => {
  const group = await createTestGroup(server, { memberCount: 1 });
  const page = await openMembers(openApp, group);

  await page.getByRole('checkbox', { name: 'Regular: Bruno' }).click();
  await auditScreen(page, 'priority-offer');
  await getButton(page, 'Turn on Regulars first').click();

  await expect
    .poll(() => group.admin.get(`/groups/${group.id}`))
    .toMatchObject({ priorityWindowHours: 24, regularCount: 1 });
});

test('15 regulars take one tap each', async ({ server, openApp }) => {
  const group = await createTestGroup(server, { settings: { priorityWindowHours: 24 } });
  await group.admin.post(`/groups/${group.id}/members`, { names });
  const page = await openMembers(openApp, group);

  for (let index = 14; index >= 0; index--) await page.getByRole('checkbox').nth(index).click();

  await expect
    .poll(() => group.admin.get(`/groups/${group.id}`))
    .toMatchObject({ regularCount: 15 });
  await auditScreen(page, 'members');
});

test('an admin finds one of 250 members and changes their skill and role', async ({
  server,
  openApp,
}) => {
  const group = await createTestGroup(server, { memberCount: 1, pro: true });
  for (const prefix of ['Abel', 'Adam']) {
    const batch = Array.from({ length: 124 }, (_, index) => `${prefix} ${index}`);
    await group.admin.post(`/groups/${group.id}/members`, { names: batch });
  }
  const page = await openMembers(openApp, group);

  await page.getByLabel('Search members').fill('bru');
  await getButton(page, /^Bruno/).click();
  await getButton(page, 'Increase Skill').click();
  await page.getByRole('switch', { name: /^Admin/ }).click();

  await expect
    .poll(async () => (await listMembers(group)).at(-1))
    .toMatchObject({ skill: 6, role: 'admin' });
  await auditScreen(page, 'member-sheet');
});

test('a member sees the list without skills or controls', async ({ server, openApp }) => {
  const group = await createTestGroup(server, { memberCount: 3, regularCount: 2 });

  const page = await openMembers(openApp, group, group.members[0]);

  await expect(getVisibleText(page, 'Bruno (you)')).toBeVisible();
  await expect(page.getByText('Skill')).toHaveCount(0);
  await expect(page.getByRole('checkbox')).toHaveCount(0);
  await auditScreen(page, 'members-as-member');
});

test('an admin removes a member and restores them', async ({ server, openApp }) => {
  const group = await createTestGroup(server, { memberCount: 2 });
  const page = await openMembers(openApp, group);

  await getButton(page, /^Bruno/).click();
  await getButton(page, 'Remove from group').click();
  await getButton(page, 'Remove').click();
  await expect(getVisibleText(page, '2 members')).toBeVisible();
  await auditScreen(page, 'members-removed');
  await getButton(page, 'Restore Bruno').click();

  await expect(getVisibleText(page, '3 members')).toBeVisible();
});

test('an admin renames a player without an account', async ({ server, openApp }) => {
  const group = await createTestGroup(server);
  await group.admin.post(`/groups/${group.id}/members`, { names: ['Riu'] });
  const page = await openMembers(openApp, group);

  await getButton(page, /^Riu/).click();
  await getButton(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Rui');
  await auditScreen(page, 'member-rename');
  await getButton(page, 'Save').click();

  await expect(getDialog(page).getByRole('heading')).toHaveText('Rui');
});

test('an admin merges a duplicate', async ({ server, openApp }) => {
  const group = await createTestGroup(server, { memberCount: 1 });
  await group.admin.post(`/groups/${group.id}/members`, { names: ['Bruninho'] });
  const page = await openMembers(openApp, group);

  await getButton(page, /^Bruninho/).click();
  await getButton(page, /^Merge a duplicate/).click();
  await getButton(page, /^Is the same person as/).click();
  await page.getByRole('radio', { name: 'Bruno' }).click();
  await auditScreen(page, 'member-merge');
  await getButton(page, 'Merge').click();

  await expect(getVisibleText(page, '2 members')).toBeVisible();
  expect(await listNames(group)).toEqual(['Ana', 'Bruno']);
});

test('the invite sheet copies the link of a regenerated code', async ({ server, openApp }) => {
  const group = await createTestGroup(server);
  const page = await openMembers(openApp, group);
  await getButton(page, 'Invite').click();
  await expect(page.getByRole('img', { name: 'QR code' })).toBeVisible();
  await auditScreen(page, 'invite-sheet');

  await getButton(page, 'Regenerate code').click();
  await getButton(page, 'Regenerate').click();
  await expect(getVisibleText(page, group.inviteCode)).toBeHidden();
  await getButton(page, 'Copy link').click();

  const { inviteCode } = await group.admin.get(`/groups/${group.id}`);
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    `${server.url}/join/${inviteCode}`,
  );
});

test('a member is not offered the Add players form', async ({ server, openApp }) => {
  const group = await createTestGroup(server, { memberCount: 1 });

  const page = await openApp(group.members[0], `/group/${group.id}/add-players`);

  await expect(getVisibleText(page, 'Only an admin of this group can do that.')).toBeVisible();
});
