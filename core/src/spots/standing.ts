import type { RsvpStatus } from '../vocabulary';
import type { MatchdaySheet, Rsvp } from '../wire';

export type SpotLists = Pick<MatchdaySheet, 'confirmed' | 'waitlist' | 'out'>;

/** An answer, the list it is on, and its place there counting from 1. */
export type Standing = { rsvp: Rsvp; status: RsvpStatus; position: number };

export function standingsOf({ confirmed, waitlist, out }: SpotLists): Standing[] {
  const place = (list: Rsvp[], status: RsvpStatus) =>
    list.map((rsvp, index) => ({ rsvp, status, position: index + 1 }));
  return [...place(confirmed, 'in'), ...place(waitlist, 'waitlist'), ...place(out, 'out')];
}

export function standingOf(lists: SpotLists, membershipId: string) {
  return standingsOf(lists).find(({ rsvp }) => rsvp.membershipId === membershipId);
}

/** Members who have not answered. */
export function silentPlayers(sheet: MatchdaySheet) {
  const answered = new Set(standingsOf(sheet).map(({ rsvp }) => rsvp.membershipId));
  return sheet.players.filter(
    (player) => player.active && !player.isGuest && !answered.has(player.membershipId),
  );
}

export function findPlayer(
  { players }: Pick<MatchdaySheet, 'players'>,
  membershipId: string | null,
) {
  return players.find((player) => player.membershipId === membershipId);
}

export const countFreeSpots = ({ spotLimit, confirmed }: MatchdaySheet) =>
  Math.max(0, spotLimit - confirmed.length);

export const getDisplayName = (sheet: Pick<MatchdaySheet, 'players'>, membershipId: string) =>
  findPlayer(sheet, membershipId)?.displayName ?? '';
