import { limits } from '../limits';
import { toMs } from '../time';
import type { Fixture } from '../wire';

export function getElapsedSeconds({ startedAt }: Pick<Fixture, 'startedAt'>, now: Date) {
  if (startedAt === null) return 0;
  return Math.max(0, Math.floor((now.getTime() - toMs(startedAt)) / 1000));
}

/** The minute being played, counting from 1. Null for a game that was left running for hours. */
export function getMatchMinute(fixture: Pick<Fixture, 'startedAt'>, now: Date) {
  const minute = Math.floor(getElapsedSeconds(fixture, now) / 60) + 1;
  return minute <= limits.eventMinute.max ? minute : null;
}
