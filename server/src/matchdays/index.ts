export { createMatchday } from './create';
export { readNextMatchdays } from './queries';
export { createDueRecurringMatchdays } from './recurrence';
export { matchdayRoutes } from './routes';
