import { z } from 'zod';
import { limits } from '../limits';
import { spotMoves } from '../vocabulary';
import { Id, id, Instant, name, optionalBody, wholeNumber } from './fields';

export const RsvpBody = z.object({
  status: z.enum(['in', 'out']),
  membershipId: id.optional().describe('For an admin who answers for someone else.'),
  queued: z.boolean().optional().describe('Answered offline, so a full game is news: 409.'),
});
export type RsvpBody = z.infer<typeof RsvpBody>;

export const CheckInBody = optionalBody({
  checkedIn: z.boolean().default(true),
  membershipId: id.optional().describe('For an admin who checks in someone else.'),
});
export type CheckInBody = z.infer<typeof CheckInBody>;

export const CantComeBody = optionalBody({ cantCome: z.boolean().default(true) });
export type CantComeBody = z.infer<typeof CantComeBody>;

export const NewGuest = z.object({
  name,
  skill: wholeNumber(limits.skill).optional(),
  teamId: id.optional().describe('After lock: the team that the guest joins.'),
  replacesId: id.optional().describe('After lock: the player whom the guest replaces.'),
});
export type NewGuest = z.infer<typeof NewGuest>;

export const RosterChange = z.discriminatedUnion('type', [
  z
    .object({ type: z.literal('assign'), membershipId: id, teamId: id })
    .describe('Adds the player to the team, or moves them there.'),
  z.object({ type: z.literal('replace'), membershipId: id, replacementId: id }),
  z.object({ type: z.literal('remove'), membershipId: id }),
  z.object({ type: z.literal('noShow'), membershipId: id, noShow: z.boolean() }),
]);
export type RosterChange = z.infer<typeof RosterChange>;

export const ReminderReply = z.object({ recipientCount: z.number() });
export type ReminderReply = z.infer<typeof ReminderReply>;

export const SpotLogQuery = z.object({ cursor: z.coerce.number().int().positive().optional() });

export const SpotLogEntry = z.object({
  id: z.string(),
  kind: z.enum(spotMoves),
  membershipId: Id,
  displayName: z.string(),
  actorName: z.string().nullable().describe('The admin who acted for the player.'),
  createdAt: Instant,
});
export type SpotLogEntry = z.infer<typeof SpotLogEntry>;

export const SpotLog = z.object({
  items: z.array(SpotLogEntry).describe('Newest first.'),
  nextCursor: z.string().nullable(),
});
export type SpotLog = z.infer<typeof SpotLog>;
