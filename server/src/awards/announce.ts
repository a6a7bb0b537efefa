import { getAttendeeIds, votingWindowHours } from '@fullside/core';
import type { MatchdaySheet } from '@fullside/core/wire';
import type { Change } from '../db';
import { notifyAbout } from '../notices';

/** Notifies the attendees of a finished matchday, once each. */
export async function announceVotingOpened(change: Change, sheet: MatchdaySheet) {
  await notifyAbout(change, sheet, {
    kind: 'voting_opened',
    to: getAttendeeIds(sheet),
    params: { hours: votingWindowHours },
    onceKey: 'voting_opened',
  });
}
