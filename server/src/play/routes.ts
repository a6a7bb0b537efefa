import { randomUUID } from 'node:crypto';
import {
  AddFixtureBody,
  BuildTeamsBody,
  FixtureParams,
  FixtureResultBody,
  IdParams,
  LockBody,
  PlayerRatings,
  QueuedBody,
  StartMatchdayBody,
} from '@fullside/core/wire';
import { write, type Routes } from '../http';
import { readSheet, toViewerMatchday } from '../sheet';
import { finishMatchday, performAction, saveFixtureResult, startMatchday } from './actions';
import { fixtureRoutes } from './fixture-routes';
import { loadRatings } from './ratings';
import { defineAdminWrite } from './route-options';
import { buildTeams, lockTeams } from './teams';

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
      write(reply, async (change) =>
        toViewerMatchday(member, await buildTeams(change, params.id, body)),
      ),
  );

  app.post(
    '/matchdays/:id/lock',
    defineAdminWrite('Lock the teams', IdParams, LockBody),
    ({ member, params, body }, reply) =>
      write(reply, async (change) =>
        toViewerMatchday(member, await lockTeams(change, params.id, body)),
      ),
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

  return fixtureRoutes(app);
};
