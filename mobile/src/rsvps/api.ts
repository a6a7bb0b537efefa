import type {
  CantComeBody,
  CheckInBody,
  Matchday,
  NewGuest,
  ReminderReply,
  RosterChange,
  SpotLog,
} from '@fullside/core/wire';
import { api } from '../api';

export const setCheckIn = (matchdayId: string, body: CheckInBody) =>
  api.put<Matchday>(`/matchdays/${matchdayId}/check-in`, body);

export const setCantCome = (matchdayId: string, body: CantComeBody) =>
  api.put<Matchday>(`/matchdays/${matchdayId}/cant-come`, body);

export const addGuest = (matchdayId: string, guest: NewGuest) =>
  api.post<Matchday>(`/matchdays/${matchdayId}/guests`, guest);

export const removeGuest = (matchdayId: string, membershipId: string) =>
  api.delete<Matchday>(`/matchdays/${matchdayId}/guests/${membershipId}`);

export const changeRoster = (matchdayId: string, change: RosterChange) =>
  api.post<Matchday>(`/matchdays/${matchdayId}/roster`, change);

export const remindUnanswered = (matchdayId: string) =>
  api.post<ReminderReply>(`/matchdays/${matchdayId}/reminders`);

export const fetchSpotLog = (matchdayId: string, cursor: string | null) =>
  api.get<SpotLog>(`/matchdays/${matchdayId}/log`, { params: { cursor } });

export const fetchCalendarFile = (matchdayId: string) =>
  api.get<string>(`/matchdays/${matchdayId}/calendar`);
