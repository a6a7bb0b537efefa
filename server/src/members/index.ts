export { reactivateMember } from './add';
export { createClaim } from './claims';
export { listActiveMembers } from './queries';
export { removeMember } from './remove';
export { memberRoutes } from './routes';
