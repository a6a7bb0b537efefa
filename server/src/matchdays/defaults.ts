import { getMatchdayDefaults } from '@fullside/core';
import type { MatchdayDefaults } from '@fullside/core/wire';
import { addWeeks } from 'date-fns/addWeeks';
import type { Context } from '../context';

const recentVenueCount = 4;

export async function readMatchdayDefaults(
  { db, clock }: Context,
  groupId: string,
): Promise<MatchdayDefaults> {
  const now = clock.now();
  const group = await db
    .selectFrom('groups')
    .select(['timeZone', 'defaultSpotLimit'])
    .where('id', '=', groupId)
    .executeTakeFirstOrThrow();

  const lastMatchday = await db
    .selectFrom('matchdays as d')
    .leftJoin('series as s', 's.id', 'd.seriesId')
    .select(['d.startsAt', 'd.venue', 'd.spotLimit', 'd.teamCount', 'd.matchLengthMin'])
    .select(['d.seriesDate', 's.wallTime as seriesTime'])
    .where('d.groupId', '=', groupId)
    .where('d.state', '<>', 'draft')
    // A matchday that was cancelled far ahead, such as one with a mistyped date, sets no default.
    .where((eb) => eb('d.state', '<>', 'cancelled').or('d.startsAt', '<', addWeeks(now, 1)))
    .orderBy('d.startsAt', 'desc')
    .limit(1)
    .executeTakeFirst();

  const venues = await db
    .selectFrom('matchdays')
    .select('venue')
    .where('groupId', '=', groupId)
    .groupBy('venue')
    .orderBy((eb) => eb.fn.max('startsAt'), 'desc')
    .limit(recentVenueCount)
    .execute();

  return {
    ...getMatchdayDefaults(group, lastMatchday, now),
    recentVenues: venues.map(({ venue }) => venue),
  };
}
