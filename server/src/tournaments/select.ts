import type { PairingGame } from '@fullside/core/wire';
import { sql, type ExpressionBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Db, Tables } from '../db';
import { photoUrlSql } from '../photos';

type Builder = ExpressionBuilder<Tables, 'tournaments'>;

const playerColumns = [
  'p.id as membershipId',
  'p.displayName',
  photoUrlSql('p.photoId').as('photoUrl'),
] as const;

const selectSquads = (builder: Builder) =>
  builder
    .selectFrom('squads as s')
    .select(['s.id', 's.name', 's.membershipIds'])
    .whereRef('s.tournamentId', '=', 'tournaments.id')
    .orderBy('s.position');

const selectPlayers = (builder: Builder) =>
  builder
    .selectFrom('squads as s')
    .innerJoin('players as p', (join) => join.on(sql<boolean>`p.id = any(s.membership_ids)`))
    .select(playerColumns)
    .whereRef('s.tournamentId', '=', 'tournaments.id')
    .orderBy(sql`lower(p.display_name)`);

const selectPairings = (builder: Builder) =>
  builder
    .selectFrom('pairings as p')
    .select(['p.id', 'p.round', 'p.slot', 'p.homeSquadId', 'p.awaySquadId'])
    .whereRef('p.tournamentId', '=', 'tournaments.id')
    .orderBy('p.round')
    .orderBy('p.slot');

const selectFromLinkedMatchdays = (builder: Builder) =>
  builder
    .selectFrom('matchdays as d')
    .whereRef('d.tournamentId', '=', 'tournaments.id')
    .where('d.state', '<>', 'cancelled');

const selectMatchdays = (builder: Builder) =>
  selectFromLinkedMatchdays(builder)
    .select(['d.id', 'd.startsAt', 'd.venue', 'd.matchLengthMin', 'd.state'])
    .orderBy('d.startsAt');

const selectFromStartedGames = (builder: Builder) =>
  selectFromLinkedMatchdays(builder)
    .innerJoin('fixtures as f', 'f.matchdayId', 'd.id')
    .where('f.pairingId', 'is not', null)
    .where('f.state', '<>', 'pending');

const selectGames = (builder: Builder) =>
  selectFromStartedGames(builder)
    .innerJoin('teams as home', 'home.id', 'f.homeTeamId')
    .innerJoin('teams as away', 'away.id', 'f.awayTeamId')
    .leftJoin('teams as winner', 'winner.id', 'f.winnerTeamId')
    .select(['f.pairingId', 'f.matchdayId', 'f.state', 'f.homeScore', 'f.awayScore'])
    .select([
      'home.squadId as homeSquadId',
      'away.squadId as awaySquadId',
      'winner.squadId as winnerSquadId',
    ])
    .$castTo<PairingGame>();

const selectScorers = (builder: Builder) =>
  selectFromStartedGames(builder)
    .innerJoin('matchEvents as e', 'e.fixtureId', 'f.id')
    .innerJoin('players as p', 'p.id', 'e.playerId')
    .select([...playerColumns, sql<number>`count(*)`.as('goals')])
    .where('e.type', '=', 'goal')
    .groupBy(['p.id', 'p.displayName', 'p.photoId'])
    .orderBy(sql`lower(p.display_name)`);

/** Selects a group's tournaments, each with everything that its table or bracket derives from. */
export const selectTournaments = (db: Db, groupId: string) =>
  db
    .selectFrom('tournaments')
    .selectAll('tournaments')
    .select((builder) => [
      jsonArrayFrom(selectSquads(builder)).as('squads'),
      jsonArrayFrom(selectPlayers(builder)).as('players'),
      jsonArrayFrom(selectPairings(builder)).as('pairings'),
      jsonArrayFrom(selectMatchdays(builder)).as('matchdays'),
      jsonArrayFrom(selectGames(builder)).as('games'),
      jsonArrayFrom(selectScorers(builder)).as('scorers'),
    ])
    .innerJoin('groups', 'groups.id', 'tournaments.groupId')
    .select('groups.timeZone')
    .where('tournaments.groupId', '=', groupId);
