import { screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { clearPhotoCache, getCachedPhoto } from '../src/photos/photo-cache';
import { pressButton } from './support/actions';
import { renderApp } from './support/render-app';

describe('taking a photo', () => {
  const cancellation = { canceled: true, assets: null };

  async function pressTakePhoto(permission) {
    requestCameraPermissionsAsync.mockResolvedValue(permission);
    launchCameraAsync.mockResolvedValue(cancellation);
    getDocumentAsync.mockResolvedValue(cancellation);
    await renderApp('/account');
    await pressButton('Photo');
    await pressButton('Take a photo');
  }

  test('opens the camera with permission', async () => {
    await pressTakePhoto({ granted: true });

    await waitFor(() => expect(launchCameraAsync).toHaveBeenCalled());
  });

  test('falls back to the file picker without permission', async () => {
    await pressTakePhoto({ granted: false });

    expect(await screen.findByText(/choose a file instead/)).toBeOnTheScreen();
    expect(getDocumentAsync).toHaveBeenCalled();
    expect(launchCameraAsync).not.toHaveBeenCalled();
  });
});

describe('the photo cache', () => {
  const bytes = new Uint8Array([1, 2, 3]);
  const download = jest.fn(async () => bytes.buffer);

  beforeEach(() => clearPhotoCache());

  test('serves a second request from the file', async () => {
    await getCachedPhoto('cover.jpg', download);

    const uri = await getCachedPhoto('cover.jpg', download);

    expect(await new File(uri).bytes()).toEqual(bytes);
    expect(download).toHaveBeenCalledTimes(1);
  });

  test('deletes its files when cleared', async () => {
    const uri = await getCachedPhoto('cover.jpg', download);

    await clearPhotoCache();

    expect(new File(uri).exists).toBe(false);
  });
});
