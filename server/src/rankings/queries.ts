import { assignRanks, Refusal } from '@fullside/core';
import type { PlayerMatchday, PlayerStats, RankedPlayer } from '@fullside/core/wire';
import { sql } from 'kysely';
import type { Context } from '../context';
import { pageOfRows } from '../http';
import { photoUrlSql } from '../photos';
import { addDerivedStats, selectStatCounts, statTotals, type StatCounts } from './stats-sql';

const historyPageSize = 20;

type RankingRow = Omit<RankedPlayer, keyof PlayerStats | 'rank'> & StatCounts;
type HistoryRow = Pick<PlayerMatchday, 'id' | 'state'> & { startsAt: Date } & StatCounts;

/** Active members, and former members who played. Guests have no row. */
export async function getRankings({ db, clock }: Context, groupId: string) {
  const { rows } = await sql<RankingRow>`
    select p.id as membership_id, p.display_name, ${photoUrlSql('p.photo_id')} as photo_url,
      p.is_regular, p.active, ${statTotals}
    from players p left join (${selectStatCounts(groupId, clock.now())}) s on s.id = p.id
    where p.group_id = ${groupId} and p.guest_of is null and (p.active or s.id is not null)
    group by p.id, p.display_name, p.photo_id, p.is_regular, p.active
    order by lower(p.display_name), p.id
  `.execute(db);
  return assignRanks(rows.map(addDerivedStats), (a, b) => b.points - a.points);
}

type HistoryQuery = { groupId: string; membershipId: string; cursor?: string };

/** One player's stats for each matchday they played, newest first. */
export async function getPlayerHistory(
  { db, clock }: Context,
  { groupId, membershipId, cursor }: HistoryQuery,
) {
  await db
    .selectFrom('memberships')
    .select('id')
    .where('id', '=', membershipId)
    .where('groupId', '=', groupId)
    .executeTakeFirstOrThrow(() => new Refusal('unknown_player'));

  const isAfterCursor = cursor
    ? sql`(d.starts_at, d.id) < (
        select starts_at, id from matchdays where id = ${cursor} and group_id = ${groupId})`
    : sql`true`;
  const { rows } = await sql<HistoryRow>`
    select d.id, d.starts_at, d.state, ${statTotals}
    from matchdays d join (${selectStatCounts(groupId, clock.now(), membershipId)}) s on s.id = d.id
    where d.group_id = ${groupId} and ${isAfterCursor}
    group by d.id
    order by d.starts_at desc, d.id desc
    limit ${historyPageSize + 1}
  `.execute(db);
  return pageOfRows(
    rows.map((row) => ({ ...addDerivedStats(row), startsAt: row.startsAt.toISOString() })),
    historyPageSize,
  );
}
