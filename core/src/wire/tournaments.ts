import { z } from 'zod';
import { Id } from './fields';
import { Pairing } from './matchday';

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
