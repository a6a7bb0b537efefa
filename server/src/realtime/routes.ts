import { once } from 'node:events';
import { Refusal } from '@fullside/core';
import { id } from '@fullside/core/wire';
import type { WebSocket } from 'ws';
import { z } from 'zod';
import type { Context } from '../context';
import { groupItself, identify, type Routes } from '../http';
import { listenForChanges } from './listen';
import { closeCodeFor, createRooms } from './rooms';

const helloMs = 10_000;
const heartbeatMs = 30_000;

const Hello = z.object({ token: z.string() });

/** The token comes in the first frame, `{token}`, since a URL ends up in logs. */
async function admit(context: Context, socket: WebSocket, groupId: string) {
  const token = await once(socket, 'message', { signal: AbortSignal.timeout(helloMs) })
    .then(([frame]) => Hello.parse(JSON.parse(String(frame))).token)
    .catch(() => '');
  const { caller, member } = await identify(context, token, groupItself(groupId));
  if (!member) throw new Refusal('not_found');
  return caller.userId;
}

/** Keeps proxies from closing a quiet socket, and drops one whose phone has gone. */
function keepAlive(socket: WebSocket) {
  let answered = true;
  socket.on('pong', () => (answered = true));
  const timer = setInterval(() => {
    if (answered) socket.ping();
    else socket.terminate();
    answered = false;
  }, heartbeatMs);
  socket.once('close', () => clearInterval(timer));
}

export const realtimeRoutes: Routes = async (app) => {
  const rooms = createRooms();
  app.addHook('onClose', await listenForChanges(app.context, rooms));

  app.get(
    '/ws',
    {
      websocket: true,
      config: { access: 'public' },
      schema: { hide: true, querystring: z.object({ groupId: id }) },
    },
    async (socket, { query }) => {
      keepAlive(socket);
      try {
        const userId = await admit(app.context, socket, query.groupId);
        if (socket.readyState === socket.OPEN) rooms.enter(query.groupId, socket, userId);
      } catch (error) {
        socket.close(closeCodeFor(error instanceof Refusal ? error.status : 500));
      }
    },
  );
};
