import { accountRoutes } from './account';
import { authRoutes } from './auth';
import { awardRoutes } from './awards';
import { financeRoutes } from './finances';
import { groupRoutes } from './groups';
import { matchdayRoutes } from './matchdays';
import { memberRoutes } from './members';
import { noticeRoutes } from './notices';
import { photoRoutes } from './photos';
import { planRoutes } from './plan';
import { playRoutes } from './play';
import { rankingRoutes } from './rankings';
import { realtimeRoutes } from './realtime';
import { resultRoutes } from './results';
import { rsvpRoutes } from './rsvps';
import { tournamentRoutes } from './tournaments';
import type { Routes } from './http';

export const featureRoutes: Routes[] = [
  accountRoutes,
  authRoutes,
  awardRoutes,
  financeRoutes,
  groupRoutes,
  matchdayRoutes,
  memberRoutes,
  noticeRoutes,
  photoRoutes,
  planRoutes,
  playRoutes,
  rankingRoutes,
  realtimeRoutes,
  resultRoutes,
  rsvpRoutes,
  tournamentRoutes,
];
