import { addHours } from 'date-fns/addHours';
import { subYears } from 'date-fns/subYears';
import { Refusal } from '../refusals/refusal';
import {
  addCalendarDays,
  formatCalendarDate,
  fromWallTime,
  toMs,
  type Instant,
  type WallTime,
} from '../time';
import type { MatchdayState } from '../vocabulary';

/** Hours after kickoff at which an unfinished matchday becomes overdue. */
export const overdueHours = { live: 12, notStarted: 3 };

export function isMatchdayOverdue(
  { state, startsAt }: { state: MatchdayState; startsAt: Instant },
  now: Date,
) {
  return addHours(startsAt, overdueHours[state === 'live' ? 'live' : 'notStarted']) <= now;
}

/** Converts a kickoff that an admin entered. Refuses a time inside a daylight saving gap. */
export function parseKickoff(wallTime: WallTime, timeZone: string) {
  const kickoff = fromWallTime(wallTime, timeZone);
  if (kickoff) return kickoff;
  const date = formatCalendarDate(wallTime.date, 'EEE d MMM');
  throw new Refusal('nonexistent_local_time', { time: wallTime.time, date, timeZone });
}

/** Converts a computed wall time. Inside a daylight saving gap, 01:30 becomes 02:30. */
export function resolveWallTime({ date, time }: WallTime, timeZone: string) {
  return (
    fromWallTime({ date, time }, timeZone) ??
    addHours(parseKickoff({ date: addCalendarDays(date, -1), time }, timeZone), 24)
  );
}

/** A past kickoff is valid, for a game that is recorded afterwards. A mistyped year is not. */
export function validateKickoff(startsAt: Instant, now: Date) {
  if (toMs(startsAt) < toMs(subYears(now, 1))) throw new Refusal('kickoff_too_old');
}
