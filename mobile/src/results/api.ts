import type { HistoryEntry, Matchday, Page } from '@fullside/core/wire';
import { api } from '../api';
import { uploadPhoto } from '../photos';

export const fetchHistory = (groupId: string, cursor: string | null) =>
  api.get<Page<HistoryEntry>>(`/groups/${groupId}/history`, { params: { cursor } });

export const uploadCover = (
  matchdayId: string,
  uri: string,
  onProgress: (fraction: number) => void,
) => uploadPhoto<Matchday>(`/matchdays/${matchdayId}/cover`, uri, onProgress);

export const deleteCover = (matchdayId: string) =>
  api.delete<Matchday>(`/matchdays/${matchdayId}/cover`);
