import { EventEmitter } from 'node:events';
import type { PushMessage, PushSender } from '@fullside/server';
import type { FastifyInstance } from 'fastify';

export type SentPush = PushMessage & { deviceToken: string };

/** Stands in for a push vendor: logs each message and hands it to the dev app over a socket. */
export function createLocalPush(onPush?: (push: SentPush) => void) {
  const sent: SentPush[] = [];
  const devices = new EventEmitter();

  const sender: PushSender = {
    send(deviceToken, message) {
      sent.push({ ...message, deviceToken });
      onPush?.({ ...message, deviceToken });
      devices.emit(deviceToken, JSON.stringify(message));
      return Promise.resolve();
    },
  };

  function mount(app: FastifyInstance) {
    app.get<{ Params: { token: string } }>(
      '/dev/push/:token',
      { websocket: true, config: { access: 'public' }, schema: { hide: true } },
      (socket, { params }) => {
        const forward = (message: string) => socket.send(message);
        devices.on(params.token, forward);
        socket.once('close', () => devices.off(params.token, forward));
      },
    );
  }

  return { sender, sent, mount };
}
