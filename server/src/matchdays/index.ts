export { createMatchday } from './create';
export { nextMatchdays } from './queries';
export { createDueRecurringMatchdays } from './recurrence';
export { matchdayRoutes } from './routes';
