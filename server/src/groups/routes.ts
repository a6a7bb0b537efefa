import {
  Done,
  done,
  Group,
  GroupChanges,
  IdParams,
  ListedGroup,
  NewGroup,
} from '@fullside/core/wire';
import { write, type Routes } from '../http';
import { createGroup } from './create';
import { deleteGroup } from './delete';
import { inviteRoutes } from './invite-routes';
import { listGroups, readGroup } from './queries';
import { updateGroup } from './update';

export const groupRoutes: Routes = async (app) => {
  const { context } = app;
  await inviteRoutes(app);

  app.get(
    '/groups',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: 'Your groups, each with its next matchday',
        response: { 200: ListedGroup.array() },
      },
    },
    ({ caller }) => listGroups(context, caller.userId),
  );

  app.post(
    '/groups',
    {
      config: { access: 'signedIn' },
      schema: { summary: 'Create a group', body: NewGroup, response: { 200: Group } },
    },
    ({ caller, body }, reply) => write(reply, (change) => createGroup(change, caller.userId, body)),
  );

  app.get(
    '/groups/:id',
    {
      config: { access: 'member' },
      schema: { summary: 'A group', params: IdParams, response: { 200: Group } },
    },
    ({ caller, params }) => readGroup(context.db, context.clock.now(), caller.userId, params.id),
  );

  app.patch(
    '/groups/:id',
    {
      config: { access: 'admin' },
      schema: {
        summary: "Change a group's settings",
        params: IdParams,
        body: GroupChanges,
        response: { 200: Group },
      },
    },
    ({ caller, params, body }, reply) =>
      write(reply, async (change) => {
        await updateGroup(change, params.id, body);
        return readGroup(change.db, change.now, caller.userId, params.id);
      }),
  );

  app.delete(
    '/groups/:id',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Delete a group with everything in it',
        params: IdParams,
        response: { 200: Done },
      },
    },
    ({ params }, reply) => write(reply, (change) => deleteGroup(change, params.id).then(done)),
  );
};
