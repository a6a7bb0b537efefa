import { z } from 'zod';
import { Id, Instant } from './fields';
import { Matchday, Player } from './matchday';

export const PlayerStats = z.object({
  games: z.number().describe('Finished games. Goals, assists and tackles count at once.'),
  wins: z.number(),
  draws: z.number(),
  losses: z.number(),
  goals: z.number(),
  assists: z.number(),
  tackles: z.number(),
  awards: z.number().describe('Awards won whose voting has closed.'),
  points: z.number(),
});
export type PlayerStats = z.infer<typeof PlayerStats>;

export const RankedPlayer = Player.omit({ isGuest: true, hasAccount: true }).extend({
  rank: z.number().describe('By points. Players who are level share a rank.'),
  ...PlayerStats.shape,
});
export type RankedPlayer = z.infer<typeof RankedPlayer>;

export const PlayerMatchday = PlayerStats.extend({
  id: Id.describe("The matchday's id."),
  startsAt: Instant,
  state: Matchday.shape.state,
});
export type PlayerMatchday = z.infer<typeof PlayerMatchday>;
