import { z } from 'zod';
import { limits } from '../limits';
import { normalizeInviteCode, normalizeTimeZone } from '../members';
import { findCurrency } from '../money';
import { roles } from '../vocabulary';
import { Id, id, Instant, line, name, paragraphs, wholeNumber } from './fields';

/** The signed-in user, as a member of the group in question. */
export const Viewer = z.object({ membershipId: Id, role: z.enum(roles) });
export type Viewer = z.infer<typeof Viewer>;

export const Group = z.object({
  id: Id,
  name: z.string(),
  currency: z.string(),
  timeZone: z.string(),
  checkInEnabled: z.boolean(),
  checkInWindowMin: z.number(),
  defaultSpotLimit: z.number(),
  priorityWindowHours: z.number().describe('0 means that regulars have no priority.'),
  monthlyDues: z.string(),
  rules: z.string(),
  inviteCode: z.string().nullable().describe('For admins only.'),
  plan: z.enum(['free', 'pro']),
  createdAt: Instant,
  balance: z.string(),
  memberCount: z.number(),
  regularCount: z.number(),
  viewer: Viewer,
});
export type Group = z.infer<typeof Group>;

const currency = z
  .string()
  .trim()
  .toUpperCase()
  .refine(findCurrency, "isn't an ISO 4217 code, such as EUR");

const timeZone = line(limits.nameLength)
  .refine(normalizeTimeZone, "isn't an IANA time zone, such as Europe/Lisbon")
  .overwrite((zone) => normalizeTimeZone(zone) ?? zone);

export const NewGroup = z.object({ name, currency, timeZone });
export type NewGroup = z.infer<typeof NewGroup>;

export const GroupChanges = NewGroup.extend({
  checkInEnabled: z.boolean(),
  checkInWindowMin: wholeNumber(limits.checkInWindowMin),
  defaultSpotLimit: wholeNumber(limits.spotLimit),
  priorityWindowHours: wholeNumber(limits.priorityWindowHours),
  monthlyDues: line(40).describe('A decimal string. 0 means no dues.'),
  rules: paragraphs(limits.rulesLength),
}).partial();
export type GroupChanges = z.infer<typeof GroupChanges>;

const inviteCode = line(limits.noteLength)
  .overwrite(normalizeInviteCode)
  .describe('The invite code, or a link that contains it.');

export const InviteParams = z.object({ code: inviteCode });

export const JoinBody = InviteParams.extend({
  membershipId: id.optional().describe('Claims this player without an account.'),
});
export type JoinBody = z.infer<typeof JoinBody>;

export const InvitePreview = z.object({
  groupId: Id,
  groupName: z.string(),
  memberCount: z.number(),
  isMember: z.boolean(),
  isFull: z.boolean().describe("The plan's member limit is reached, so only a claim can succeed."),
  claimablePlayers: z.array(z.object({ membershipId: Id, displayName: z.string() })),
});
export type InvitePreview = z.infer<typeof InvitePreview>;

export const PendingGroup = Group.pick({ id: true, name: true })
  .extend({ claim: z.object({ id: Id, playerName: z.string(), declined: z.boolean() }) })
  .describe('A group that the user joins once an admin confirms the claim.');
export type PendingGroup = z.infer<typeof PendingGroup>;

export const JoinReply = z.union([Group, PendingGroup]);
export type JoinReply = z.infer<typeof JoinReply>;
