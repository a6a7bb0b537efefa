import type { FixtureResultBody, Matchday } from '@fullside/core/wire';
import { api } from '../api';

export const saveFixtureResult = (matchdayId: string, fixtureId: string, body: FixtureResultBody) =>
  api.put<Matchday>(`/matchdays/${matchdayId}/fixtures/${fixtureId}`, body);

export const deleteFixtureResult = (fixtureId: string) =>
  api.delete<Matchday>(`/fixtures/${fixtureId}/result`);
