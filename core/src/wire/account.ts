import { z } from 'zod';
import { limits } from '../limits';
import { tidyEmail } from '../text';
import { Id, Instant, name } from './fields';

const email = z
  .string()
  .overwrite(tidyEmail)
  .max(limits.emailLength)
  .regex(z.regexes.html5Email, "isn't an e-mail address");

export const User = z.object({
  id: Id,
  email: z.string(),
  displayName: z.string().describe('Empty until a new user gives a name.'),
  photoUrl: z.string().nullable(),
  emailNotices: z.boolean(),
  createdAt: Instant,
});
export type User = z.infer<typeof User>;

export const Session = z.object({ token: z.string(), refreshToken: z.string(), user: User });
export type Session = z.infer<typeof Session>;

export const RequestCodeBody = z.object({ email });
export const VerifyBody = z.object({
  email,
  code: z
    .string()
    .max(40)
    .overwrite((code) => code.replace(/[\s-]/g, '')),
});
export const RefreshBody = z.object({ refreshToken: z.string().max(200) });

export const UserChanges = z.object({ displayName: name, emailNotices: z.boolean() }).partial();
export type UserChanges = z.infer<typeof UserChanges>;
