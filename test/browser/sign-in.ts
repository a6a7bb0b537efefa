import type { Inbox } from '@fullside/dev/server';
import { expect, type Page } from '@playwright/test';
import { getButton } from './locators';

/** Goes through the sign-in screens with the code that `inbox` receives. */
export async function signInAsNewUser(page: Page, inbox: Inbox, displayName = 'Rui Costa') {
  const email = `${displayName.toLowerCase().replace(' ', '.')}@example.com`;
  await page.getByLabel('E-mail').fill(email);
  await getButton(page, 'Send code').click();
  await expect(page.getByLabel('Sign-in code')).toBeAttached();
  await page.getByLabel('Sign-in code').fill(inbox.latestCode(email) ?? '');
  await page.getByLabel('Your name').fill(displayName);
  await getButton(page, 'Continue').click();
}
