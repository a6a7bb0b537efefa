import {
  Group,
  IdParams,
  InviteParams,
  InvitePreview,
  JoinBody,
  JoinReply,
} from '@fullside/core/wire';
import { write, type Routes } from '../http';
import { regenerateInviteCode, resolveInviteCode } from './invite-code';
import { joinGroup, previewInvite } from './join';
import { readGroup } from './queries';

export const inviteRoutes: Routes = (app) => {
  const { context } = app;

  app.get(
    '/invites/:code',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: 'The group that an invite code leads to',
        params: InviteParams,
        response: { 200: InvitePreview },
      },
    },
    async ({ caller: { userId }, params }) =>
      previewInvite(context, userId, await resolveInviteCode(context, userId, params.code)),
  );

  app.post(
    '/groups/join',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: 'Join a group by its code, or claim one of its players',
        body: JoinBody,
        response: { 200: JoinReply },
      },
    },
    async ({ caller: { userId }, body }, reply) => {
      const groupId = await resolveInviteCode(context, userId, body.code);
      return write(reply, (change) => joinGroup(change, userId, groupId, body.membershipId));
    },
  );

  app.post(
    '/groups/:id/invite-code',
    {
      config: { access: 'admin' },
      schema: { summary: 'Replace the invite code', params: IdParams, response: { 200: Group } },
    },
    ({ caller, params }, reply) =>
      write(reply, async (change) => {
        await regenerateInviteCode(change, params.id);
        return readGroup(change.db, change.now, caller.userId, params.id);
      }),
  );
};
