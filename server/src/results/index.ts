export { resultRoutes } from './routes';
