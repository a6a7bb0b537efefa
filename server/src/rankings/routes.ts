import {
  IdParams,
  pageOf,
  PageQuery,
  MembershipParams,
  PlayerMatchday,
  RankedPlayer,
} from '@fullside/core/wire';
import type { Routes } from '../http';
import { getPlayerHistory, getRankings } from './queries';

export const rankingRoutes: Routes = (app) => {
  app.get(
    '/groups/:id/rankings',
    {
      config: { access: 'member' },
      schema: {
        summary: "Every player's totals, by points",
        params: IdParams,
        response: { 200: RankedPlayer.array() },
      },
    },
    ({ member }) => getRankings(app.context, member.groupId),
  );

  app.get(
    '/groups/:id/members/:membershipId/history',
    {
      config: { access: 'member' },
      schema: {
        summary: "A player's stats per matchday, newest first",
        params: MembershipParams,
        querystring: PageQuery,
        response: { 200: pageOf(PlayerMatchday) },
      },
    },
    ({ member: { groupId }, params: { membershipId }, query: { cursor } }) =>
      getPlayerHistory(app.context, { groupId, membershipId, cursor }),
  );
};
