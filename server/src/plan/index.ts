export { grantPro } from './grant';
export {
  assertMemberCapacity,
  assertTournamentCapacity,
  consumeMatchdayQuota,
  hasMatchdayQuota,
} from './limits';
export { buildMemberCountSql, buildPlanSql, readUsage } from './queries';
export { planRoutes } from './routes';
