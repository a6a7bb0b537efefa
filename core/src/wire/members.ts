import { z } from 'zod';
import { limits } from '../limits';
import { roles } from '../vocabulary';
import { Id, id, IdParams, Instant, name, wholeNumber } from './fields';
import { Group } from './groups';
import { Matchday } from './matchday';

export const ListedGroup = Group.extend({ nextMatchday: Matchday.nullable() });
export type ListedGroup = z.infer<typeof ListedGroup>;

export const Membership = z.object({
  id: Id,
  groupId: Id,
  userId: Id.nullable().describe('Null for a player without an account.'),
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  role: z.enum(roles),
  isRegular: z.boolean(),
  skill: z.number().optional().describe('For admins only.'),
  email: z.string().optional().describe('For admins only.'),
  joinedAt: Instant,
  active: z.boolean(),
});
export type Membership = z.infer<typeof Membership>;

export const MembershipParams = IdParams.extend({ membershipId: id });

export const MembershipChanges = z
  .object({
    role: z.enum(roles),
    isRegular: z.boolean(),
    skill: wholeNumber(limits.skill),
    displayName: name.describe('Only for a player without an account.'),
  })
  .partial();
export type MembershipChanges = z.infer<typeof MembershipChanges>;

export const NewPlayers = z.object({
  names: z
    .array(name)
    .min(1, "can't be empty")
    .max(limits.pastedNames, `can hold ${limits.pastedNames} names at most`),
});

export const MergeBody = z.object({ duplicateId: id });

export const ClaimParams = IdParams.extend({ claimId: id });

export const ClaimRequest = z.object({
  id: Id,
  membershipId: Id,
  playerName: z.string(),
  claimantName: z.string(),
  claimantEmail: z.string(),
});
export type ClaimRequest = z.infer<typeof ClaimRequest>;
