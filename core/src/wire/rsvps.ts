import { z } from 'zod';
import { id } from './fields';

export const RsvpBody = z.object({
  status: z.enum(['in', 'out']),
  membershipId: id.optional().describe('For an admin who answers for someone else.'),
  queued: z.boolean().optional().describe('Answered offline, so a full game is news: 409.'),
});
export type RsvpBody = z.infer<typeof RsvpBody>;
