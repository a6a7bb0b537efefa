import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
// The app imports these lazily. With a cold cache, transforming them would exceed a query's timeout.
import 'react-native-reorderable-list';
import { Bar } from 'victory-native';
import { fonts, tones } from '../src/theme';
import { renderApp } from './support/render-app';
import { seed } from './support/server';

test.each(seed.screens)('the $name screen renders its data', async ({ path, text }) => {
  await renderApp(path);

  expect(await screen.findAllByText(text, { exact: false })).not.toHaveLength(0);
});

test("a player's chart draws its bars after layout", async () => {
  await renderApp(`/group/${seed.ids.group}/player/${seed.ids.player}`);
  const card = await screen.findByTestId('points-chart');
  const canvasFrame = await waitFor(() => card.find(({ props }) => props.onLayout));

  await fireEventAsync(canvasFrame, 'layout', {
    nativeEvent: { layout: { width: 300, height: 128 } },
  });

  expect(card.findByType(Bar).props.points).not.toHaveLength(0);
});

test('classes resolve to native styles in the tone of their surface', async () => {
  await renderApp('/', null);

  expect(await screen.findByText('Sign in or sign up')).toHaveStyle({
    color: tones.light.ink,
    fontFamily: fonts.bold,
    fontSize: 20,
  });
});
