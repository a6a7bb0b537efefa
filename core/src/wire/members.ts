import { z } from 'zod';
import { id, line, name } from './fields';
import { Group } from './groups';
import { Matchday } from './matchday';

export const NewGroup = z.object({ name, currency: line(3), timeZone: line(60) });
export const JoinBody = z.object({ code: line(40), membershipId: id.optional() });

export const ListedGroup = Group.extend({ nextMatchday: Matchday.nullable() });
export type ListedGroup = z.infer<typeof ListedGroup>;
