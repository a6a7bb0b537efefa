import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { pressButton } from './support/actions';
import { renderApp } from './support/render-app';
import { seed } from './support/server';

const capturedBytes = new Uint8Array([137, 80, 78, 71]);

/** Lays out the off-screen poster, and returns its cover photo, which has not loaded yet. */
async function layOutPoster() {
  await renderApp(`/matchday/${seed.ids.finished}/share`);
  const cover = await screen.findByLabelText('Cover photo', { includeHiddenElements: true });
  await fireEventAsync(cover, 'layout');
  return cover;
}

beforeEach(() => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  const file = new File(Paths.cache, 'capture.png');
  file.write(capturedBytes);
  captureRef.mockResolvedValue(file.uri);
});

test('the capture waits for the cover photo', async () => {
  await layOutPoster();

  expect(captureRef).not.toHaveBeenCalled();
});

test('a story is captured at 1080 by 1920 pixels', async () => {
  await fireEventAsync(await layOutPoster(), 'load');

  const [, options] = captureRef.mock.lastCall;
  const sizeInPoints = { width: 360, height: 640 };
  expect(options).toMatchObject(
    Platform.select({ android: { width: 1080, height: 1920 }, ios: sizeInPoints }),
  );
});

test('the share sheet receives the captured image as a named PNG', async () => {
  await fireEventAsync(await layOutPoster(), 'load');

  await pressButton('Share story');

  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/fullside-[\d-]+-story\.png$/), {
      mimeType: 'image/png',
    }),
  );
  const [uri] = shareAsync.mock.lastCall;
  expect(await new File(uri).bytes()).toEqual(capturedBytes);
});
