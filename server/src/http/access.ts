import { Refusal } from '@fullside/core';
import { IdParams, type Viewer } from '@fullside/core/wire';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { sql, type RawBuilder } from 'kysely';
import { groupItself, identify, type Caller, type Member } from './identify';

/** `member` and `admin` are checked against the group that owns the path's `:id`. */
type Access = 'public' | 'signedIn' | 'member' | 'admin';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Set on every route that isn't public. */
    caller: Caller;
    /** Set on `member` and `admin` routes. */
    member: Member;
  }
}

// For each kind of path: the group that its `:id` belongs to, and its matchday if it has one.
const owners: Record<string, (id: string) => RawBuilder<unknown>> = {
  '/groups/:id': groupItself,
  '/matchdays/:id': (id) => sql`select group_id, id from matchdays where id = ${id}`,
  '/fixtures/:id': (id) => sql`select group_id, matchday_id from fixtures where id = ${id}`,
  '/tournaments/:id': (id) => sql`select group_id, null from tournaments where id = ${id}`,
  '/payments/:id': (id) => sql`select group_id, null from dues_payments where id = ${id}`,
};

function guardFor(url: string, access: Exclude<Access, 'public'>) {
  const ownerOf = owners[url.split('/', 3).join('/')];
  if (access !== 'signedIn' && !ownerOf) throw new Error(`${url} belongs to no group.`);

  return async (request: FastifyRequest) => {
    const token = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
    const id = IdParams.safeParse(request.params).data?.id;
    const owner = id && ownerOf ? ownerOf(id) : undefined;
    const { caller, member } = await identify(request.server.context, token, owner);
    request.caller = caller;
    if (access === 'signedIn') return;

    if (!member) throw new Refusal('not_found');
    if (access === 'admin') requireAdmin(member);
    request.member = member;
  };
}

export function requireAdmin({ role }: Viewer) {
  if (role !== 'admin') throw new Refusal('admin_only');
}

/** The one access check. It runs before the body is read, and no route can go without it. */
export function guardRoutes(app: FastifyInstance) {
  app.decorateRequest('caller');
  app.decorateRequest('member');
  app.addHook('onRoute', (route) => {
    const access = route.config?.access;
    if (!access) throw new Error(`${route.url} doesn't say who may call it.`);
    if (access !== 'public')
      route.onRequest = [guardFor(route.url, access), route.onRequest ?? []].flat();
  });
}
