import { formatCalendarDate } from '../time';

/** Adds `count` months, which may be negative, to a `YYYY-MM` month. */
export function addCalendarMonths(month: string, count: number) {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + count);
  return date.toISOString().slice(0, 7);
}

/** Lists the months from `firstMonth` to `lastMonth` inclusive, in ascending order. */
export function listMonths(firstMonth: string, lastMonth: string) {
  const months: string[] = [];
  for (let month = firstMonth; month <= lastMonth; month = addCalendarMonths(month, 1)) {
    months.push(month);
  }
  return months;
}

/** Formats `2027-03` as "March 2027". */
export const formatMonth = (month: string) => formatCalendarDate(month, 'MMMM yyyy');
