import { toMatchdayResult } from '@fullside/core';
import { HistoryPage, IdParams, Matchday, MatchdayResult, PageQuery } from '@fullside/core/wire';
import { write, type Routes } from '../http';
import { receivePhoto } from '../photos';
import { readSheet, toViewerMatchday } from '../sheet';
import { setCover } from './cover';
import { readHistory } from './history';

export const resultRoutes: Routes = (app) => {
  app.get(
    '/matchdays/:id/result',
    {
      config: { access: 'member' },
      schema: {
        summary: "A matchday's scores, top scorers and highlights",
        params: IdParams,
        response: { 200: MatchdayResult },
      },
    },
    async ({ params }) => toMatchdayResult(await readSheet(app.context, params.id)),
  );

  app.put(
    '/matchdays/:id/cover',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Set or replace the cover photo, sent as the multipart field "photo"',
        params: IdParams,
        response: { 200: Matchday },
      },
    },
    async (request, reply) => {
      const photo = await receivePhoto(request, 'cover');
      return write(reply, async (change) =>
        toViewerMatchday(request.member, await setCover(change, request.params.id, photo)),
      );
    },
  );

  app.delete(
    '/matchdays/:id/cover',
    {
      config: { access: 'admin' },
      schema: { summary: 'Remove the cover photo', params: IdParams, response: { 200: Matchday } },
    },
    ({ member, params }, reply) =>
      write(reply, async (change) =>
        toViewerMatchday(member, await setCover(change, params.id, null)),
      ),
  );

  app.get(
    '/groups/:id/history',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Finished and cancelled matchdays, newest first',
        params: IdParams,
        querystring: PageQuery,
        response: { 200: HistoryPage },
      },
    },
    ({ member, query }) =>
      readHistory(app.context.db, app.context.clock.now(), member.groupId, query.cursor),
  );
};
