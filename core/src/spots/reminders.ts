import { subHours } from 'date-fns/subHours';
import { addCalendarDays, fromWallTime, toWallTime, type Instant } from '../time';
import type { MatchdaySheet } from '../wire';
import { priorityUntil } from './settle';
import { silentPlayers } from './standing';

const quietHours = { start: '22:00', end: '08:00' };
// Two hours before `quietHours.start`, so that a short outage does not drop a reminder.
const latestReminderTime = '20:00';
const priorityLeadHours = 6;
const kickoffLeadHours = 3;

/** True from 22:00 until 08:00 in `timeZone`, when no scheduled notice is sent. */
export function isQuietHours(now: Instant, timeZone: string) {
  const { time } = toWallTime(now, timeZone);
  return time >= quietHours.start || time < quietHours.end;
}

/** `leadHours` before `deadline`, or the preceding evening if that would be late or at night. */
function getReminderTime(deadline: Date, leadHours: number, timeZone: string) {
  const preferred = subHours(deadline, leadHours);
  const { date, time } = toWallTime(preferred, timeZone);
  if (time >= quietHours.end && time <= latestReminderTime) return preferred;

  const eveningDate = time < quietHours.end ? addCalendarDays(date, -1) : date;
  return fromWallTime({ date: eveningDate, time: latestReminderTime }, timeZone) ?? preferred;
}

/** The regulars without an answer whose priority reminder is due at `now`, and their deadline. */
export function findPriorityReminder(sheet: MatchdaySheet, now: Date) {
  const deadline = priorityUntil(sheet, now);
  if (!deadline || sheet.state !== 'open' || isQuietHours(now, sheet.timeZone)) return null;
  if (now < getReminderTime(deadline, priorityLeadHours, sheet.timeZone)) return null;

  const regulars = silentPlayers(sheet).filter((player) => player.isRegular);
  return { deadline, recipientIds: regulars.map((player) => player.membershipId) };
}

/** The confirmed players whose kickoff reminder is due at `now`. */
export function findKickoffReminder(sheet: MatchdaySheet, now: Date) {
  const deadline = new Date(sheet.startsAt);
  const isUpcoming = (sheet.state === 'open' || sheet.state === 'locked') && now < deadline;
  const reminderTime = getReminderTime(deadline, kickoffLeadHours, sheet.timeZone);
  if (!isUpcoming || now < reminderTime || isQuietHours(now, sheet.timeZone)) return null;

  // A player who answers after `reminderTime` would otherwise be reminded a minute later.
  const recipients = sheet.confirmed.filter(
    (rsvp) => !rsvp.cantCome && new Date(rsvp.respondedAt) < reminderTime,
  );
  return { deadline, recipientIds: recipients.map((rsvp) => rsvp.membershipId) };
}
