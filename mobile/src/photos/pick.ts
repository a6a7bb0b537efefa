import { limits, Refusal } from '@fullside/core';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { showToast } from '../components/ui';
import { i18n } from '../i18n';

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

/** As a JPEG of a size worth sending, which also turns an iPhone's HEIC into something readable. */
async function resizeToJpeg(uri: string) {
  const context = ImageManipulator.manipulate(uri);
  const { width, height } = await context.renderAsync();
  if (Math.max(width, height) > maxDimension)
    context.resize(width > height ? { width: maxDimension } : { height: maxDimension });
  const image = await context.renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })).uri;
}

function throwUnreadable(): never {
  throw new Refusal('photo_unreadable');
}

/** The local URI of a photo that is ready to upload, or nothing if the user backed out. */
export async function pickPhoto(source: PhotoSource) {
  const asset = await openPicker(source).catch(throwUnreadable);
  if ((asset?.fileSize ?? 0) > limits.photoBytes) throw new Refusal('photo_too_large');
  return asset && resizeToJpeg(asset.uri).catch(throwUnreadable);
}
