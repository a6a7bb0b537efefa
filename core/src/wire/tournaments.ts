import { z } from 'zod';
import { limits } from '../limits';
import { tournamentFormats } from '../vocabulary';
import { id, Id, IdParams, name } from './fields';
import { Viewer } from './groups';
import { Matchday, MatchdayTournament, Pairing, Player } from './matchday';
import { NewMatchday } from './scheduling';

export const ResolvedPairing = Pairing.extend({
  status: z
    .enum(['bye', 'waiting', 'ready', 'live', 'undecided', 'done'])
    .describe('`waiting` lacks a squad. `undecided` is a drawn knockout game without a winner.'),
  matchdayId: Id.nullable(),
  homeScore: z.number().nullable(),
  awayScore: z.number().nullable(),
  winnerSquadId: Id.nullable(),
}).describe('A pairing with the squads that have reached it, and its game once that kicks off.');
export type ResolvedPairing = z.infer<typeof ResolvedPairing>;

const SquadStanding = z.object({
  teamId: Id.describe("The squad's id."),
  rank: z.number(),
  games: z.number(),
  wins: z.number(),
  draws: z.number(),
  losses: z.number(),
  goalsFor: z.number(),
  goalsAgainst: z.number(),
  goalDifference: z.number(),
  points: z.number(),
});

const TournamentPlayer = Player.pick({ membershipId: true, displayName: true, photoUrl: true });

export const Tournament = MatchdayTournament.omit({ gamesElsewhere: true }).extend({
  groupId: Id,
  timeZone: z.string(),
  endedEarly: z.boolean(),
  viewer: Viewer,
  players: z.array(TournamentPlayer).describe('Everyone in a squad, by name.'),
  pairings: z.array(ResolvedPairing),
  standings: z.array(SquadStanding).describe('Empty for a knockout.'),
  championSquadIds: z.array(Id).describe('Empty until every game is played.'),
  topScorers: z.array(TournamentPlayer.extend({ goals: z.number(), rank: z.number() })),
  matchdays: z.array(
    Matchday.pick({ id: true, startsAt: true, venue: true, matchLengthMin: true, state: true }),
  ),
});
export type Tournament = z.infer<typeof Tournament>;

export const TournamentMatchdayBody = z.object({
  matchdayId: id.optional().describe('An open matchday of the group.'),
  newMatchday: NewMatchday.omit({ tournamentId: true })
    .optional()
    .describe('Scheduled when there is no `matchdayId`.'),
});
export type TournamentMatchdayBody = z.infer<typeof TournamentMatchdayBody>;

const { min, max } = limits.tournamentTeams;
const teamCountError = `must hold ${min} to ${max} teams`;

export const NewTournament = TournamentMatchdayBody.extend({
  name,
  format: z.enum(tournamentFormats),
  teams: z
    .array(z.object({ name, membershipIds: z.array(id) }))
    .min(min, teamCountError)
    .max(max, teamCountError)
    .describe("In entry order: a knockout's byes go to the first."),
});
export type NewTournament = z.infer<typeof NewTournament>;

export const TournamentMatchdayParams = IdParams.extend({ matchdayId: id });
