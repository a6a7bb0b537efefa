import { deleteExpiredAccess } from './auth';
import { announceClosedAwards } from './awards';
import type { Context } from './context';
import { deleteExpiredLimits, deleteOldReplies } from './http';
import { createDueRecurringMatchdays } from './matchdays';
import { remindAdminsOfUnfinishedMatchdays } from './play';
import { sendDueReminders } from './rsvps';
import { settleDueSheets } from './sheet';

const periodicTasks = [
  settleDueSheets,
  createDueRecurringMatchdays,
  sendDueReminders,
  remindAdminsOfUnfinishedMatchdays,
  announceClosedAwards,
  deleteExpiredAccess,
  deleteExpiredLimits,
  deleteOldReplies,
];

/** Runs every time-triggered task. Idempotent, and safe to run in two processes at once. */
export async function sweep(context: Context) {
  for (const task of periodicTasks) {
    await task(context).catch((error: unknown) => context.log.error(error, `${task.name} failed`));
  }
}
