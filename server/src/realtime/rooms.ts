import type { WebSocket } from 'ws';
import type { Broadcast } from '../db';

/** A rejected socket closes with 4000 plus the HTTP status that a request would get. */
export const getCloseCode = (status: number) => 4000 + status;

/** This process's authenticated sockets, by group. */
export function createRooms() {
  const rooms = new Map<string, Map<WebSocket, string>>();

  function addSocket(groupId: string, socket: WebSocket, userId: string) {
    const room = rooms.get(groupId) ?? new Map<WebSocket, string>();
    rooms.set(groupId, room.set(socket, userId));
    socket.once('close', () => {
      room.delete(socket);
      if (room.size === 0) rooms.delete(groupId);
    });
    // The client may have missed changes while it had no socket.
    socket.send(JSON.stringify({ type: 'resync', groupId }));
  }

  function broadcast({ userId, disconnect, ...message }: Broadcast) {
    const frame = JSON.stringify(message);
    for (const [socket, subscriberId] of rooms.get(message.groupId) ?? []) {
      if (userId && userId !== subscriberId) continue;
      socket.send(frame);
      if (disconnect) socket.close(getCloseCode(404));
    }
  }

  function resyncAll() {
    for (const groupId of rooms.keys()) broadcast({ type: 'resync', groupId });
  }

  const listSubscribers = () =>
    [...rooms].flatMap(([groupId, room]) =>
      [...room.values()].map((userId) => ({ groupId, userId })),
    );

  return { addSocket, broadcast, resyncAll, listSubscribers };
}

export type Rooms = ReturnType<typeof createRooms>;
