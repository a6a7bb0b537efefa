const cacheName = 'fullside-photos';

// Cache Storage is undefined on a plain-HTTP origin other than localhost.
const hasCacheStorage = () => typeof caches !== 'undefined';

/** Blocked or full storage must not keep a downloaded photo from showing. */
const ignoreStorageError = () => undefined;

/** Returns a local URI for `name`. Calls `download` only on a cache miss. */
export async function getCachedPhoto(name: string, download: () => Promise<ArrayBuffer>) {
  const cache = hasCacheStorage()
    ? await caches.open(cacheName).catch(ignoreStorageError)
    : undefined;
  const cached = await cache?.match(`/${name}`);
  if (cached) return URL.createObjectURL(await cached.blob());

  const photo = new Blob([await download()], { type: 'image/jpeg' });
  await cache?.put(`/${name}`, new Response(photo)).catch(ignoreStorageError);
  return URL.createObjectURL(photo);
}

export async function clearPhotoCache() {
  if (hasCacheStorage()) await caches.delete(cacheName).catch(ignoreStorageError);
}

/** A local photo as `FormData` takes it. */
export const toFormPart = async (uri: string) => (await fetch(uri)).blob();
