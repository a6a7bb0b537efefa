import { IdParams, Matchday, NewMatchday } from '@fullside/core/wire';
import { write, type Routes } from '../http';
import { changeSheet, readSheet, seenBy } from '../sheet';

export const matchdayRoutes: Routes = (app) => {
  app.get(
    '/matchdays/:id',
    {
      config: { access: 'member' },
      schema: { summary: 'A matchday', params: IdParams, response: { 200: Matchday } },
    },
    async ({ member, params }) => seenBy(member, await readSheet(app.context, params.id)),
  );

  app.post(
    '/groups/:id/matchdays',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Schedule a matchday',
        params: IdParams,
        body: NewMatchday,
        response: { 200: Matchday },
      },
    },
    ({ member, body }, reply) =>
      write(reply, async (change) => {
        const { groupId } = member;
        const { id } = await change.db
          .insertInto('matchdays')
          .values({ ...body, groupId, state: 'open', createdAt: change.now })
          .returning('id')
          .executeTakeFirstOrThrow();
        change.publish({ type: 'matchday.changed', groupId, matchdayId: id });
        return seenBy(member, await changeSheet(change, id));
      }),
  );
};
