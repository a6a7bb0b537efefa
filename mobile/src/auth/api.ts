import type { Session, User, UserChanges } from '@fullside/core/wire';
import { api, setSession, setUser } from '../api';

export const requestCode = (email: string) => api.post('/auth/request-code', { email });

export const signIn = (email: string, code: string) =>
  api.post<Session>('/auth/verify', { email, code }).then(setSession);

export const updateUser = (changes: UserChanges) => api.patch<User>('/me', changes).then(setUser);
