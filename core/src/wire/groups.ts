import { z } from 'zod';
import { roles } from '../vocabulary';
import { Id, Instant } from './fields';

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
