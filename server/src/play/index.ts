import type { Context } from '../context';

export { playRoutes } from './routes';
export async function remindAdminsOfUnfinishedMatchdays(_context: Context) {}
