import { randomUUID } from 'node:crypto';
import {
  AddFixtureBody,
  BuildTeamsBody,
  EventBody,
  EventParams,
  FinishFixtureBody,
  FixtureParams,
  FixtureResultBody,
  IdParams,
  LockBody,
  Matchday,
  PlayerRatings,
  QueuedBody,
  StartFixtureBody,
  StartMatchdayBody,
} from '@fullside/core/wire';
import { write, type Routes } from '../http';
import { readSheet, seenBy } from '../sheet';
import {
  deleteEvent,
  finishMatchday,
  performAction,
  putEvent,
  saveFixtureResult,
  startMatchday,
} from './actions';
import { loadRatings } from './ratings';
import { buildTeams, lockTeams } from './teams';

/** The options of an admin-only route that replies with the changed matchday. */
function defineAdminWrite<Params, Body>(summary: string, params: Params, body: Body) {
  return {
    config: { access: 'admin' as const },
    schema: { summary, params, body, response: { 200: Matchday } },
  };
}

export const playRoutes: Routes = (app) => {
  app.get(
    '/matchdays/:id/ratings',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'The ratings that balance the teams',
        params: IdParams,
        response: { 200: PlayerRatings },
      },
    },
    async ({ params }) => loadRatings(app.context.db, await readSheet(app.context, params.id)),
  );

  app.post(
    '/matchdays/:id/teams',
    defineAdminWrite('Build teams', IdParams, BuildTeamsBody),
    ({ member, params, body }, reply) =>
      write(reply, async (change) => seenBy(member, await buildTeams(change, params.id, body))),
  );

  app.post(
    '/matchdays/:id/lock',
    defineAdminWrite('Lock the teams', IdParams, LockBody),
    ({ member, params, body }, reply) =>
      write(reply, async (change) => seenBy(member, await lockTeams(change, params.id, body))),
  );

  app.post(
    '/matchdays/:id/start',
    defineAdminWrite('Start a matchday', IdParams, StartMatchdayBody),
    ({ member, body }, reply) => write(reply, (change) => startMatchday(change, member, body)),
  );

  app.post(
    '/matchdays/:id/finish',
    defineAdminWrite('Finish a matchday', IdParams, QueuedBody),
    ({ member }, reply) => write(reply, (change) => finishMatchday(change, member)),
  );

  app.post(
    '/matchdays/:id/fixtures',
    defineAdminWrite('Add a game', IdParams, AddFixtureBody),
    ({ member, body }, reply) =>
      write(reply, (change) =>
        performAction(change, member, {
          type: 'addFixture',
          body: { ...body, id: body.id ?? randomUUID() },
        }),
      ),
  );

  app.put(
    '/matchdays/:id/fixtures/:fixtureId',
    defineAdminWrite('Enter or correct a whole game', FixtureParams, FixtureResultBody),
    ({ member, params, body }, reply) =>
      write(reply, (change) => saveFixtureResult(change, member, params.fixtureId, body)),
  );

  app.post(
    '/fixtures/:id/start',
    defineAdminWrite('Kick off a game', IdParams, StartFixtureBody),
    ({ member, params, body }, reply) =>
      write(reply, (change) =>
        performAction(change, member, { type: 'startFixture', fixtureId: params.id, body }),
      ),
  );

  app.post(
    '/fixtures/:id/finish',
    defineAdminWrite('Finish a game', IdParams, FinishFixtureBody),
    ({ member, params, body }, reply) =>
      write(reply, (change) =>
        performAction(change, member, { type: 'finishFixture', fixtureId: params.id, body }),
      ),
  );

  app.put(
    '/fixtures/:id/events/:eventId',
    defineAdminWrite('Record or correct an event', EventParams, EventBody),
    ({ member, params: { id, eventId }, body }, reply) =>
      write(reply, (change) =>
        putEvent(change, member, { type: 'putEvent', fixtureId: id, eventId, body }),
      ),
  );

  app.delete(
    '/fixtures/:id/events/:eventId',
    defineAdminWrite('Undo an event', EventParams, QueuedBody),
    ({ member, params: { id, eventId }, body }, reply) =>
      write(reply, (change) =>
        deleteEvent(change, member, { type: 'deleteEvent', fixtureId: id, eventId, body }),
      ),
  );
};
