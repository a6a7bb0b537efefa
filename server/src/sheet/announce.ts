import { findPlayer, isMatchdayOverdue, spotMovesBetween, type SpotMove } from '@fullside/core';
import type { MatchdaySheet, SocketMessageType } from '@fullside/core/wire';
import type { Change } from '../db';
import { notifyAbout } from '../notices';
import type { TableDiff } from './save';

function messageTypes({ table, added, changed, removed }: TableDiff): SocketMessageType[] {
  const written = [...added, ...changed];
  const reached = (state: string) => written.some((row) => row.state === state);
  if (table.name === 'rsvps') return ['rsvp.changed'];
  if (table.name === 'matchdays' && reached('locked')) return ['teams.locked'];
  if (table.name === 'fixtures' && reached('done')) return ['fixture.done'];
  if (table.name !== 'match_events') return ['matchday.changed'];
  return [
    ...written.map(() => 'event.added' as const),
    ...removed.map(() => 'event.undone' as const),
  ];
}

/** The sockets' messages follow from the rows that were written, so no feature can forget one. */
export function publishDiffs({ publish }: Change, sheet: MatchdaySheet, diffs: TableDiff[]) {
  for (const type of diffs.flatMap(messageTypes)) {
    publish({ type, groupId: sheet.groupId, matchdayId: sheet.id });
  }
}

export async function logMoves(
  { db, now, actorId }: Change,
  matchdayId: string,
  moves: SpotMove[],
) {
  if (moves.length === 0) return;
  const rows = moves.map((move) => {
    const byAdmin = move.kind !== 'promoted' && actorId !== move.membershipId;
    return { ...move, matchdayId, actorId: byAdmin ? actorId : null, createdAt: now };
  });
  await db.insertInto('spotLog').values(rows).execute();
}

/** Notifies promoted and demoted players, or the admins for a player without an account. */
export async function notifySpotMoves(change: Change, before: MatchdaySheet, after: MatchdaySheet) {
  if (isMatchdayOverdue(after, change.now)) return;
  for (const { kind, membershipId } of spotMovesBetween(before, after)) {
    const player = findPlayer(after, membershipId);
    if (!player || (kind !== 'promoted' && kind !== 'demoted')) continue;
    await notifyAbout(
      change,
      after,
      player.hasAccount
        ? { kind, to: [membershipId] }
        : { kind: `${kind}_to_pass_on`, to: 'admins', params: { player: player.displayName } },
    );
  }
}
