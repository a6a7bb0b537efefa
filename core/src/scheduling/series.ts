import { addCalendarDays, countCalendarDays, toMs, toWallTime, type Instant } from '../time';
import { resolveWallTime } from './kickoff';

/** `lastDate` is the date that the series gave its latest matchday, even if that one was moved. */
type WeeklySeries = { lastDate: string; wallTime: string; timeZone: string };

type Occurrence = { date: string; startsAt: Date };

const daysPerWeek = 7;
const openingTime = '09:00';
// With this limit, a matchday opens on the day before its date at the latest.
const maxOpeningDelayDays = 5;

/** A series stops after this many consecutive matchdays without an RSVP. */
export const maxUnansweredMatchdays = 2;

/** The first occurrence after `lastDate` whose kickoff is later than `after`. */
export function getNextOccurrence(series: WeeklySeries, after: Instant): Occurrence {
  // Skips the weeks that are certainly before `after`, which can be centuries ahead by mistake.
  const weekCount = Math.floor(countCalendarDays(series.lastDate, after, 'UTC') / daysPerWeek);
  let date = addCalendarDays(series.lastDate, Math.max(0, weekCount - 1) * daysPerWeek);
  let startsAt: Date;
  do {
    date = addCalendarDays(date, daysPerWeek);
    startsAt = resolveWallTime({ date, time: series.wallTime }, series.timeZone);
  } while (toMs(startsAt) <= toMs(after));
  return { date, startsAt };
}

/**
 * When the next matchday opens: 09:00 on the morning after the last one. A matchday that was
 * postponed by more than `maxOpeningDelayDays` does not delay the next one.
 */
export function getNextOpeningTime({ lastDate, timeZone }: WeeklySeries, lastStartsAt: Instant) {
  const actualDate = toWallTime(lastStartsAt, timeZone).date;
  const date = actualDate <= addCalendarDays(lastDate, maxOpeningDelayDays) ? actualDate : lastDate;
  return resolveWallTime({ date: addCalendarDays(date, 1), time: openingTime }, timeZone);
}
