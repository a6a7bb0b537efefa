import type { Context } from '../context';

export { nextMatchdays } from './queries';
export { matchdayRoutes } from './routes';
export async function createDueRecurringMatchdays(_context: Context) {}
