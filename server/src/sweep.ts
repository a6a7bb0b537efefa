import { deleteExpiredAccess } from './auth';
import { announceClosedAwards } from './awards';
import type { Context } from './context';
import { deleteExpiredLimits, deleteOldReplies } from './http';
import { openDueRepeats } from './matchdays';
import { nudgeUnfinished } from './play';
import { sendDueReminders } from './rsvps';
import { settleDueSheets } from './sheet';

const chores = [
  settleDueSheets,
  openDueRepeats,
  sendDueReminders,
  nudgeUnfinished,
  announceClosedAwards,
  deleteExpiredAccess,
  deleteExpiredLimits,
  deleteOldReplies,
];

/** Everything that happens because time has passed. Safe to run twice, and in two processes. */
export async function sweep(context: Context) {
  for (const chore of chores) {
    await chore(context).catch((error: unknown) =>
      context.log.error(error, `${chore.name} failed`),
    );
  }
}
