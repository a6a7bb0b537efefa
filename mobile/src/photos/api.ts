import { api } from '../api';
import { toFormPart, getCachedPhoto } from './photo-cache';

export type PhotoSize = 'image' | 'thumbnail';

const transferTimeoutMs = 120_000;

/** A photo never changes under its URL, so a copy on the device stays right for good. */
export const fetchPhoto = (url: string, size: PhotoSize) =>
  getCachedPhoto(`${url.split('/').at(-1)}-${size}.jpg`, () =>
    api.get<ArrayBuffer>(url, {
      params: { size },
      responseType: 'arraybuffer',
      timeout: transferTimeoutMs,
    }),
  );

/** PUTs a picked photo as the multipart field `photo`. Progress runs from 0 to 1. */
export async function uploadPhoto<Reply>(
  path: string,
  uri: string,
  onProgress?: (fraction: number) => void,
) {
  const form = new FormData();
  form.append('photo', await toFormPart(uri));
  return api.put<Reply>(path, form, {
    timeout: transferTimeoutMs,
    headers: { 'Content-Type': 'multipart/form-data' },
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  });
}
