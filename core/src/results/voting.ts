import { addHours } from 'date-fns/addHours';
import { Refusal } from '../refusals/refusal';
import type { MatchdayAwards, MatchdaySheet } from '../wire';
import { getAttendeeIds } from './attendees';

export const votingWindowHours = 24;

type VotingSheet = Pick<MatchdaySheet, 'finishedAt'>;

/** Returns null until the matchday is finished. */
export function getVotingDeadline({ finishedAt }: VotingSheet): Date | null {
  return finishedAt ? addHours(finishedAt, votingWindowHours) : null;
}

/** The window includes `finishedAt` and excludes the deadline. */
export function getVotingState(sheet: VotingSheet, now: Date): MatchdayAwards['state'] {
  const deadline = getVotingDeadline(sheet);
  if (!deadline) return 'pending';
  return now < deadline ? 'open' : 'closed';
}

export function assertVoteAllowed(
  sheet: MatchdaySheet,
  { voterId, nomineeId }: { voterId: string; nomineeId: string },
  now: Date,
) {
  const votingState = getVotingState(sheet, now);
  if (votingState === 'pending') throw new Refusal('voting_not_open');
  if (votingState === 'closed') throw new Refusal('voting_closed');
  const attendeeIds = getAttendeeIds(sheet);
  if (!attendeeIds.includes(voterId)) throw new Refusal('voter_not_attendee');
  if (nomineeId === voterId) throw new Refusal('self_vote');
  if (!attendeeIds.includes(nomineeId)) throw new Refusal('nominee_not_attendee');
}
