import type { Context } from '../context';

export { rsvpRoutes } from './routes';
export async function sendDueReminders(_context: Context) {}
