import { max } from 'date-fns/max';
import { addCalendarDays, toWallTime, type Instant } from '../time';
import type { Group, MatchdayDetails } from '../wire';
import { resolveWallTime } from './kickoff';
import { getNextOccurrence } from './series';

type LastMatchday = Omit<MatchdayDetails, 'startsAt'> & {
  startsAt: Instant;
  /** The date and time that its series gave it. Null outside a series. */
  seriesDate: string | null;
  seriesTime: string | null;
};

const initialDefaults = { time: '20:00', venue: '', teamCount: 2, matchLengthMin: 60 };

/** A new matchday's prefilled details: the last one's, on the same weekday and time a week later. */
export function getMatchdayDefaults(
  { timeZone, defaultSpotLimit }: Pick<Group, 'timeZone' | 'defaultSpotLimit'>,
  lastMatchday: LastMatchday | undefined,
  now: Date,
): MatchdayDetails {
  if (!lastMatchday) {
    const { time, ...details } = initialDefaults;
    const tomorrow = addCalendarDays(toWallTime(now, timeZone).date, 1);
    const startsAt = resolveWallTime({ date: tomorrow, time }, timeZone).toISOString();
    return { ...details, startsAt, spotLimit: defaultSpotLimit };
  }

  const { startsAt, seriesDate, seriesTime, ...details } = lastMatchday;
  const { date, time } = toWallTime(startsAt, timeZone);
  const series = { lastDate: seriesDate ?? date, wallTime: seriesTime ?? time, timeZone };
  const occurrence = getNextOccurrence(series, max([now, startsAt]));
  return { ...details, startsAt: occurrence.startsAt.toISOString() };
}
