import {
  assignRanks,
  calculateLeagueStandings,
  getChampionSquadIds,
  Refusal,
  resolvePairings,
} from '@fullside/core';
import type { Tournament } from '@fullside/core/wire';
import { sql, type InferResult } from 'kysely';
import type { Db } from '../db';
import { pageOfRows, type Member } from '../http';
import { selectTournaments } from './select';

const pageSize = 10;

type TournamentRow = InferResult<ReturnType<typeof selectTournaments>>[number];

function toTournament(
  { games, scorers, ...row }: TournamentRow,
  { membershipId, role }: Member,
): Tournament {
  return {
    ...row,
    viewer: { membershipId, role },
    pairings: resolvePairings(row, games),
    standings: row.format === 'league' ? calculateLeagueStandings(row, games) : [],
    championSquadIds: getChampionSquadIds(row, games),
    topScorers: assignRanks(scorers, (a, b) => b.goals - a.goals),
    matchdays: row.matchdays.map((matchday) => ({
      ...matchday,
      startsAt: new Date(matchday.startsAt).toISOString(),
    })),
  };
}

export async function getTournament(db: Db, member: Member, tournamentId: string) {
  const row = await selectTournaments(db, member.groupId)
    .where('tournaments.id', '=', tournamentId)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  return toTournament(row, member);
}

/** Unfinished tournaments first, then newest first. */
export async function listTournaments(db: Db, member: Member, cursor?: string) {
  const sortKey = sql`tournaments.state <> 'finished', tournaments.created_at, tournaments.id`;
  const rows = await selectTournaments(db, member.groupId)
    .$if(cursor !== undefined, (query) =>
      query.where(sql<boolean>`(${sortKey}) < (
        select ${sortKey} from tournaments where id = ${cursor} and group_id = ${member.groupId})`),
    )
    .orderBy(sql`(${sortKey})`, 'desc')
    .limit(pageSize + 1)
    .execute();
  return pageOfRows(
    rows.map((row) => toTournament(row, member)),
    pageSize,
  );
}
