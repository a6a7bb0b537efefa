export { remindAdminsOfUnfinishedMatchdays } from './reminders';
export { playRoutes } from './routes';
