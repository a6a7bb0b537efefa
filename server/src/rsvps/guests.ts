import { applyGuestAddition, applyGuestRemoval, findPlayer, Refusal } from '@fullside/core';
import type { NewGuest } from '@fullside/core/wire';
import type { Change } from '../db';
import type { Member } from '../http';
import { changeSheet, toViewerMatchday } from '../sheet';

export async function addGuest(change: Change, admin: Member, matchdayId: string, body: NewGuest) {
  const { db, now } = change;
  const { name, skill } = body;
  const guest = await db
    .insertInto('memberships')
    .values({ groupId: admin.groupId, guestOf: matchdayId, name, skill, joinedAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();

  const origin = { actorId: admin.membershipId, now };
  const sheet = await changeSheet(change, matchdayId, (before) =>
    applyGuestAddition(before, guest.id, body, origin),
  );
  return toViewerMatchday(admin, sheet);
}

/** Deactivates the membership instead of deleting it, since the log and events reference it. */
export async function removeGuest(
  change: Change,
  admin: Member,
  matchdayId: string,
  guestId: string,
) {
  const { db } = change;
  const sheet = await changeSheet(change, matchdayId, async (before) => {
    const guest = findPlayer(before, guestId);
    if (!guest?.isGuest) throw new Refusal('unknown_player');
    await db.updateTable('memberships').set({ active: false }).where('id', '=', guestId).execute();

    const players = before.players.map((player) =>
      player === guest ? { ...guest, active: false } : player,
    );
    return applyGuestRemoval({ ...before, players }, guestId);
  });
  return toViewerMatchday(admin, sheet);
}
