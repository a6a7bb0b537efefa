import type { WebSocket } from 'ws';
import type { Broadcast } from '../db';

/** A refused socket closes with 4000 plus the HTTP status that a request would get. */
export const closeCodeFor = (status: number) => 4000 + status;

/** This process's signed-in sockets, by group. */
export function createRooms() {
  const rooms = new Map<string, Map<WebSocket, string>>();

  function enter(groupId: string, socket: WebSocket, userId: string) {
    const room = rooms.get(groupId) ?? new Map<WebSocket, string>();
    rooms.set(groupId, room.set(socket, userId));
    socket.once('close', () => {
      room.delete(socket);
      if (room.size === 0) rooms.delete(groupId);
    });
    // Anything may have happened while the phone had no socket.
    socket.send(JSON.stringify({ type: 'resync', groupId }));
  }

  function deliver({ userId, disconnect, ...message }: Broadcast) {
    const text = JSON.stringify(message);
    for (const [socket, listener] of rooms.get(message.groupId) ?? []) {
      if (userId && userId !== listener) continue;
      socket.send(text);
      if (disconnect) socket.close(closeCodeFor(404));
    }
  }

  function resyncAll() {
    for (const groupId of rooms.keys()) deliver({ type: 'resync', groupId });
  }

  /** Who listens to which group, for checking that they all still may. */
  const listeners = () =>
    [...rooms].flatMap(([groupId, room]) =>
      [...room.values()].map((userId) => ({ groupId, userId })),
    );

  return { enter, deliver, resyncAll, listeners };
}

export type Rooms = ReturnType<typeof createRooms>;
