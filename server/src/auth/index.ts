export { authRoutes } from './routes';
export { deleteExpiredAccess } from './sessions';
export { readUser } from './users';
