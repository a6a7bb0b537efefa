import { Refusal } from '../refusals/refusal';
import type { MatchdaySheet, Rsvp } from '../wire';
import { settleSpots } from './settle';
import { findPlayer, standingOf, standingsOf } from './standing';

export type Answer = {
  membershipId: string;
  status: 'in' | 'out';
  /** The admin who answers for the player, if it isn't the player. */
  answeredBy: string | null;
};

export function withoutRsvp<Sheet extends MatchdaySheet>(
  sheet: Sheet,
  membershipId: string,
): Sheet {
  const others = (list: Rsvp[]) => list.filter((rsvp) => rsvp.membershipId !== membershipId);
  const { confirmed, waitlist, out } = sheet;
  return { ...sheet, confirmed: others(confirmed), waitlist: others(waitlist), out: others(out) };
}

/** Merges `fields` into a player's RSVP without changing its list or position. */
export function updateRsvp<Sheet extends MatchdaySheet>(
  sheet: Sheet,
  membershipId: string,
  fields: Partial<Rsvp>,
): Sheet {
  const updateList = (list: Rsvp[]) =>
    list.map((rsvp) => (rsvp.membershipId === membershipId ? { ...rsvp, ...fields } : rsvp));
  return {
    ...sheet,
    confirmed: updateList(sheet.confirmed),
    waitlist: updateList(sheet.waitlist),
    out: updateList(sheet.out),
  };
}

/** A fresh answer at the back of the line. */
export function newRsvp(sheet: MatchdaySheet, answer: Omit<Answer, 'status'>, now: Date): Rsvp {
  return {
    membershipId: answer.membershipId,
    respondedAt: now.toISOString(),
    answerOrder: 1 + Math.max(0, ...standingsOf(sheet).map(({ rsvp }) => rsvp.answerOrder)),
    answeredBy: answer.answeredBy,
    checkedInAt: null,
    cantCome: false,
    noShow: false,
  };
}

/** Confirms a player regardless of `spotLimit`. A waitlisted player keeps their own RSVP. */
export function confirmPlayer<Sheet extends MatchdaySheet>(
  sheet: Sheet,
  answer: Omit<Answer, 'status'>,
  now: Date,
): Sheet {
  const standing = standingOf(sheet, answer.membershipId);
  if (standing?.status === 'in') return sheet;
  const rsvp = standing?.status === 'waitlist' ? standing.rsvp : newRsvp(sheet, answer, now);
  return { ...withoutRsvp(sheet, answer.membershipId), confirmed: [...sheet.confirmed, rsvp] };
}

/** An In is appended to the waitlist, and `settleSpots` confirms it if it is eligible. */
export function applyAnswer<Sheet extends MatchdaySheet>(
  sheet: Sheet,
  answer: Answer,
  now: Date,
): Sheet {
  if (!findPlayer(sheet, answer.membershipId)?.active) throw new Refusal('unknown_player');
  if (sheet.state !== 'open') throw new Refusal('rsvp_closed');

  const settled = settleSpots(sheet, now);
  const current = standingOf(settled, answer.membershipId)?.status;
  if (current && (current === 'out') === (answer.status === 'out')) return settled;

  const rest = withoutRsvp(settled, answer.membershipId);
  const list = answer.status === 'in' ? 'waitlist' : 'out';
  return settleSpots({ ...rest, [list]: [...rest[list], newRsvp(settled, answer, now)] }, now);
}
