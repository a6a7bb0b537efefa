import { once } from 'node:events';
import { Refusal } from '@fullside/core';
import { id } from '@fullside/core/wire';
import type { WebSocket } from 'ws';
import { z } from 'zod';
import type { Context } from '../context';
import { groupItself, identify, type Routes } from '../http';
import { listenForChanges } from './listen';
import { getCloseCode, createRooms } from './rooms';

const authTimeoutMs = 10_000;
const heartbeatMs = 30_000;

const AuthFrame = z.object({ token: z.string() });

/** The token comes in the first frame, `{token}`, since a URL ends up in logs. */
async function authenticateSocket(context: Context, socket: WebSocket, groupId: string) {
  const token = await once(socket, 'message', { signal: AbortSignal.timeout(authTimeoutMs) })
    .then(([frame]) => AuthFrame.parse(JSON.parse(String(frame))).token)
    .catch(() => '');
  const { caller, member } = await identify(context, token, groupItself(groupId));
  if (!member) throw new Refusal('not_found');
  return caller.userId;
}

/** Keeps proxies from closing an idle socket, and terminates one whose peer stopped responding. */
function startHeartbeat(socket: WebSocket) {
  let hasReceivedPong = true;
  socket.on('pong', () => (hasReceivedPong = true));
  const timer = setInterval(() => {
    if (hasReceivedPong) socket.ping();
    else socket.terminate();
    hasReceivedPong = false;
  }, heartbeatMs);
  socket.once('close', () => clearInterval(timer));
  // A client's WebSocket API hides protocol pings, so its own heartbeat uses text frames.
  socket.on('message', (frame: Buffer) => {
    if (frame.toString() === 'ping') socket.send('pong');
  });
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
      startHeartbeat(socket);
      try {
        const userId = await authenticateSocket(app.context, socket, query.groupId);
        if (socket.readyState === socket.OPEN) rooms.addSocket(query.groupId, socket, userId);
      } catch (error) {
        socket.close(getCloseCode(error instanceof Refusal ? error.status : 500));
      }
    },
  );
};
