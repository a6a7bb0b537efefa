import { z } from 'zod';
import { Instant } from './fields';

const Usage = z.object({
  used: z.number(),
  limit: z.number().nullable().describe('Null on Pro, which has no limits.'),
});

export const Plan = z.object({
  plan: z.enum(['free', 'pro']),
  expiresAt: Instant.nullable().describe('When Pro ends. Null on the free plan.'),
  resetsOn: z.iso.date().describe("The next 1st in the group's zone, when `matchdays` resets."),
  matchdays: Usage,
  tournaments: Usage,
  members: Usage,
  groupName: z.string(),
  timeZone: z.string(),
  canUpgrade: z.boolean().describe('Whether the viewer is an admin.'),
});
export type Plan = z.infer<typeof Plan>;

/** The expiry comes from the store, so one sent by the client is ignored. */
export const SubscriptionBody = z.object({
  purchaseToken: z.string().regex(/^[!-~]{1,2000}$/, 'must be the token that the store issued'),
});
