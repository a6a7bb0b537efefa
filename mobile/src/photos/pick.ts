import { limits, Refusal } from '@fullside/core';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import type { ImageSize } from 'react-native';
import { showToast } from '../components/ui';
import { i18n } from '../i18n';
import { getImageSize } from './image-size';

export type PhotoSource = 'library' | 'camera' | 'file';

const maxDimension = 2560;

async function openPicker(
  source: PhotoSource,
): Promise<{ uri: string; fileSize?: number } | undefined> {
  if (source === 'file') {
    const file = (await getDocumentAsync({ type: 'image/*', base64: false })).assets?.[0];
    return file && { uri: file.uri, fileSize: file.size };
  }
  // The system's photo picker needs no permission; the camera does.
  if (source === 'library') return (await launchImageLibraryAsync()).assets?.[0];
  if ((await requestCameraPermissionsAsync()).granted)
    return (await launchCameraAsync()).assets?.[0];
  showToast(i18n.t('photos.noCamera'), { tint: 'accent', icon: 'camera-outline' });
  return openPicker('file');
}

/** Downsizes to `maxDimension` and converts to JPEG, which the server can read, unlike HEIC. */
async function convertToJpeg(uri: string, { width, height }: ImageSize) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > maxDimension)
    context.resize(width > height ? { width: maxDimension } : { height: maxDimension });
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  // Both hold native bitmaps, which the garbage collector would free much later.
  context.release();
  image.release();
  return saved.uri;
}

function throwUnreadable(): never {
  throw new Refusal('photo_unreadable');
}

/** Returns the local URI of a JPEG that is ready to upload, or undefined if the user cancelled. */
export async function pickPhoto(source: PhotoSource) {
  const asset = await openPicker(source).catch(throwUnreadable);
  if (!asset) return undefined;
  if ((asset.fileSize ?? 0) > limits.photoBytes) throw new Refusal('photo_too_large');
  const size = await getImageSize(asset.uri).catch(throwUnreadable);
  if (size.width * size.height > limits.photoPixels) throw new Refusal('photo_too_many_pixels');
  return convertToJpeg(asset.uri, size).catch(throwUnreadable);
}
