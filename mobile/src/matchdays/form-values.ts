import { fromWallTime, limits, parseKickoff, normalizeLine, toWallTime } from '@fullside/core';
import type { Matchday, MatchdayDetails, MatchdayPatch, NewMatchday } from '@fullside/core/wire';
import { object, string } from 'yup';
import { requiredString, type Form } from '../components/form';
import { i18n } from '../i18n';

export type MatchdayValues = ReturnType<typeof toFormValues>;
export type MatchdayForm = Form<MatchdayValues>;

// A browser's date and time inputs can be emptied, and accept years of any length.
export const kickoffSchema = object({
  date: string()
    .default('')
    .matches(/^[1-9]\d{3}-\d\d-\d\d$/, () => i18n.t('matchdays.form.invalidDate')),
  time: string().required(() => i18n.t('matchdays.form.invalidTime')),
});

export const matchdaySchema = kickoffSchema.shape({ venue: requiredString(limits.venueLength) });

export function toFormValues(
  matchday: MatchdayDetails & Partial<Pick<Matchday, 'repeatsWeekly'>>,
  timeZone: string,
) {
  const { startsAt, venue, spotLimit, teamCount, matchLengthMin, repeatsWeekly = false } = matchday;
  return {
    ...toWallTime(startsAt, timeZone),
    venue,
    spotLimit,
    teamCount,
    matchLengthMin,
    repeatsWeekly,
    appliesToSeries: false,
  };
}

/** Null while the date or the time is incomplete, or does not exist in `timeZone`. */
export const getStartsAt = (values: MatchdayValues, timeZone: string) =>
  fromWallTime(values, timeZone)?.toISOString() ?? null;

export function toNewMatchday(values: MatchdayValues, timeZone: string): NewMatchday {
  const { venue, spotLimit, teamCount, matchLengthMin, repeatsWeekly } = values;
  const startsAt = parseKickoff(values, timeZone).toISOString();
  return { startsAt, venue, spotLimit, teamCount, matchLengthMin, repeatsWeekly };
}

/** Only what differs from `initial`, so that a save does not undo another admin's edit. */
export function getChangedDetails(
  values: MatchdayValues,
  initial: MatchdayValues,
  timeZone: string,
) {
  const changes: Partial<MatchdayDetails> = {};
  if (values.date !== initial.date || values.time !== initial.time)
    changes.startsAt = parseKickoff(values, timeZone).toISOString();
  if (normalizeLine(values.venue) !== initial.venue) changes.venue = values.venue;
  for (const field of ['spotLimit', 'teamCount', 'matchLengthMin'] as const) {
    if (values[field] !== initial[field]) changes[field] = values[field];
  }
  return changes;
}

export function toMatchdayPatch(
  values: MatchdayValues,
  initial: MatchdayValues,
  timeZone: string,
): MatchdayPatch {
  const { repeatsWeekly, appliesToSeries } = values;
  const changes = getChangedDetails(values, initial, timeZone);
  return {
    ...changes,
    repeatsWeekly: repeatsWeekly === initial.repeatsWeekly ? undefined : repeatsWeekly,
    // The switch is hidden, but keeps its value, once every change has been reverted.
    appliesToSeries: appliesToSeries && Object.keys(changes).length > 0,
  };
}
