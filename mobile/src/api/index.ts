export { getServerTime, restoreClockOffset, useNow } from './clock';
export { ApiError, getErrorCode, getErrorMessage } from './errors';
export { api, refreshSession } from './http';
export { queryKeys } from './query-keys';
export { createQueryClient } from './query-client';
export { reachability } from './reachability';
export { getSession, setSession, setUser, syncSessionAcrossTabs, useSession } from './session';
