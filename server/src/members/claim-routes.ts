import {
  ClaimParams,
  ClaimRequest,
  Done,
  done,
  IdParams,
  Membership,
  PendingGroup,
} from '@fullside/core/wire';
import { write, type Routes } from '../http';
import {
  confirmClaim,
  declineClaim,
  listClaimRequests,
  listPendingGroups,
  withdrawClaim,
} from './claims';
import { toMembership } from './queries';

export const claimRoutes: Routes = (app) => {
  app.get(
    '/me/claims',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: 'The groups in which you have claimed a player',
        response: { 200: PendingGroup.array() },
      },
    },
    ({ caller }) => listPendingGroups(app.context.db, caller.userId),
  );

  app.delete(
    '/me/claims/:id',
    {
      config: { access: 'signedIn' },
      schema: { summary: 'Withdraw your claim', params: IdParams, response: { 200: Done } },
    },
    ({ caller, params }, reply) =>
      write(reply, (change) => withdrawClaim(change, caller.userId, params.id).then(done)),
  );

  app.get(
    '/groups/:id/claims',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Claims that await confirmation',
        params: IdParams,
        response: { 200: ClaimRequest.array() },
      },
    },
    ({ params }) => listClaimRequests(app.context.db, params.id),
  );

  app.post(
    '/groups/:id/claims/:claimId/confirm',
    {
      config: { access: 'admin' },
      schema: { summary: 'Confirm a claim', params: ClaimParams, response: { 200: Membership } },
    },
    ({ member, params }, reply) =>
      write(reply, async (change) =>
        toMembership(await confirmClaim(change, params.id, params.claimId), member.role),
      ),
  );

  app.post(
    '/groups/:id/claims/:claimId/decline',
    {
      config: { access: 'admin' },
      schema: { summary: 'Decline a claim', params: ClaimParams, response: { 200: Done } },
    },
    ({ params }, reply) =>
      write(reply, (change) => declineClaim(change, params.id, params.claimId).then(done)),
  );
};
