import {
  EventBody,
  EventParams,
  FinishFixtureBody,
  IdParams,
  optionalBody,
  QueuedBody,
  StartFixtureBody,
} from '@fullside/core/wire';
import { write, type Routes } from '../http';
import { deleteEvent, deleteFixtureResult, performAction, putEvent } from './actions';
import { defineAdminWrite } from './route-options';

export const fixtureRoutes: Routes = (app) => {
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

  app.delete(
    '/fixtures/:id/result',
    defineAdminWrite('Mark a game as not played', IdParams, optionalBody({})),
    ({ member, params }, reply) =>
      write(reply, (change) => deleteFixtureResult(change, member, params.id)),
  );
};
