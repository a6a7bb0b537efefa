import {
  CantComeBody,
  CheckInBody,
  MembershipParams,
  IdParams,
  Matchday,
  NewGuest,
  ReminderReply,
  RosterChange,
  RsvpBody,
  SpotLog,
  SpotLogQuery,
} from '@fullside/core/wire';
import { z } from 'zod';
import { write, type Routes } from '../http';
import { readSheet } from '../sheet';
import { setCantCome, setCheckIn, setRsvp } from './answer';
import { renderCalendarFile } from './calendar';
import { addGuest, removeGuest } from './guests';
import { readSpotLog } from './log';
import { remindUnanswered } from './reminders';
import { changeRoster } from './roster';

const matchdaySchema = { params: IdParams, response: { 200: Matchday } };

export const rsvpRoutes: Routes = (app) => {
  const { context } = app;

  app.put(
    '/matchdays/:id/rsvp',
    {
      config: { access: 'member' },
      schema: { ...matchdaySchema, summary: 'Answer In or Out', body: RsvpBody },
    },
    ({ member, params, body }, reply) =>
      write(reply, (change) => setRsvp(change, member, params.id, body)),
  );

  app.put(
    '/matchdays/:id/check-in',
    {
      config: { access: 'member' },
      schema: { ...matchdaySchema, summary: 'Check in, or undo a check-in', body: CheckInBody },
    },
    ({ member, params, body }, reply) =>
      write(reply, (change) => setCheckIn(change, member, params.id, body)),
  );

  app.put(
    '/matchdays/:id/cant-come',
    {
      config: { access: 'member' },
      schema: { ...matchdaySchema, summary: "After lock, say you can't come", body: CantComeBody },
    },
    ({ member, params, body }, reply) =>
      write(reply, (change) => setCantCome(change, member, params.id, body)),
  );

  app.post(
    '/matchdays/:id/roster',
    {
      config: { access: 'admin' },
      schema: { ...matchdaySchema, summary: 'Change the teams after lock', body: RosterChange },
    },
    ({ member, params, body }, reply) =>
      write(reply, (change) => changeRoster(change, member, params.id, body)),
  );

  app.post(
    '/matchdays/:id/guests',
    {
      config: { access: 'admin' },
      schema: { ...matchdaySchema, summary: 'Add a guest', body: NewGuest },
    },
    ({ member, params, body }, reply) =>
      write(reply, (change) => addGuest(change, member, params.id, body)),
  );

  app.delete(
    '/matchdays/:id/guests/:membershipId',
    {
      config: { access: 'admin' },
      schema: { ...matchdaySchema, summary: 'Remove a guest', params: MembershipParams },
    },
    ({ member, params }, reply) =>
      write(reply, (change) => removeGuest(change, member, params.id, params.membershipId)),
  );

  app.post(
    '/matchdays/:id/reminders',
    {
      config: { access: 'admin' },
      schema: {
        summary: "Remind the members who haven't answered",
        params: IdParams,
        response: { 200: ReminderReply },
      },
    },
    ({ member, params }, reply) =>
      write(reply, (change) => remindUnanswered(change, member, params.id)),
  );

  app.get(
    '/matchdays/:id/log',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Who answered and who moved up, and when',
        params: IdParams,
        querystring: SpotLogQuery,
        response: { 200: SpotLog },
      },
    },
    ({ params, query }) => readSpotLog(context.db, params.id, query.cursor),
  );

  app.get(
    '/matchdays/:id/calendar',
    {
      config: { access: 'member' },
      schema: {
        summary: 'The matchday as an iCalendar file',
        params: IdParams,
        produces: ['text/calendar'],
        response: { 200: z.string() },
      },
    },
    async ({ params }, reply) => {
      const sheet = await readSheet(context, params.id);
      const file = renderCalendarFile(sheet, context.settings.publicUrl, context.clock.now());
      return reply.type('text/calendar; charset=utf-8').send(file);
    },
  );
};
