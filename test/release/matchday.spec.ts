import { renderCoverPhoto } from '@fullside/dev/server';
import { expect, getButton, getDialog, getVisibleText } from '../browser';
import { signInAsNewUser } from '../browser/sign-in';
import { test } from './fixtures';

test('an admin and a member play one whole matchday in two browsers', async ({
  browser,
  server,
}) => {
  const admin = await browser.newPage({
    baseURL: server.url,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const member = await browser.newPage({ baseURL: server.url });

  await test.step('the admin signs up, and creates a group with two players', async () => {
    await admin.goto('/');
    await signInAsNewUser(admin, server.inbox, 'Ana Ribeiro');
    await getButton(admin, 'Create group').click();
    await admin.getByLabel('Group name').fill('Old Boys');
    await getButton(admin, /^Currency/).click();
    await getDialog(admin).getByLabel('Search').fill('euro');
    await admin.getByRole('radio', { name: 'EUR · Euro' }).click();
    await getButton(admin, 'Create group').click();
    await getButton(admin, /^Invite players/).click();
    await getButton(getDialog(admin), /^Paste a list/).click();
    await admin.getByLabel('Names').fill('1. Carla\n2. Diogo');
    await getButton(admin, 'Add 2 players').click();
  });

  await test.step('the admin schedules a game and answers for the players', async () => {
    await getButton(admin, /^Schedule a game/).click();
    await admin.getByLabel('Venue').fill('Campo da Luz');
    await getButton(admin, 'Save and tell the group').click();
    await getButton(admin, 'In').click();
    for (const name of [/Carla/, /Diogo/]) {
      await getButton(admin, name).click();
      await getButton(getDialog(admin), /^Answer In/).click();
    }
  });

  await test.step('the member follows the shared link, signs up and answers In', async () => {
    await getButton(admin, 'Share list').click();
    const sharedText = await admin.evaluate(() => navigator.clipboard.readText());
    await member.goto(/http\S+/.exec(sharedText)[0]);
    await signInAsNewUser(member, server.inbox, 'Bruno Matos');
    await member.getByRole('radio', { name: /new here/ }).click();
    await getButton(member, 'Join group').click();
    await getButton(member, 'In').click();
    await expect(admin.getByTestId('list-confirmed')).toContainText('Bruno Matos');
  });

  await test.step('the admin locks the teams and records a goal, which the member sees live', async () => {
    await getButton(admin, 'Build teams').click();
    await getButton(admin, 'Lock').click();
    await getButton(getDialog(admin), 'Lock teams').click();
    await getButton(admin, 'Start').click();
    await getButton(admin, 'Kick off').click();
    await getButton(member, /live/i).click();
    await getButton(admin, 'Goal: Bruno Matos').click();
    await getButton(admin, 'No assist').click();
    await expect(
      member.getByRole('status', { name: /Orange 1, Blue 0|Orange 0, Blue 1/ }),
    ).toBeVisible();
  });

  await test.step('the admin finishes and uploads a cover', async () => {
    for (const label of ['End game', 'Finish matchday']) {
      await getButton(admin, label).click();
      await getButton(getDialog(admin), label).click();
    }
    await getButton(admin, 'Add cover photo').click();
    const fileChooser = admin.waitForEvent('filechooser');
    await getButton(admin, 'Choose from library').click();
    const buffer = await renderCoverPhoto({ lighting: 'night', width: 1600, height: 1200 });
    await (await fileChooser).setFiles({ name: 'team.jpg', mimeType: 'image/jpeg', buffer });
  });

  await test.step('the member opens the result from History', async () => {
    await member.goto('/');
    await getVisibleText(member, 'Old Boys').click();
    await member.getByRole('tab', { name: 'History' }).click();
    await getButton(member, /Campo da Luz/).click();
    await expect(member.getByTestId('podium')).toContainText('Bruno Matos');
    await expect(member.getByRole('img', { name: 'Cover photo' })).toBeVisible();
  });

  await admin.close();
  await member.close();
});
