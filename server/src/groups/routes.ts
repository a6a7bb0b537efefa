import { randomInt } from 'node:crypto';
import { limits, Refusal } from '@fullside/core';
import { Group, IdParams, JoinBody, ListedGroup, NewGroup } from '@fullside/core/wire';
import type { Db } from '../db';
import { write, type Routes } from '../http';
import { nextMatchdays } from '../matchdays';
import { seenBy } from '../sheet';
import { readGroups } from './queries';

const codeCharacters = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
const newInviteCode = () =>
  Array.from(
    { length: limits.inviteCodeLength },
    () => codeCharacters[randomInt(codeCharacters.length)],
  ).join('');

async function readGroup(db: Db, now: Date, userId: string, groupId: string) {
  const [group] = await readGroups(db, now, userId, groupId);
  if (!group) throw new Refusal('not_found');
  return group;
}

export const groupRoutes: Routes = (app) => {
  const { context } = app;

  app.get(
    '/groups',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: 'Your groups, each with its next matchday',
        response: { 200: ListedGroup.array() },
      },
    },
    async ({ caller }) => {
      const groups = await readGroups(context.db, context.clock.now(), caller.userId);
      const sheets = await nextMatchdays(
        context,
        groups.map(({ id }) => id),
      );
      return groups.map((group) => {
        const sheet = sheets.find(({ groupId }) => groupId === group.id);
        return { ...group, nextMatchday: sheet ? seenBy(group.viewer, sheet) : null };
      });
    },
  );

  app.get(
    '/groups/:id',
    {
      config: { access: 'member' },
      schema: { summary: 'A group', params: IdParams, response: { 200: Group } },
    },
    ({ caller, params }) => readGroup(context.db, context.clock.now(), caller.userId, params.id),
  );

  app.post(
    '/groups',
    {
      config: { access: 'signedIn' },
      schema: { summary: 'Create a group', body: NewGroup, response: { 200: Group } },
    },
    ({ caller: { userId }, body }, reply) =>
      write(reply, async ({ db, now }) => {
        const { id } = await db
          .insertInto('groups')
          .values({ ...body, inviteCode: newInviteCode(), createdAt: now })
          .returning('id')
          .executeTakeFirstOrThrow();
        await db
          .insertInto('memberships')
          .values({ groupId: id, userId, role: 'admin', joinedAt: now })
          .execute();
        return readGroup(db, now, userId, id);
      }),
  );

  app.post(
    '/groups/join',
    {
      config: { access: 'signedIn' },
      schema: { summary: 'Join a group by its code', body: JoinBody, response: { 200: Group } },
    },
    ({ caller: { userId }, body }, reply) =>
      write(reply, async ({ db, now }) => {
        const { id } = await db
          .selectFrom('groups')
          .select('id')
          .where('inviteCode', '=', body.code.toUpperCase())
          .executeTakeFirstOrThrow();
        await db.insertInto('memberships').values({ groupId: id, userId, joinedAt: now }).execute();
        return readGroup(db, now, userId, id);
      }),
  );
};
