import type { User } from '@fullside/core/wire';
import { api, setUser } from '../api';
import { uploadPhoto } from '../photos';

const signOutTimeoutMs = 3000;

export async function refreshUser() {
  const user = await api.get<User>('/me');
  setUser(user);
  return user;
}

/** Uploads the photo at `uri`, or removes the current one if `uri` is null. */
export async function saveProfilePhoto(uri: string | null) {
  setUser(await (uri ? uploadPhoto<User>('/me/photo', uri) : api.delete<User>('/me/photo')));
}

/** Never rejects, because signing out must also work offline. */
export const revokeSession = () =>
  api.post('/auth/sign-out', {}, { timeout: signOutTimeoutMs }).catch(() => undefined);

export const deleteAccount = () => api.delete('/me');
