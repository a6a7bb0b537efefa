import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatInZone, formatKickoff } from '../time';
import { getMatchdayDefaults } from './defaults';
import { parseKickoff } from './kickoff';
import { getNextOccurrence, getNextOpeningTime } from './series';

const timeZone = 'Europe/Lisbon';
const series = { lastDate: '2027-03-23', wallTime: '20:00', timeZone };

test('a kickoff inside the daylight saving gap is refused by name', () => {
  expect(() => parseKickoff({ date: '2027-03-28', time: '01:30' }, timeZone)).toThrow(
    "01:30 doesn't exist on Sun 28 Mar in Europe/Lisbon",
  );
});

describe('getNextOccurrence', () => {
  test.each([
    ['2027-03-16', '2027-03-23T20:00Z'],
    ['2027-03-23', '2027-03-30T19:00Z'],
    ['2027-10-26', '2027-11-02T20:00Z'],
  ])('20:00 in Lisbon a week after %s is %s', (lastDate, expected) => {
    const { startsAt } = getNextOccurrence({ ...series, lastDate }, lastDate);

    expect(startsAt).toEqual(new Date(expected));
  });

  test('moves a kickoff inside the daylight saving gap an hour later', () => {
    const nightSeries = { lastDate: '2027-03-21', wallTime: '01:30', timeZone };

    const { startsAt } = getNextOccurrence(nightSeries, '2027-03-22');

    expect(formatKickoff(startsAt, timeZone)).toBe('Sun 28 Mar, 02:30');
  });

  test('keeps the weekday and wall time, and skips no week, in any zone', () => {
    const zones = [
      'Europe/Lisbon',
      'America/Santiago',
      'Australia/Lord_Howe',
      'Pacific/Kiritimati',
    ];
    const dateRange = { min: new Date('2027-03-25'), max: new Date('2028-04-01') };
    const maxGapMs = (7 * 24 + 1) * 3_600_000;

    const property = fc.property(
      fc.constantFrom(...zones),
      fc.date({ ...dateRange, noInvalidDate: true }),
      (zone, now) => {
        const { startsAt } = getNextOccurrence({ ...series, timeZone: zone }, now);

        expect(formatInZone(startsAt, zone, 'EEE HH:mm')).toBe('Tue 20:00');
        expect(startsAt.getTime() - now.getTime()).toBeGreaterThan(0);
        expect(startsAt.getTime() - now.getTime()).toBeLessThanOrEqual(maxGapMs);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 100 });
  });
});

test.each([
  ['as scheduled', '2027-03-23T20:00Z', 'Wed 24 Mar, 09:00'],
  ['a day early', '2027-03-22T20:00Z', 'Tue 23 Mar, 09:00'],
  ['two days late', '2027-03-25T20:00Z', 'Fri 26 Mar, 09:00'],
  ['six days late', '2027-03-29T19:00Z', 'Wed 24 Mar, 09:00'],
  ['three weeks late', '2027-04-13T19:00Z', 'Wed 24 Mar, 09:00'],
])('after a matchday played %s (%s), the next opens %s', (_, lastStartsAt, expected) => {
  expect(formatKickoff(getNextOpeningTime(series, lastStartsAt), timeZone)).toBe(expected);
});

describe('getMatchdayDefaults', () => {
  const group = { timeZone, defaultSpotLimit: 14 };
  const now = new Date('2027-03-24T12:00Z');
  const details = { venue: 'Campo da Luz', spotLimit: 10, teamCount: 2, matchLengthMin: 60 };

  test("suggests tomorrow evening with the default spot limit for a group's first matchday", () => {
    expect(getMatchdayDefaults(group, undefined, now)).toMatchObject({
      startsAt: '2027-03-25T20:00:00.000Z',
      spotLimit: 14,
      venue: '',
    });
  });

  test('suggests a future date after a long break', () => {
    const last = { ...details, startsAt: '2026-12-15T20:00Z', seriesDate: null, seriesTime: null };

    expect(getMatchdayDefaults(group, last, now).startsAt).toBe('2027-03-30T19:00:00.000Z');
  });

  test("uses the series' weekday and time when the last matchday was moved", () => {
    const moved = { startsAt: '2027-03-25T21:00Z', seriesDate: '2027-03-23', seriesTime: '20:00' };

    const { startsAt } = getMatchdayDefaults(group, { ...details, ...moved }, now);

    expect(startsAt).toBe('2027-03-30T19:00:00.000Z');
  });
});
