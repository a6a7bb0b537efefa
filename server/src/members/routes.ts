import {
  Done,
  done,
  MembershipParams,
  IdParams,
  Membership,
  MembershipChanges,
  MergeBody,
  NewPlayers,
} from '@fullside/core/wire';
import { requireAdmin, write, type Routes } from '../http';
import { addPlayers, restoreMember } from './add';
import { claimRoutes } from './claim-routes';
import { mergeMembers } from './merge';
import { listActiveMembers, listRemovedMembers, toMembership } from './queries';
import { removeMember } from './remove';
import { updateMember } from './update';

export const memberRoutes: Routes = async (app) => {
  const { db } = app.context;
  await claimRoutes(app);

  app.get(
    '/groups/:id/members',
    {
      config: { access: 'member' },
      schema: {
        summary: 'The active members, by name',
        params: IdParams,
        response: { 200: Membership.array() },
      },
    },
    async ({ member, params }) =>
      (await listActiveMembers(db, params.id)).map((row) => toMembership(row, member.role)),
  );

  app.get(
    '/groups/:id/removed-members',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'The members that an admin removed',
        params: IdParams,
        response: { 200: Membership.array() },
      },
    },
    async ({ member, params }) =>
      (await listRemovedMembers(db, params.id)).map((row) => toMembership(row, member.role)),
  );

  app.post(
    '/groups/:id/members',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Add players by name, skipping names that the group has',
        params: IdParams,
        body: NewPlayers,
        response: { 200: Membership.array() },
      },
    },
    ({ member, params, body }, reply) =>
      write(reply, async (change) => {
        const added = await addPlayers(change, params.id, body.names);
        return added.map((row) => toMembership(row, member.role));
      }),
  );

  app.patch(
    '/groups/:id/members/:membershipId',
    {
      config: { access: 'admin' },
      schema: {
        summary: "Change a member's role, regular flag, skill or name",
        params: MembershipParams,
        body: MembershipChanges,
        response: { 200: Membership },
      },
    },
    ({ member, params, body }, reply) =>
      write(reply, async (change) =>
        toMembership(await updateMember(change, params.id, params.membershipId, body), member.role),
      ),
  );

  app.delete(
    '/groups/:id/members/:membershipId',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Leave the group or, as an admin, remove a member',
        params: MembershipParams,
        response: { 200: Done },
      },
    },
    ({ member, params }, reply) => {
      if (params.membershipId !== member.membershipId) requireAdmin(member);
      return write(reply, (change) =>
        removeMember(change, params.id, params.membershipId).then(done),
      );
    },
  );

  app.post(
    '/groups/:id/members/:membershipId/restore',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Restore a removed member',
        params: MembershipParams,
        response: { 200: Membership },
      },
    },
    ({ member, params }, reply) =>
      write(reply, async (change) =>
        toMembership(await restoreMember(change, params.id, params.membershipId), member.role),
      ),
  );

  app.post(
    '/groups/:id/members/:membershipId/merge',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Merge two rows of one person',
        params: MembershipParams,
        body: MergeBody,
        response: { 200: Membership },
      },
    },
    ({ member, params, body }, reply) =>
      write(reply, async (change) => {
        const merged = await mergeMembers(change, params.id, params.membershipId, body.duplicateId);
        return toMembership(merged, member.role);
      }),
  );
};
