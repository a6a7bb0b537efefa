import type { Inbox, Notice } from '@fullside/core/wire';
import { api } from '../api';

export const fetchInbox = (cursor: string | null) =>
  api.get<Inbox>('/notices', { params: { cursor } });

export const fetchNotice = (noticeId: string) => api.get<Notice>(`/notices/${noticeId}`);

export const markNoticesRead = (newestId: string) => api.post('/notices/read', { newestId });

export const registerDevice = (token: string) => api.post('/devices', { token });
