import { z } from 'zod';
import {
  eventTypes,
  fixtureStates,
  matchdayStates,
  teamColors,
  tournamentFormats,
  tournamentStates,
} from '../vocabulary';
import { Id, Instant } from './fields';
import { Viewer } from './groups';

export const Player = z.object({
  membershipId: Id,
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  isRegular: z.boolean(),
  isGuest: z.boolean(),
  hasAccount: z.boolean(),
  active: z.boolean(),
});
export type Player = z.infer<typeof Player>;

export const Rsvp = z.object({
  membershipId: Id,
  respondedAt: Instant,
  answerOrder: z.number().describe("The answer's place in line, taken under the matchday's lock."),
  answeredBy: Id.nullable().describe('The admin who answered for this player.'),
  checkedInAt: Instant.nullable(),
  cantCome: z.boolean().describe('Told the admins so after the teams were locked.'),
  noShow: z.boolean(),
});
export type Rsvp = z.infer<typeof Rsvp>;

export const Team = z.object({
  id: Id,
  name: z.string(),
  color: z.enum(teamColors),
  strength: z.number(),
  squadId: Id.nullable(),
  players: z.array(z.object({ membershipId: Id })),
});
export type Team = z.infer<typeof Team>;

export const MatchEvent = z.object({
  id: Id,
  fixtureId: Id,
  type: z.enum(eventTypes),
  teamId: Id.describe("The player's team. An own goal counts for the other one."),
  playerId: Id.nullable(),
  assistId: Id.nullable(),
  minute: z.number().nullable(),
  createdAt: Instant,
});
export type MatchEvent = z.infer<typeof MatchEvent>;

export const Fixture = z.object({
  id: Id,
  homeTeamId: Id,
  awayTeamId: Id,
  homeScore: z.number(),
  awayScore: z.number(),
  state: z.enum(fixtureStates),
  round: z.number().nullable(),
  pairingId: Id.nullable(),
  winnerTeamId: Id.nullable().describe("The admin's pick after a drawn knockout game."),
  startedAt: Instant.nullable(),
  lineup: z.array(z.object({ membershipId: Id, teamId: Id })).describe('Filled at kickoff.'),
  events: z.array(MatchEvent).describe('In the order they were recorded.'),
});
export type Fixture = z.infer<typeof Fixture>;

export const Squad = z.object({ id: Id, name: z.string(), membershipIds: z.array(Id) });
export type Squad = z.infer<typeof Squad>;

export const Pairing = z
  .object({
    id: Id,
    round: z.number(),
    slot: z.number(),
    homeSquadId: Id.nullable(),
    awaySquadId: Id.nullable(),
  })
  .describe("As drawn: a knockout's later rounds name no squads, since those follow from games.");
export type Pairing = z.infer<typeof Pairing>;

/** A pairing's game, once it has kicked off. */
export const PairingGame = z.object({
  pairingId: Id,
  matchdayId: Id,
  state: z.enum(fixtureStates),
  homeSquadId: Id,
  awaySquadId: Id,
  homeScore: z.number(),
  awayScore: z.number(),
  winnerSquadId: Id.nullable().describe("The admin's pick after a draw."),
});
export type PairingGame = z.infer<typeof PairingGame>;

export const MatchdayTournament = z.object({
  id: Id,
  name: z.string(),
  format: z.enum(tournamentFormats),
  state: z.enum(tournamentStates),
  squads: z.array(Squad),
  pairings: z.array(Pairing),
  gamesElsewhere: z.array(PairingGame).describe("Games of the tournament's other matchdays."),
});
export type MatchdayTournament = z.infer<typeof MatchdayTournament>;

export const Matchday = z.object({
  id: Id,
  groupId: Id,
  groupName: z.string(),
  timeZone: z.string(),
  startsAt: Instant,
  venue: z.string(),
  spotLimit: z.number(),
  teamCount: z.number(),
  matchLengthMin: z.number(),
  state: z.enum(matchdayStates),
  coverPhotoUrl: z.string().nullable(),
  tournamentId: Id.nullable(),
  repeatsWeekly: z.boolean(),
  cancelReason: z.string().nullable(),
  finishedAt: Instant.nullable(),
  editedAt: Instant.nullable().describe('When the result was last corrected.'),
  priorityWindowHours: z.number(),
  checkInWindowMin: z.number().nullable().describe('Null when the group has check-in off.'),
  viewer: Viewer,
  players: z.array(Player).describe('Active members, and everyone that this matchday names.'),
  confirmed: z.array(Rsvp).describe('In the order they got their spots.'),
  waitlist: z.array(Rsvp).describe('Next to move up first.'),
  out: z.array(Rsvp),
  teams: z.array(Team),
  fixtures: z.array(Fixture),
  tournament: MatchdayTournament.nullable(),
});
export type Matchday = z.infer<typeof Matchday>;

/** A matchday apart from who is looking at it. The rules take one and return the next. */
export type MatchdaySheet = Omit<Matchday, 'viewer'>;
