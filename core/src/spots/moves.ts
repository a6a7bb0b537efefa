import type { SpotMoveKind } from '../vocabulary';
import { standingsOf, type SpotLists, type Standing } from './standing';

export type SpotMove = { membershipId: string; kind: SpotMoveKind };

const arrivals = { in: 'in', waitlist: 'waitlisted', out: 'out' } as const;

function movesOfPlayer(was: Standing | undefined, is: Standing) {
  const kinds: SpotMoveKind[] = [];
  if (was?.status === 'waitlist' && is.status === 'in') kinds.push('promoted');
  else if (was?.status === 'in' && is.status === 'waitlist') kinds.push('demoted');
  else if (was?.status !== is.status) kinds.push(arrivals[is.status]);

  if (is.rsvp.checkedInAt && !was?.rsvp.checkedInAt) kinds.push('checked_in');
  if (is.rsvp.cantCome && !was?.rsvp.cantCome) kinds.push('cant_come');
  if (is.rsvp.noShow && !was?.rsvp.noShow) kinds.push('no_show');
  return kinds;
}

/** Who moved between two versions of the lists. The log, notices and edit previews read this. */
export function spotMovesBetween(before: SpotLists, after: SpotLists): SpotMove[] {
  const earlier = new Map(standingsOf(before).map((was) => [was.rsvp.membershipId, was]));
  const moves: SpotMove[] = [];
  for (const is of standingsOf(after)) {
    const { membershipId } = is.rsvp;
    for (const kind of movesOfPlayer(earlier.get(membershipId), is))
      moves.push({ membershipId, kind });
    earlier.delete(membershipId);
  }
  for (const membershipId of earlier.keys()) moves.push({ membershipId, kind: 'removed' });
  // A promotion reads after the drop-out that caused it.
  return moves.sort((a, b) => Number(a.kind === 'promoted') - Number(b.kind === 'promoted'));
}
