import type { NewTournament, Page, Tournament, TournamentMatchdayBody } from '@fullside/core/wire';
import { api } from '../api';

export const fetchTournaments = (groupId: string, cursor: string | null) =>
  api.get<Page<Tournament>>(`/groups/${groupId}/tournaments`, { params: { cursor } });

export const fetchTournament = (id: string) => api.get<Tournament>(`/tournaments/${id}`);

export const createTournament = (groupId: string, body: NewTournament, idempotencyKey: string) =>
  api.post<Tournament>(`/groups/${groupId}/tournaments`, body, {
    headers: { 'Idempotency-Key': idempotencyKey },
  });

export const addMatchday = (id: string, body: TournamentMatchdayBody) =>
  api.post<Tournament>(`/tournaments/${id}/matchdays`, body);

export const removeMatchday = (id: string, matchdayId: string) =>
  api.delete<Tournament>(`/tournaments/${id}/matchdays/${matchdayId}`);

export const endTournament = (id: string) => api.post<Tournament>(`/tournaments/${id}/end`);

export const deleteTournament = (id: string) => api.delete(`/tournaments/${id}`);
