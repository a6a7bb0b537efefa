import { User, UserChanges } from '@fullside/core/wire';
import { readUser } from '../auth';
import { write, type Routes } from '../http';

export const accountRoutes: Routes = (app) => {
  app.get(
    '/me',
    {
      config: { access: 'signedIn' },
      schema: { summary: 'Your account', response: { 200: User } },
    },
    ({ caller }) => readUser(app.context.db, caller.userId),
  );

  app.patch(
    '/me',
    {
      config: { access: 'signedIn' },
      schema: { summary: 'Change your account', body: UserChanges, response: { 200: User } },
    },
    ({ caller, body }, reply) =>
      write(reply, async ({ db }) => {
        await db
          .updateTable('users')
          .set({ id: caller.userId, ...body })
          .where('id', '=', caller.userId)
          .execute();
        return readUser(db, caller.userId);
      }),
  );
};
