import { z } from 'zod';
import { limits } from '../limits';
import {
  Id,
  id,
  Instant,
  instant,
  line,
  optionalBody,
  optionalLine,
  pageOf,
  wholeNumber,
} from './fields';
import { Matchday } from './matchday';

const MatchdayDetails = z.object({
  startsAt: instant,
  venue: line(limits.venueLength),
  spotLimit: wholeNumber(limits.spotLimit),
  teamCount: wholeNumber(limits.teamCount),
  matchLengthMin: wholeNumber(limits.matchLengthMin),
});
export type MatchdayDetails = z.infer<typeof MatchdayDetails>;

export const NewMatchday = MatchdayDetails.extend({
  repeatsWeekly: z.boolean().optional(),
  tournamentId: id.nullish(),
});
export type NewMatchday = z.infer<typeof NewMatchday>;

export const MatchdayPatch = MatchdayDetails.extend({
  repeatsWeekly: z.boolean(),
  appliesToSeries: z
    .boolean()
    .describe("The series' later matchdays take this one's weekday, time and details."),
}).partial();
export type MatchdayPatch = z.infer<typeof MatchdayPatch>;

export const CancelBody = optionalBody({
  reason: optionalLine(limits.noteLength).optional(),
  stopsSeries: z.boolean().optional(),
});
export type CancelBody = z.infer<typeof CancelBody>;

export const MatchdayDefaults = MatchdayDetails.extend({
  startsAt: Instant,
  venue: z.string().describe("Empty before the group's first matchday."),
  recentVenues: z.array(z.string()),
});
export type MatchdayDefaults = z.infer<typeof MatchdayDefaults>;

const SeriesSummary = z.object({
  lastMatchdayId: Id,
  venue: z.string(),
  nextStartsAt: Instant,
  nextOpensAt: Instant.nullable().describe('Null while a draft waits for the plan to allow it.'),
});
export type SeriesSummary = z.infer<typeof SeriesSummary>;

export const Schedule = pageOf(Matchday).extend({
  nextMatchdayId: Id.nullable(),
  series: z.array(SeriesSummary),
  lastResult: Matchday.pick({ id: true, startsAt: true, venue: true }).nullable(),
  hasMatchdays: z.boolean().describe('Whether the group has ever scheduled one.'),
});
export type Schedule = z.infer<typeof Schedule>;
