import type { Player, Team } from '@fullside/core/wire';
import type { OptimisticMatchday } from '../../sync';

/** `now` is passed down so that all parts of a screen agree on which time windows are open. */
export type MatchdayProps = { matchday: OptimisticMatchday; now: Date };

/** Where a player who comes in after lock goes: into a team, or in another player's stead. */
export type Vacancy = { team: Team } | { replacesId: string };

/** The bottom sheets of the matchday screen, of which one is open at a time. */
export type SheetState =
  | { type: 'menu' }
  | { type: 'cancel' }
  | { type: 'player'; player: Player }
  | { type: 'substitute'; vacancy: Vacancy }
  | { type: 'guest'; vacancy?: Vacancy };

export type SectionProps = {
  matchday: OptimisticMatchday;
  onOpenSheet: (sheet: SheetState) => void;
};
