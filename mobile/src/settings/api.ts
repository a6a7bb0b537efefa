import type { Group } from '@fullside/core/wire';
import { api } from '../api';

export const leaveGroup = ({ id, viewer }: Group) =>
  api.delete(`/groups/${id}/members/${viewer.membershipId}`);

export const deleteGroup = ({ id }: Group) => api.delete(`/groups/${id}`);
