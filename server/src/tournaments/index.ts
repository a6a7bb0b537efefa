export { tournamentRoutes } from './routes';
