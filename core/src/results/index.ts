export { getAttendeeIds } from './attendees';
export type { ResultCallouts } from './callouts';
export type { GameSide, GameSummary, TimelineEntry } from './games';
export * from './summary';
export {
  buildPodium,
  type MatchdayStat,
  type MatchdayTotals,
  type PodiumStep,
  type StatLeader,
} from './totals';
export * from './voting';
