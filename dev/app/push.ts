import type { PushMessage, PushService } from '@fullside/mobile';
import { randomUUID } from 'expo-crypto';

/** Receives what the dev server's sender pushes, for as long as the app is open. */
export function createLocalPush(apiUrl: string): PushService {
  const token = `local-${randomUUID()}`;
  return {
    register: () => Promise.resolve(token),
    onMessage(handler) {
      const socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/dev/push/${token}`);
      socket.onmessage = ({ data }) => {
        console.info(`Push: ${String(data)}`);
        handler(JSON.parse(String(data)) as PushMessage);
      };
      return () => socket.close();
    },
  };
}
