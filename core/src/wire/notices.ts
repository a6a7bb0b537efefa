import { z } from 'zod';
import { Id, id, Instant, line, pageOf } from './fields';

export const Notice = z.object({
  id: Id,
  kind: z.string(),
  groupId: Id,
  groupName: z.string(),
  matchdayId: Id.nullable(),
  title: z.string(),
  body: z.string(),
  path: z.string().describe('The screen that it opens.'),
  read: z.boolean(),
  createdAt: Instant,
});
export type Notice = z.infer<typeof Notice>;

export const Inbox = pageOf(Notice).extend({ unread: z.number() });
export type Inbox = z.infer<typeof Inbox>;

export const MarkReadBody = z.object({ newestId: id });
export const DeviceBody = z.object({ token: line(600) });
