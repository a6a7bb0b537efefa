import { IdParams, MatchdayAwards, VoteBody } from '@fullside/core/wire';
import { write, type Routes } from '../http';
import { readSheet } from '../sheet';
import { readAwards } from './queries';
import { castVote } from './vote';

export const awardRoutes: Routes = (app) => {
  const { context } = app;

  app.get(
    '/matchdays/:id/awards',
    {
      config: { access: 'member' },
      schema: {
        summary: "A matchday's awards, with the caller's votes and, after the close, the winners",
        params: IdParams,
        response: { 200: MatchdayAwards },
      },
    },
    async ({ member, params }) => {
      const sheet = await readSheet(context, params.id);
      return readAwards(context.db, sheet, member.membershipId, context.clock.now());
    },
  );

  app.post(
    '/matchdays/:id/votes',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Vote for an award, once per category',
        params: IdParams,
        body: VoteBody,
        response: { 200: MatchdayAwards },
      },
    },
    ({ member, params, body }, reply) =>
      write(reply, (change) =>
        castVote(change, params.id, { ...body, voterId: member.membershipId }),
      ),
  );
};
