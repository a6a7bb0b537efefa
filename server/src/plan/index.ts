export { grantPro } from './grant';
export {
  assertMemberCapacity,
  assertTournamentCapacity,
  consumeMatchdayQuota,
  hasMatchdayQuota,
} from './limits';
export { buildMemberCountSql, buildPlanSql } from './queries';
export { planRoutes } from './routes';
