import type { OptimisticMatchday } from '../../sync';

/** `now` is passed down so that all parts of a screen agree on which time windows are open. */
export type MatchdayProps = { matchday: OptimisticMatchday; now: Date };
