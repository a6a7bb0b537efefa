import { Refusal } from '../refusals/refusal';
import type { MatchdaySheet } from '../wire';

export function assertScheduled({ state }: MatchdaySheet) {
  if (state === 'draft' || state === 'cancelled') throw new Refusal('matchday_not_on');
}

export function assertStarted({ state }: MatchdaySheet) {
  if (state !== 'live' && state !== 'finished') throw new Refusal('matchday_not_started');
}
