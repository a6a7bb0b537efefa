import { skipToken, useQuery } from '@tanstack/react-query';
import { queryKeys } from '../api';
import { fetchPhoto, type PhotoSize } from './api';

/** Fetches a photo signed in. `data` is a local URI that any image component can show. */
export const usePhoto = (url: string | null | undefined, size: PhotoSize) =>
  useQuery({
    queryKey: queryKeys.photo(`${url}/${size}`),
    queryFn: url ? () => fetchPhoto(url, size) : skipToken,
    staleTime: Infinity,
    networkMode: 'offlineFirst',
    // The URI is valid only while the app runs.
    meta: { persist: false },
  });
