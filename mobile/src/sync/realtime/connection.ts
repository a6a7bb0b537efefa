import type { SocketMessage } from '@fullside/core/wire';
import { services } from '../../services';
import { isRecord, parseJson } from '../json';

const heartbeatMs = 20_000;

type ConnectionOptions = {
  groupId: string;
  token: string;
  onMessage: (message: SocketMessage) => void;
  /** `closeCode` is undefined after a heartbeat timeout. */
  onClose: (closeCode?: number) => void;
};

/** Opens one WebSocket. The returned function closes it without a call to `onClose`. */
export function openConnection({ groupId, token, onMessage, onClose }: ConnectionOptions) {
  const socket = new WebSocket(`${services.apiUrl.replace(/^http/, 'ws')}/ws?groupId=${groupId}`);
  let hasReceivedFrame = false;

  // A socket that loses its network reports no close event, and protocol pings aren't visible here.
  const heartbeatTimer = setInterval(() => {
    if (hasReceivedFrame) socket.send('ping');
    else handleClose();
    hasReceivedFrame = false;
  }, heartbeatMs);

  function close() {
    clearInterval(heartbeatTimer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function handleClose(closeCode?: number) {
    close();
    onClose(closeCode);
  }

  socket.onopen = () => socket.send(JSON.stringify({ token }));
  socket.onclose = ({ code }) => handleClose(code);
  socket.onmessage = ({ data }) => {
    hasReceivedFrame = true;
    const message = parseJson(String(data));
    if (isRecord(message)) onMessage(message as SocketMessage);
  };
  return close;
}
