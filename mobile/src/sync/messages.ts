import type { SocketMessage } from '@fullside/core/wire';
import { createEmitter } from './emitter';

export const { emit: emitSocketMessage, subscribe: subscribeToSocketMessages } =
  createEmitter<SocketMessage>();
