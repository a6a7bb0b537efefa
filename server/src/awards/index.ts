export { announceClosedAwards, announceVotingOpened } from './announce';
export { awardRoutes } from './routes';
export { selectAwardWinners } from './winners';
