import type { MatchdaySheet } from '@fullside/core/wire';
import { addMinutes } from 'date-fns/addMinutes';
import { ICalCalendar, ICalEventStatus } from 'ical-generator';

// `matchLengthMin` is the length of one fixture, and a matchday of short fixtures has several.
const minDurationMinutes = 60;

/** An iCalendar file with one event, in UTC. Its UID is the matchday's id. */
export function renderCalendarFile(sheet: MatchdaySheet, publicUrl: string, now: Date) {
  const url = `${publicUrl}/matchday/${sheet.id}`;
  const calendar = new ICalCalendar({ prodId: { company: 'Fullside', product: 'Matchday' } });
  calendar.createEvent({
    id: sheet.id,
    stamp: now,
    start: new Date(sheet.startsAt),
    end: addMinutes(sheet.startsAt, Math.max(minDurationMinutes, sheet.matchLengthMin)),
    summary: sheet.groupName,
    location: sheet.venue,
    description: url,
    url,
    status: sheet.state === 'cancelled' ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  });
  return calendar.toString();
}
