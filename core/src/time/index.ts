import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';
import { format } from 'date-fns/format';

/** A point in time: a Date, or the ISO string that the wire carries. */
export type Instant = Date | string;

/** What a calendar and a clock show in some zone: `2027-03-23` and `20:00`. */
export type WallTime = { date: string; time: string };

export const toMs = (instant: Instant) => new Date(instant).getTime();

export function formatInZone(instant: Instant, timeZone: string, pattern: string) {
  return format(new TZDate(toMs(instant), timeZone), pattern);
}

/** "Tue 23 Mar, 20:00": how a kickoff reads in the app, in shared text and in e-mail. */
export const formatKickoff = (instant: Instant, timeZone: string) =>
  formatInZone(instant, timeZone, 'EEE d MMM, HH:mm');

export const monthInZone = (instant: Instant, timeZone: string) =>
  formatInZone(instant, timeZone, 'yyyy-MM');

export function toWallTime(instant: Instant, timeZone: string): WallTime {
  return {
    date: formatInZone(instant, timeZone, 'yyyy-MM-dd'),
    time: formatInZone(instant, timeZone, 'HH:mm'),
  };
}

/** Null when the zone's clocks skip that time. */
export function fromWallTime({ date, time }: WallTime, timeZone: string): Date | null {
  const [year = NaN, month = NaN, day = NaN] = date.split('-').map(Number);
  const [hours = NaN, minutes = NaN] = time.split(':').map(Number);
  const instant = new Date(new TZDate(year, month - 1, day, hours, minutes, timeZone).getTime());
  if (Number.isNaN(instant.getTime())) return null;
  const shown = toWallTime(instant, timeZone);
  return shown.date === date && shown.time === time ? instant : null;
}

/** Formats a calendar date (`2027-07-01`) or month (`2027-07`), which no zone may shift. */
export const formatCalendarDate = (date: string, pattern: string) =>
  formatInZone(date, 'UTC', pattern);

export const addCalendarDays = (date: string, days: number) =>
  format(addDays(new TZDate(toMs(date), 'UTC'), days), 'yyyy-MM-dd');

export function countCalendarDays(from: Instant, to: Instant, timeZone: string) {
  const getDateMs = (instant: Instant) => toMs(toWallTime(instant, timeZone).date);
  return (getDateMs(to) - getDateMs(from)) / millisecondsInDay;
}

/** "Mon 20:00", with the date added when the weekday alone would be ambiguous. */
export function formatShortTime(instant: Instant, timeZone: string, now: Date) {
  return Math.abs(countCalendarDays(now, instant, timeZone)) < 7
    ? formatInZone(instant, timeZone, 'EEE HH:mm')
    : formatKickoff(instant, timeZone);
}

/** "Sao Paulo" for `America/Sao_Paulo`. */
export const getZoneCity = (timeZone: string) => timeZone.replace(/.*\//, '').replaceAll('_', ' ');
