import { z } from 'zod';
import { limits } from '../limits';
import { instant, line, wholeNumber } from './fields';

export const NewMatchday = z.object({
  startsAt: instant,
  venue: line(limits.venueLength),
  spotLimit: wholeNumber(limits.spotLimit),
  teamCount: wholeNumber(limits.teamCount),
  matchLengthMin: wholeNumber(limits.matchLengthMin),
});
export type NewMatchday = z.infer<typeof NewMatchday>;
