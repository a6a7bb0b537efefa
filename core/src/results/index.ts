export { getAttendeeIds } from './attendees';
export type { GameSide, GameSummary, TimelineEntry } from './games';
export * from './summary';
export {
  buildPodium,
  matchdayStats,
  type MatchdayStat,
  type MatchdayTotals,
  type PodiumStep,
  type StatLeader,
} from './totals';
export * from './voting';
