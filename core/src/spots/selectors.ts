import type { RsvpStatus } from '../vocabulary';
import type { MatchdaySheet, Rsvp } from '../wire';

export type SpotLists = Pick<MatchdaySheet, 'confirmed' | 'waitlist' | 'out'>;

/** An RSVP with its list (`status`) and its 1-based `position` in that list. */
export type RsvpEntry = { rsvp: Rsvp; status: RsvpStatus; position: number };

export function listRsvpEntries({ confirmed, waitlist, out }: SpotLists): RsvpEntry[] {
  const toEntries = (list: Rsvp[], status: RsvpStatus) =>
    list.map((rsvp, index) => ({ rsvp, status, position: index + 1 }));
  return [
    ...toEntries(confirmed, 'in'),
    ...toEntries(waitlist, 'waitlist'),
    ...toEntries(out, 'out'),
  ];
}

export function findRsvpEntry(lists: SpotLists, membershipId: string) {
  return listRsvpEntries(lists).find(({ rsvp }) => rsvp.membershipId === membershipId);
}

/** Active members without an RSVP. Guests are excluded. */
export function listUnansweredPlayers(sheet: MatchdaySheet) {
  const answeredIds = new Set(listRsvpEntries(sheet).map(({ rsvp }) => rsvp.membershipId));
  return sheet.players.filter(
    (player) => player.active && !player.isGuest && !answeredIds.has(player.membershipId),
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
