import { randomUUID } from 'node:crypto';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { pressButton, typeText } from './support/actions';
import { readStoredSession, renderApp } from './support/render-app';
import { fetchSignInCode } from './support/server';

/** Signs up through the screens, and returns the new account's address. */
async function signUp() {
  const email = `${randomUUID()}@example.com`;
  await typeText('E-mail', email);
  await pressButton('Send code');
  await typeText('Sign-in code', await waitFor(() => fetchSignInCode(email)));
  await typeText('Your name', 'Nina Costa');
  await pressButton('Continue');
  return email;
}

async function signOut() {
  await pressButton('Sign out');
  await screen.findByRole('button', { name: 'Cancel' });
  await fireEventAsync.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await screen.findByText('Sign in or sign up');
}

beforeEach(() => renderApp('/account', null));

test('signing in stores the session in the secure store', async () => {
  const email = await signUp();

  await screen.findByText(email);
  expect(await readStoredSession()).toMatchObject({
    token: expect.any(String),
    refreshToken: expect.any(String),
    user: { email },
  });
});

test('signing out removes the session from the secure store', async () => {
  await signUp();

  await signOut();

  expect(await readStoredSession()).toBeNull();
});

test('the next account does not follow the link that launched the app', async () => {
  await signUp();
  await signOut();

  await signUp();

  expect(await screen.findByRole('button', { name: 'Your account' })).toBeOnTheScreen();
});
