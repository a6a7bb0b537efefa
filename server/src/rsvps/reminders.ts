import {
  findKickoffReminder,
  findPriorityReminder,
  formatKickoff,
  getDisplayName,
  Refusal,
  silentPlayers,
  toWallTime,
} from '@fullside/core';
import type { MatchdaySheet, ReminderReply } from '@fullside/core/wire';
import { addHours } from 'date-fns/addHours';
import { sql } from 'kysely';
import { processEach } from '../batch';
import type { Context } from '../context';
import { inChange, type Change } from '../db';
import type { Member } from '../http';
import { notifyAbout } from '../notices';
import { changeSheet, loadSheets } from '../sheet';

// Exceeds the longest time between a reminder and its deadline.
const lookaheadHours = 24;
const manualIntervalHours = 6;

function listDueNotices(sheet: MatchdaySheet, now: Date) {
  const reminders = [
    { kind: 'priority_reminder', reminder: findPriorityReminder(sheet, now) },
    { kind: 'kickoff_reminder', reminder: findKickoffReminder(sheet, now) },
  ] as const;
  // Keyed by date: a matchday that moves to another day gets its reminders again.
  const onceKey = toWallTime(sheet.startsAt, sheet.timeZone).date;

  return reminders.flatMap(({ kind, reminder }) => {
    if (!reminder?.recipientIds.length) return [];
    const params = { deadline: formatKickoff(reminder.deadline, sheet.timeZone) };
    return { kind, to: reminder.recipientIds, params, onceKey };
  });
}

/** Loads the matchdays whose kickoff or end of priority is within `lookaheadHours`. */
async function loadCandidateSheets({ db, clock }: Context) {
  const now = clock.now();
  const horizon = addHours(now, lookaheadHours);
  const { rows } = await sql<{ id: string }>`
    select d.id from matchdays d join groups g on g.id = d.group_id
    where d.state in ('open', 'locked') and (
      d.starts_at between ${now} and ${horizon}
      or d.starts_at - g.priority_window_hours * interval '1 hour' between ${now} and ${horizon})
  `.execute(db);
  const ids = rows.map((row) => row.id);
  return loadSheets(db, ids);
}

/** Sends each scheduled reminder once. Idempotent, and safe to run in several processes. */
export async function sendDueReminders(context: Context) {
  await processEach(context, await loadCandidateSheets(context), async (candidate) => {
    if (listDueNotices(candidate, context.clock.now()).length === 0) return;
    await inChange(context, null, async (change) => {
      // Reloaded under the lock, in case the matchday was cancelled or answered meanwhile.
      const sheet = await changeSheet(change, candidate.id);
      for (const notice of listDueNotices(sheet, change.now))
        await notifyAbout(change, sheet, notice);
    });
  });
}

async function requireManualInterval({ db, now }: Change, sheet: MatchdaySheet) {
  const recent = await db
    .selectFrom('notices')
    .select('createdAt')
    .where('matchdayId', '=', sheet.id)
    .where('kind', '=', 'answer_reminder')
    .where('createdAt', '>', addHours(now, -manualIntervalHours))
    .limit(1)
    .executeTakeFirst();
  if (!recent) return;
  const time = formatKickoff(addHours(recent.createdAt, manualIntervalHours), sheet.timeZone);
  throw new Refusal('reminded_recently', { time });
}

/** Reminds the members without an answer, at most once per matchday in `manualIntervalHours`. */
export async function remindUnanswered(
  change: Change,
  admin: Member,
  matchdayId: string,
): Promise<ReminderReply> {
  const sheet = await changeSheet(change, matchdayId);
  if (sheet.state !== 'open') throw new Refusal('rsvp_closed');
  await requireManualInterval(change, sheet);

  const unansweredIds = silentPlayers(sheet).map((player) => player.membershipId);
  const recipientCount = await notifyAbout(change, sheet, {
    kind: 'answer_reminder',
    to: unansweredIds.filter((membershipId) => membershipId !== admin.membershipId),
    params: { player: getDisplayName(sheet, admin.membershipId) },
  });
  if (recipientCount === 0) throw new Refusal('nobody_to_remind');
  return { recipientCount };
}
