import { skipToken, useQuery } from '@tanstack/react-query';
import { queryKeys } from '../api';
import { fetchPhoto, type PhotoSize } from './api';
import { getImageSize } from './image-size';

export type MeasuredPhoto = { uri: string; aspectRatio: number };

const photoQueryOptions = {
  staleTime: Infinity,
  networkMode: 'offlineFirst',
  // The URI is valid only while the app runs.
  meta: { persist: false },
} as const;

/** Fetches a photo signed in. `data` is a local URI that any image component can show. */
export const usePhoto = (url: string | null | undefined, size: PhotoSize) =>
  useQuery({
    ...photoQueryOptions,
    queryKey: queryKeys.photo(`${url}/${size}`),
    queryFn: url ? () => fetchPhoto(url, size) : skipToken,
  });

async function fetchMeasuredPhoto(url: string): Promise<MeasuredPhoto> {
  const uri = await fetchPhoto(url, 'image');
  const { width, height } = await getImageSize(uri);
  return { uri, aspectRatio: width / height };
}

/** Fetches a full-size photo for a layout that depends on its aspect ratio. */
export const useMeasuredPhoto = (url: string | null) =>
  useQuery({
    ...photoQueryOptions,
    queryKey: queryKeys.photo(`${url}/measured`),
    queryFn: url ? () => fetchMeasuredPhoto(url) : skipToken,
  });
