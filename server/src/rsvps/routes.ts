import { IdParams, Matchday, RsvpBody } from '@fullside/core/wire';
import { write, type Routes } from '../http';
import { answer } from './answer';

export const rsvpRoutes: Routes = (app) => {
  app.put(
    '/matchdays/:id/rsvp',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Answer In or Out',
        params: IdParams,
        body: RsvpBody,
        response: { 200: Matchday },
      },
    },
    ({ member, params, body }, reply) =>
      write(reply, (change) => answer(change, member, params.id, body)),
  );
};
