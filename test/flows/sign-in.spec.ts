import { auditScreen, expect, getButton, getVisibleText, test } from '../browser';

const email = 'rui.costa@example.com';

async function requestCode(page) {
  await page.getByLabel('E-mail').fill(' Rui.Costa@Example.com ');
  await getButton(page, 'Send code').click();
  await expect(getVisibleText(page, email)).toBeVisible();
}

test('an empty e-mail field shows an inline error', async ({ openApp }) => {
  const page = await openApp(null);
  await getButton(page, 'Send code').click();

  await expect(getVisibleText(page, 'Fill this in.')).toBeVisible();
  await auditScreen(page, 'sign-in');
});

test('a wrong code shows an inline error', async ({ server, openApp }) => {
  const page = await openApp(null);
  await requestCode(page);
  const wrongCode = server.inbox.latestCode(email) === '000000' ? '111111' : '000000';
  await page.getByLabel('Sign-in code').fill(wrongCode);

  await expect(page.getByRole('alert')).toContainText('That code is wrong');
  await auditScreen(page, 'sign-in-wrong-code');
});

test('a new user signs in with a pasted code and gives a name', async ({ server, openApp }) => {
  const page = await openApp(null);
  await requestCode(page);
  const code = server.inbox.latestCode(email);
  await page.getByLabel('Sign-in code').fill(` ${code.slice(0, 3)} ${code.slice(3)}`);
  await page.getByLabel('Your name').fill('  Rui   Costa ');
  await auditScreen(page, 'sign-in-name');
  await getButton(page, 'Continue').click();

  await expect(page.getByLabel('Your name')).toBeHidden();
  const users = await server.db.selectFrom('users').select(['email', 'displayName']).execute();
  expect(users).toEqual([{ email, displayName: 'Rui Costa' }]);
});
