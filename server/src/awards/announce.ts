import { getAttendeeIds, votingWindowHours } from '@fullside/core';
import type { MatchdaySheet } from '@fullside/core/wire';
import { subHours } from 'date-fns/subHours';
import { sql } from 'kysely';
import { processEach } from '../batch';
import type { Context } from '../context';
import { inChange, type Change } from '../db';
import { notifyAbout } from '../notices';
import { changeSheet } from '../sheet';
import { readWinners } from './queries';

/** Notifies the attendees of a finished matchday, once each. */
export async function announceVotingOpened(change: Change, sheet: MatchdaySheet) {
  await notifyAbout(change, sheet, {
    kind: 'voting_opened',
    to: getAttendeeIds(sheet),
    params: { hours: votingWindowHours },
    onceKey: 'voting_opened',
  });
}

async function announceWinners(change: Change, matchdayId: string) {
  const sheet = await changeSheet(change, matchdayId);
  const { numUpdatedRows } = await change.db
    .updateTable('matchdays')
    .set({ awardsAnnounced: true })
    .where('id', '=', matchdayId)
    .where('awardsAnnounced', '=', false)
    .executeTakeFirstOrThrow();
  // Another process announced this matchday while this one waited for the lock.
  if (numUpdatedRows === 0n) return;

  change.publish({ type: 'matchday.changed', groupId: sheet.groupId, matchdayId });
  const winners = await readWinners(change.db, matchdayId, change.now);
  if (winners.length === 0) return;
  const winnerNames = new Map(winners.map((winner) => [winner.membershipId, winner.displayName]));
  await notifyAbout(change, sheet, {
    kind: 'awards_announced',
    to: getAttendeeIds(sheet),
    params: { players: [...winnerNames.values()].join(', ') },
  });
}

/** Announces the winners of each matchday whose voting has closed since the last sweep. */
export async function announceClosedAwards(context: Context) {
  const dueMatchdays = await context.db
    .selectFrom('matchdays')
    .select('id')
    .where(sql<boolean>`state = 'finished' and not awards_announced`)
    .where('finishedAt', '<=', subHours(context.clock.now(), votingWindowHours))
    .execute();
  await processEach(context, dueMatchdays, ({ id }) =>
    inChange(context, null, (change) => announceWinners(change, id)),
  );
}
