import '../src/i18n/intl';
import { formatKickoff, formatMoney, fromWallTime } from '@fullside/core';
import { rawTimeZones } from '@vvo/tzdb';

describe('with the Intl polyfills that phones load', () => {
  test.each([
    ['Europe/Lisbon', 'Thu 1 Jul, 20:00'],
    ['Asia/Calcutta', 'Fri 2 Jul, 00:30'],
    ['America/St_Johns', 'Thu 1 Jul, 16:30'],
  ])('a kickoff in %s reads %s', (timeZone, expected) => {
    expect(formatKickoff('2027-07-01T19:00:00Z', timeZone)).toBe(expected);
  });

  test('a time that daylight saving skips is rejected', () => {
    expect(fromWallTime({ date: '2027-03-28', time: '01:30' }, 'Europe/Lisbon')).toBeNull();
  });

  test('every selectable time zone is supported', () => {
    const noon = { date: '2027-07-01', time: '12:00' };

    expect(rawTimeZones.filter(({ name }) => !fromWallTime(noon, name))).toEqual([]);
  });

  test.each([
    ['1234.50', 'EUR', '€1,234.50'],
    ['-1500', 'JPY', '-¥1,500'],
    ['1.250', 'KWD', 'KWD\u00a01.250'],
  ])('%s %s reads %s', (decimal, currency, expected) => {
    expect(formatMoney(decimal, currency)).toBe(expected);
  });
});
