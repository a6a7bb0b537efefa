export { rankingRoutes } from './routes';
