import { Refusal } from '../refusals/refusal';
import { getAttendeeIds } from '../results';
import { standingsOf } from '../spots';
import { formatKickoff } from '../time';
import type { MatchdaySheet } from '../wire';

/**
 * For a sheet that lists both rows of one person: returns the id whose entries to drop. The row
 * that is on a team is kept, or else the one with the better spot. Throws if both played.
 */
export function selectRedundantId(sheet: MatchdaySheet, firstId: string, secondId: string) {
  const isInPair = (id: string) => id === firstId || id === secondId;
  const hasStarted = sheet.state === 'finished' || sheet.fixtures.length > 0;
  const attendeeIds = sheet.state === 'open' ? [] : getAttendeeIds(sheet).filter(isInPair);
  if (hasStarted && attendeeIds.length > 1) {
    const kickoff = formatKickoff(sheet.startsAt, sheet.timeZone);
    throw new Refusal('merge_played_together', { kickoff });
  }

  const answeredIds = standingsOf(sheet).map(({ rsvp }) => rsvp.membershipId);
  const keptId = attendeeIds[0] ?? answeredIds.find(isInPair);
  return keptId === firstId ? secondId : firstId;
}

/** A merge deletes `source` and keeps `target`: the row with an account, or else `member`. */
export function orderMergePair<Member extends { userId: string | null }>(
  member: Member,
  duplicate: Member,
) {
  return duplicate.userId
    ? { source: member, target: duplicate }
    : { source: duplicate, target: member };
}
