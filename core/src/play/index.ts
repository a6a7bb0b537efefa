import type { MatchdaySheet } from '../wire';
import type { PlayAction } from './actions';

export * from './actions';

export declare function applyPlay<Sheet extends MatchdaySheet>(
  sheet: Sheet,
  action: PlayAction,
  now: Date,
): Sheet;
