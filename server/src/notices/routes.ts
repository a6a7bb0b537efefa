import {
  DeviceBody,
  Done,
  done,
  IdParams,
  Inbox,
  MarkReadBody,
  Notice,
  PageQuery,
} from '@fullside/core/wire';
import { write, type Routes } from '../http';
import { markRead, readInbox, readNotice } from './inbox';

export const noticeRoutes: Routes = (app) => {
  app.get(
    '/notices',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: 'Your inbox, newest first',
        querystring: PageQuery,
        response: { 200: Inbox },
      },
    },
    ({ caller, query }) => readInbox(app.context.db, caller.userId, query.cursor),
  );

  app.get(
    '/notices/:id',
    {
      config: { access: 'signedIn' },
      schema: { summary: 'One of your notices', params: IdParams, response: { 200: Notice } },
    },
    ({ caller, params }) => readNotice(app.context.db, caller.userId, params.id),
  );

  app.post(
    '/notices/read',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: 'Mark a notice and all before it as read',
        body: MarkReadBody,
        response: { 200: Done },
      },
    },
    ({ caller, body }, reply) =>
      write(reply, (change) => markRead(change, caller.userId, body.newestId).then(done)),
  );

  app.post(
    '/devices',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: 'Send your pushes to this device',
        body: DeviceBody,
        response: { 200: Done },
      },
    },
    ({ caller, body }, reply) =>
      write(reply, ({ db, now }) =>
        db
          .insertInto('devices')
          .values({ token: body.token, ...caller, createdAt: now })
          // A device belongs to whoever signed in on it last.
          .onConflict((conflict) => conflict.column('token').doUpdateSet(caller))
          .execute()
          .then(done),
      ),
  );
};
