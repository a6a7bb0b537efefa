const cacheName = 'fullside-photos';

/** Returns a local URI for `name`. Calls `download` only on a cache miss. */
export async function getCachedPhoto(name: string, download: () => Promise<ArrayBuffer>) {
  const cache = await caches.open(cacheName);
  const cached = await cache.match(`/${name}`);
  const photo = cached ? await cached.blob() : new Blob([await download()], { type: 'image/jpeg' });
  if (!cached) await cache.put(`/${name}`, new Response(photo));
  return URL.createObjectURL(photo);
}

export async function clearPhotoCache() {
  await caches.delete(cacheName);
}

/** A local photo as `FormData` takes it. */
export const toFormPart = async (uri: string) => (await fetch(uri)).blob();
