import type {
  CancelBody,
  Matchday,
  MatchdayDefaults,
  MatchdayPatch,
  NewMatchday,
  Page,
  Schedule,
} from '@fullside/core/wire';
import { api } from '../api';

export const fetchSchedule = (groupId: string, cursor: string | null) =>
  api.get<Schedule>(`/groups/${groupId}/matchdays`, { params: { cursor } });

export const fetchOverdueMatchdays = (groupId: string, cursor: string | null) =>
  api.get<Page<Matchday>>(`/groups/${groupId}/matchdays/overdue`, { params: { cursor } });

export const fetchMatchdayDefaults = (groupId: string) =>
  api.get<MatchdayDefaults>(`/groups/${groupId}/matchdays/defaults`);

export const createMatchday = (groupId: string, body: NewMatchday, idempotencyKey: string) =>
  api.post<Matchday>(`/groups/${groupId}/matchdays`, body, {
    headers: { 'Idempotency-Key': idempotencyKey },
  });

export const editMatchday = (matchdayId: string, patch: MatchdayPatch) =>
  api.patch<Matchday>(`/matchdays/${matchdayId}`, patch);

export const cancelMatchday = (matchdayId: string, body: CancelBody) =>
  api.post<Matchday>(`/matchdays/${matchdayId}/cancel`, body);

export const openDraft = (matchdayId: string) =>
  api.post<Matchday>(`/matchdays/${matchdayId}/open`);

export const stopSeries = (matchdayId: string) =>
  api.delete<Matchday>(`/matchdays/${matchdayId}/series`);
