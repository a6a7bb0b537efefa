import { Directory, File, Paths } from 'expo-file-system';

const getCacheDirectory = () => new Directory(Paths.cache, 'photos');

/** Returns a local URI for `name`. Calls `download` only on a cache miss. */
export async function getCachedPhoto(name: string, download: () => Promise<ArrayBuffer>) {
  const file = new File(getCacheDirectory(), name);
  // A write that failed, as on a full disk, leaves an empty file.
  if (!file.exists || file.size === 0) {
    const bytes = new Uint8Array(await download());
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
  }
  return file.uri;
}

export function clearPhotoCache() {
  const directory = getCacheDirectory();
  if (directory.exists) directory.delete();
  return Promise.resolve();
}

/** React Native's `FormData` streams a file that is described like this. */
export const toFormPart = (uri: string) =>
  Promise.resolve({ uri, name: 'photo.jpg', type: 'image/jpeg' });
