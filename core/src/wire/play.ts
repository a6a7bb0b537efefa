import { z } from 'zod';
import { limits } from '../limits';
import { eventTypes, teamColors } from '../vocabulary';
import { Id, id, instant, name, optionalBody, wholeNumber } from './fields';

const queued = z
  .boolean()
  .optional()
  .describe('Sent from the offline queue: answers 409 `fixture_done` instead of correcting.');

export const QueuedBody = optionalBody({ queued });
export type QueuedBody = z.infer<typeof QueuedBody>;

export const PlayerRating = z.object({ membershipId: Id, rating: z.number() });
export type PlayerRating = z.infer<typeof PlayerRating>;
export const PlayerRatings = z.array(PlayerRating);

export const BuildTeamsBody = optionalBody({
  checkedInOnly: z.boolean().optional(),
  regenerate: z.boolean().optional().describe('Asks for a fair split other than the stored one.'),
  squadIds: z.array(id).optional().describe('For a tournament matchday: the squads that play.'),
});
export type BuildTeamsBody = z.infer<typeof BuildTeamsBody>;

const TeamInput = z.object({
  id: id.optional(),
  name: name.optional(),
  color: z.enum(teamColors).optional(),
  squadId: id.nullish(),
  players: z.array(z.object({ membershipId: id })),
});
export type TeamInput = z.infer<typeof TeamInput>;

export const LockBody = optionalBody({
  teams: z.array(TeamInput).max(limits.teamCount.max).optional(),
  confirmedIds: z
    .array(id)
    .optional()
    .describe('The confirmed list when `teams` was built. Defaults to the players of `teams`.'),
  allowStale: z.boolean().optional().describe('Keeps `teams` although the confirmed list changed.'),
  queued,
});
export type LockBody = z.infer<typeof LockBody>;

export const StartMatchdayBody = optionalBody({ fixtureIds: z.array(id).optional(), queued });
export type StartMatchdayBody = z.infer<typeof StartMatchdayBody>;

export const AddFixtureBody = z.object({
  id: id.optional(),
  homeTeamId: id,
  awayTeamId: id,
  queued,
});
export type AddFixtureBody = z.infer<typeof AddFixtureBody>;

export const StartFixtureBody = optionalBody({
  startedAt: instant.optional().describe('The time of kickoff, for a request that is sent later.'),
  queued,
});
export type StartFixtureBody = z.infer<typeof StartFixtureBody>;

const winnerTeamId = id.optional().describe('Who goes through after a drawn knockout game.');

export const FinishFixtureBody = optionalBody({ winnerTeamId, queued });
export type FinishFixtureBody = z.infer<typeof FinishFixtureBody>;

const EventFields = z.object({
  type: z.enum(eventTypes),
  playerId: id.nullish(),
  teamId: id.optional().describe("The player's team. Required without `playerId`."),
  assistId: id.nullish(),
  minute: wholeNumber(limits.eventMinute).nullish(),
});

export const EventParams = z.object({ id, eventId: id });
export const EventBody = EventFields.extend({ queued });
export type EventBody = z.infer<typeof EventBody>;

export const FixtureParams = z.object({ id, fixtureId: id });
export const FixtureResultBody = z.object({
  homeTeamId: id,
  awayTeamId: id,
  events: z.array(EventFields.extend({ id })).describe('To add or replace. Other events stay.'),
  deletedEventIds: z.array(id).default([]),
  winnerTeamId,
});
export type FixtureResultBody = z.infer<typeof FixtureResultBody>;
