import { z } from 'zod';
import { awardCategories, matchdayStates, teamColors } from '../vocabulary';
import { Id, id, Instant, pageOf } from './fields';
import { Fixture, MatchEvent } from './matchday';

export const MatchdayResult = z.object({
  fixtures: z.array(Fixture).describe('The fixtures that kicked off.'),
  topScorers: z
    .array(
      z.object({ membershipId: Id, displayName: z.string(), goals: z.number(), rank: z.number() }),
    )
    .describe('Every scorer, most goals first. Tied scorers share a rank.'),
  highlights: z.array(MatchEvent).describe('Ordered by fixture, then by minute.'),
  coverPhotoUrl: z.string().nullable(),
  editedAt: Instant.nullable(),
});
export type MatchdayResult = z.infer<typeof MatchdayResult>;

export const HistoryEntry = z.object({
  id: Id,
  startsAt: Instant,
  venue: z.string(),
  state: z.enum(matchdayStates),
  cancelReason: z.string().nullable(),
  coverPhotoUrl: z.string().nullable(),
  gameCount: z.number(),
  teams: z.array(
    z.object({
      name: z.string(),
      color: z.enum(teamColors),
      score: z.number().describe('Goals when `gameCount` is 1, and table points otherwise.'),
      isWinner: z.boolean(),
    }),
  ),
  topScorers: z
    .array(z.object({ displayName: z.string(), goals: z.number() }))
    .describe('The scorers with rank 1.'),
});
export type HistoryEntry = z.infer<typeof HistoryEntry>;

export const HistoryPage = pageOf(HistoryEntry);

export const Award = z.object({
  category: z.enum(awardCategories),
  voteCount: z.number(),
  viewerNomineeId: Id.nullable().describe("The caller's own vote. No other ballot is exposed."),
  winners: z
    .array(
      z.object({
        membershipId: Id,
        displayName: z.string(),
        photoUrl: z.string().nullable(),
        voteCount: z.number(),
      }),
    )
    .describe('Empty until voting closes. A tie lists every winner.'),
});
export type Award = z.infer<typeof Award>;

export const MatchdayAwards = z.object({
  state: z
    .enum(['pending', 'open', 'closed'])
    .describe('`pending` until the matchday is finished.'),
  closesAt: Instant.nullable(),
  awards: z.array(Award),
});
export type MatchdayAwards = z.infer<typeof MatchdayAwards>;

export const VoteBody = z.object({ category: z.enum(awardCategories), nomineeId: id });
export type VoteBody = z.infer<typeof VoteBody>;
