import { Done, done, User, UserChanges } from '@fullside/core/wire';
import { readUser } from '../auth';
import { write, type Routes } from '../http';
import { receivePhoto } from '../photos';
import { deleteAccount } from './delete';
import { setProfilePhoto, updateProfile } from './profile';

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
      write(reply, (change) => updateProfile(change, caller.userId, body)),
  );

  app.delete(
    '/me',
    {
      config: { access: 'signedIn' },
      schema: { summary: 'Delete your account and personal data', response: { 200: Done } },
    },
    ({ caller }, reply) =>
      write(reply, (change) => deleteAccount(change, caller.userId).then(done)),
  );

  app.put(
    '/me/photo',
    {
      config: { access: 'signedIn' },
      schema: { summary: 'Set your photo (multipart, field "photo")', response: { 200: User } },
    },
    async (request, reply) => {
      const photo = await receivePhoto(request, 'avatar');
      return write(reply, (change) => setProfilePhoto(change, request.caller.userId, photo));
    },
  );

  app.delete(
    '/me/photo',
    {
      config: { access: 'signedIn' },
      schema: { summary: 'Remove your photo', response: { 200: User } },
    },
    ({ caller }, reply) => write(reply, (change) => setProfilePhoto(change, caller.userId, null)),
  );
};
