import type { Context } from '../context';
import type { Routes } from '../http';

export const awardRoutes: Routes = () => {};
export async function announceClosedAwards(_context: Context) {}
export { announceVotingOpened } from './announce';
export { selectAwardWinners } from './winners';
