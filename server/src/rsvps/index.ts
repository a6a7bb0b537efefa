export { sendDueReminders } from './reminders';
export { rsvpRoutes } from './routes';
