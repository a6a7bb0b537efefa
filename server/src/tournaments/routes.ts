import {
  done,
  Done,
  IdParams,
  NewTournament,
  pageOf,
  PageQuery,
  Tournament,
  TournamentMatchdayBody,
  TournamentMatchdayParams,
} from '@fullside/core/wire';
import { write, type Routes } from '../http';
import {
  addMatchday,
  createTournament,
  deleteTournament,
  endTournament,
  removeMatchday,
} from './actions';
import { getTournament, listTournaments } from './queries';

export const tournamentRoutes: Routes = (app) => {
  app.get(
    '/groups/:id/tournaments',
    {
      config: { access: 'member' },
      schema: {
        summary: "A group's tournaments, unfinished ones first",
        params: IdParams,
        querystring: PageQuery,
        response: { 200: pageOf(Tournament) },
      },
    },
    ({ member, query }) => listTournaments(app.context.db, member, query.cursor),
  );

  app.post(
    '/groups/:id/tournaments',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Create a tournament and draw its pairings',
        params: IdParams,
        body: NewTournament,
        response: { 200: Tournament },
      },
    },
    ({ member, body }, reply) =>
      write(reply, async (change) => {
        const tournamentId = await createTournament(change, member.groupId, body);
        return getTournament(change.db, member, tournamentId);
      }),
  );

  app.get(
    '/tournaments/:id',
    {
      config: { access: 'member' },
      schema: { summary: 'A tournament', params: IdParams, response: { 200: Tournament } },
    },
    ({ member, params }) => getTournament(app.context.db, member, params.id),
  );

  app.delete(
    '/tournaments/:id',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Delete a tournament that has no games',
        params: IdParams,
        response: { 200: Done },
      },
    },
    ({ member, params }, reply) =>
      write(reply, async (change) => {
        await deleteTournament(change, { groupId: member.groupId, tournamentId: params.id });
        return done();
      }),
  );

  app.post(
    '/tournaments/:id/matchdays',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Link an open matchday to a tournament, or schedule one for it',
        params: IdParams,
        body: TournamentMatchdayBody,
        response: { 200: Tournament },
      },
    },
    ({ member, params, body }, reply) =>
      write(reply, async (change) => {
        await addMatchday(change, { groupId: member.groupId, tournamentId: params.id }, body);
        return getTournament(change.db, member, params.id);
      }),
  );

  app.delete(
    '/tournaments/:id/matchdays/:matchdayId',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Unlink a matchday that has no tournament games',
        params: TournamentMatchdayParams,
        response: { 200: Tournament },
      },
    },
    ({ member, params: { id, matchdayId } }, reply) =>
      write(reply, async (change) => {
        await removeMatchday(change, { groupId: member.groupId, tournamentId: id }, matchdayId);
        return getTournament(change.db, member, id);
      }),
  );

  app.post(
    '/tournaments/:id/end',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'End a tournament early',
        params: IdParams,
        response: { 200: Tournament },
      },
    },
    ({ member, params }, reply) =>
      write(reply, async (change) => {
        await endTournament(change, { groupId: member.groupId, tournamentId: params.id });
        return getTournament(change.db, member, params.id);
      }),
  );
};
