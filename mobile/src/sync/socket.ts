import type { SocketMessage } from '@fullside/core/wire';
import { useSession } from '../api';
import { services } from '../services';

const reconnectMs = 3000;

/** Listens to one group. Returns the function that stops it. */
export function subscribeToGroup(groupId: string, onMessage: (message: SocketMessage) => void) {
  let socket: WebSocket;
  let timer: ReturnType<typeof setTimeout>;

  function connect() {
    socket = new WebSocket(`${services.apiUrl.replace(/^http/, 'ws')}/ws?groupId=${groupId}`);
    socket.onopen = () =>
      socket.send(JSON.stringify({ token: useSession.getState().session?.token }));
    socket.onmessage = ({ data }) => onMessage(JSON.parse(String(data)) as SocketMessage);
    socket.onclose = () => (timer = setTimeout(connect, reconnectMs));
  }

  connect();
  return () => {
    clearTimeout(timer);
    socket.onclose = null;
    socket.close();
  };
}
