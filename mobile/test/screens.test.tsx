import { screen } from '@testing-library/react-native';
import { renderApp, seed } from './support/render-app';

test.each(seed.screens)('the $name screen renders its data', async ({ path, text }) => {
  await renderApp(path);

  expect(await screen.findAllByText(text, { exact: false })).not.toHaveLength(0);
});

test('the sign-in screen renders without a session', async () => {
  await renderApp('/', null);

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});
