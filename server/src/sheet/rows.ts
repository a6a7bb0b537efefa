import { standingsOf } from '@fullside/core';
import type { MatchdaySheet } from '@fullside/core/wire';

export type Row = Record<string, string | number | boolean | null>;
export type SheetTable = { name: string; key: string[]; rowsOf: (sheet: MatchdaySheet) => Row[] };

/** How a sheet lies in the database, parents before their children. */
export const sheetTables: SheetTable[] = [
  {
    name: 'matchdays',
    key: ['id'],
    rowsOf: (sheet) => [
      {
        id: sheet.id,
        starts_at: sheet.startsAt,
        venue: sheet.venue,
        spot_limit: sheet.spotLimit,
        team_count: sheet.teamCount,
        match_length_min: sheet.matchLengthMin,
        state: sheet.state,
        tournament_id: sheet.tournamentId,
        cancel_reason: sheet.cancelReason,
        finished_at: sheet.finishedAt,
        edited_at: sheet.editedAt,
      },
    ],
  },
  {
    name: 'rsvps',
    key: ['matchday_id', 'membership_id'],
    rowsOf: (sheet) =>
      standingsOf(sheet).map(({ rsvp, status, position }) => ({
        matchday_id: sheet.id,
        membership_id: rsvp.membershipId,
        status,
        position,
        answer_order: rsvp.answerOrder,
        responded_at: rsvp.respondedAt,
        answered_by: rsvp.answeredBy,
        checked_in_at: rsvp.checkedInAt,
        cant_come: rsvp.cantCome,
        no_show: rsvp.noShow,
      })),
  },
  {
    name: 'teams',
    key: ['id'],
    rowsOf: (sheet) =>
      sheet.teams.map(({ id, name, color, strength, squadId }, position) => ({
        id,
        matchday_id: sheet.id,
        position,
        name,
        color,
        strength,
        squad_id: squadId,
      })),
  },
  {
    name: 'team_players',
    key: ['matchday_id', 'membership_id'],
    rowsOf: (sheet) =>
      sheet.teams.flatMap((team) =>
        team.players.map((player, position) => ({
          matchday_id: sheet.id,
          membership_id: player.membershipId,
          group_id: sheet.groupId,
          team_id: team.id,
          position,
        })),
      ),
  },
  {
    name: 'fixtures',
    key: ['id'],
    rowsOf: (sheet) =>
      sheet.fixtures.map((fixture, position) => ({
        id: fixture.id,
        matchday_id: sheet.id,
        group_id: sheet.groupId,
        position,
        home_team_id: fixture.homeTeamId,
        away_team_id: fixture.awayTeamId,
        home_score: fixture.homeScore,
        away_score: fixture.awayScore,
        state: fixture.state,
        round: fixture.round,
        pairing_id: fixture.pairingId,
        winner_team_id: fixture.winnerTeamId,
        started_at: fixture.startedAt,
      })),
  },
  {
    name: 'lineups',
    key: ['fixture_id', 'membership_id'],
    rowsOf: (sheet) =>
      sheet.fixtures.flatMap((fixture) =>
        fixture.lineup.map((player, position) => ({
          fixture_id: fixture.id,
          membership_id: player.membershipId,
          group_id: sheet.groupId,
          team_id: player.teamId,
          position,
        })),
      ),
  },
  {
    name: 'match_events',
    key: ['id'],
    rowsOf: (sheet) =>
      sheet.fixtures.flatMap((fixture) =>
        fixture.events.map((event) => ({
          id: event.id,
          fixture_id: fixture.id,
          group_id: sheet.groupId,
          type: event.type,
          team_id: event.teamId,
          player_id: event.playerId,
          assist_id: event.assistId,
          minute: event.minute,
          created_at: event.createdAt,
        })),
      ),
  },
];
