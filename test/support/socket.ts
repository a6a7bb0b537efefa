import { once } from 'node:events';
import type { SocketMessage } from '@fullside/core/wire';
import WebSocket from 'ws';

/** Listens to a group as the app does. Resolves once the server has answered the token. */
export async function openSocket(serverUrl: string, groupId: string, token: string) {
  const socket = new WebSocket(`${serverUrl.replace('http', 'ws')}/ws?groupId=${groupId}`);
  const messages: SocketMessage[] = [];
  socket.on('message', (frame: Buffer) =>
    messages.push(JSON.parse(String(frame)) as SocketMessage),
  );
  const closeCode = new Promise<number>((closed) => socket.once('close', closed));

  await once(socket, 'open');
  socket.send(JSON.stringify({ token }));
  await Promise.race([once(socket, 'message'), closeCode]);
  return { socket, messages, closeCode, getTypes: () => messages.map(({ type }) => type) };
}
