import {
  CancelBody,
  IdParams,
  Matchday,
  MatchdayDefaults,
  MatchdayPatch,
  NewMatchday,
  pageOf,
  PageQuery,
  Schedule,
} from '@fullside/core/wire';
import { write, type Routes } from '../http';
import { readSheet, toViewerMatchday } from '../sheet';
import { createMatchday, openDraft } from './create';
import { readMatchdayDefaults } from './defaults';
import { cancelMatchday, editMatchday, stopRepeating } from './edit';
import { readOverdueMatchdays, readSchedule } from './queries';

const matchdaySchema = { params: IdParams, response: { 200: Matchday } };

export const matchdayRoutes: Routes = (app) => {
  app.get(
    '/groups/:id/matchdays',
    {
      config: { access: 'member' },
      schema: {
        summary: "A group's upcoming matchdays and weekly series",
        params: IdParams,
        querystring: PageQuery,
        response: { 200: Schedule },
      },
    },
    ({ member, query }) => readSchedule(app.context, member, query.cursor),
  );

  app.get(
    '/groups/:id/matchdays/overdue',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Past matchdays that were neither finished nor cancelled',
        params: IdParams,
        querystring: PageQuery,
        response: { 200: pageOf(Matchday) },
      },
    },
    ({ member, query }) => readOverdueMatchdays(app.context, member, query.cursor),
  );

  app.get(
    '/groups/:id/matchdays/defaults',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Prefilled details for a new matchday',
        params: IdParams,
        response: { 200: MatchdayDefaults },
      },
    },
    ({ member }) => readMatchdayDefaults(app.context, member.groupId),
  );

  app.post(
    '/groups/:id/matchdays',
    {
      config: { access: 'admin' },
      schema: { ...matchdaySchema, summary: 'Schedule a matchday', body: NewMatchday },
    },
    ({ member, body }, reply) =>
      write(reply, async (change) =>
        toViewerMatchday(member, await createMatchday(change, member.groupId, body)),
      ),
  );

  app.get(
    '/matchdays/:id',
    { config: { access: 'member' }, schema: { ...matchdaySchema, summary: 'A matchday' } },
    async ({ member, params }) => toViewerMatchday(member, await readSheet(app.context, params.id)),
  );

  app.patch(
    '/matchdays/:id',
    {
      config: { access: 'admin' },
      schema: { ...matchdaySchema, summary: 'Edit a matchday', body: MatchdayPatch },
    },
    ({ member, params, body }, reply) =>
      write(reply, async (change) =>
        toViewerMatchday(member, await editMatchday(change, member.groupId, params.id, body)),
      ),
  );

  app.post(
    '/matchdays/:id/open',
    {
      config: { access: 'admin' },
      schema: { ...matchdaySchema, summary: 'Open a draft, if the plan allows it' },
    },
    ({ member, params }, reply) =>
      write(reply, async (change) =>
        toViewerMatchday(member, await openDraft(change, member.groupId, params.id)),
      ),
  );

  app.post(
    '/matchdays/:id/cancel',
    {
      config: { access: 'admin' },
      schema: { ...matchdaySchema, summary: 'Cancel a matchday', body: CancelBody },
    },
    ({ member, params, body }, reply) =>
      write(reply, async (change) =>
        toViewerMatchday(member, await cancelMatchday(change, member.groupId, params.id, body)),
      ),
  );

  app.delete(
    '/matchdays/:id/series',
    {
      config: { access: 'admin' },
      schema: { ...matchdaySchema, summary: "Stop a matchday's weekly series" },
    },
    ({ member, params }, reply) =>
      write(reply, async (change) =>
        toViewerMatchday(member, await stopRepeating(change, member.groupId, params.id)),
      ),
  );
};
