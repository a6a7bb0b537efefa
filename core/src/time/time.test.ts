import { expect, test } from 'vitest';
import { addCalendarDays, formatCalendarDate, fromWallTime, monthInZone } from '.';

test('20:00 in Lisbon follows the March clock change', () => {
  const at = (date) => fromWallTime({ date, time: '20:00' }, 'Europe/Lisbon').toISOString();
  expect(at('2027-03-23')).toBe('2027-03-23T20:00:00.000Z');
  expect(at(addCalendarDays('2027-03-23', 7))).toBe('2027-03-30T19:00:00.000Z');
});

test('a time that the clocks skip, or a day that the month lacks, is no instant', () => {
  expect(fromWallTime({ date: '2027-03-28', time: '01:30' }, 'Europe/Lisbon')).toBeNull();
  expect(fromWallTime({ date: '2027-02-30', time: '20:00' }, 'Europe/Lisbon')).toBeNull();
  expect(fromWallTime({ date: '', time: '' }, 'Europe/Lisbon')).toBeNull();
});

test("a month is the group's month", () => {
  expect(monthInZone('2027-04-01T01:00Z', 'America/Sao_Paulo')).toBe('2027-03');
});

test('a calendar date never shifts', () => {
  expect(formatCalendarDate('2027-07-01', 'd MMM')).toBe('1 Jul');
  expect(formatCalendarDate('2027-07', 'MMM yyyy')).toBe('Jul 2027');
});
