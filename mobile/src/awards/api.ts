import type { MatchdayAwards, VoteBody } from '@fullside/core/wire';
import { api } from '../api';

export const fetchAwards = (matchdayId: string) =>
  api.get<MatchdayAwards>(`/matchdays/${matchdayId}/awards`);

export const castVote = (matchdayId: string, vote: VoteBody) =>
  api.post<MatchdayAwards>(`/matchdays/${matchdayId}/votes`, vote);
