import type { SpotMoveKind } from '../vocabulary';
import { listRsvpEntries, type SpotLists, type RsvpEntry } from './selectors';

export type SpotMove = { membershipId: string; kind: SpotMoveKind };

const moveKindsByStatus = { in: 'in', waitlist: 'waitlisted', out: 'out' } as const;

function listMoveKinds(previous: RsvpEntry | undefined, current: RsvpEntry) {
  const kinds: SpotMoveKind[] = [];
  if (previous?.status === 'waitlist' && current.status === 'in') kinds.push('promoted');
  else if (previous?.status === 'in' && current.status === 'waitlist') kinds.push('demoted');
  else if (previous?.status !== current.status) kinds.push(moveKindsByStatus[current.status]);

  if (current.rsvp.checkedInAt && !previous?.rsvp.checkedInAt) kinds.push('checked_in');
  if (current.rsvp.cantCome && !previous?.rsvp.cantCome) kinds.push('cant_come');
  if (current.rsvp.noShow && !previous?.rsvp.noShow) kinds.push('no_show');
  return kinds;
}

/** The RSVP changes between `before` and `after`, for the log, notices and edit previews. */
export function listSpotMoves(before: SpotLists, after: SpotLists): SpotMove[] {
  const previousEntries = new Map(
    listRsvpEntries(before).map((previous) => [previous.rsvp.membershipId, previous]),
  );
  const moves: SpotMove[] = [];
  for (const current of listRsvpEntries(after)) {
    const { membershipId } = current.rsvp;
    for (const kind of listMoveKinds(previousEntries.get(membershipId), current))
      moves.push({ membershipId, kind });
    previousEntries.delete(membershipId);
  }
  for (const membershipId of previousEntries.keys()) moves.push({ membershipId, kind: 'removed' });
  // A promotion is sorted after the drop-out that caused it.
  return moves.sort((a, b) => Number(a.kind === 'promoted') - Number(b.kind === 'promoted'));
}
