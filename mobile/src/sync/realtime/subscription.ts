import type { SocketMessage } from '@fullside/core/wire';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { getSession, refreshSession } from '../../api';
import type { AccountData } from '../account-data';
import { getBackoffMs } from '../backoff';
import { evictGroup } from '../cache/refetcher';
import { probeServer, subscribeToResume } from '../connectivity';
import { combineUnsubscribers, createEmitter } from '../emitter';
import { openConnection } from './connection';

const pollIntervalMs = 30_000;
const closeCodes = { tokenExpired: 4401, notMember: 4404 };

const messages = createEmitter<SocketMessage>();

/** Reports the socket messages of every group that has a subscription. */
export const subscribeToSocketMessages = messages.subscribe;

/** Keeps a group's queries current: by socket, or else by polling. Returns a function that stops it. */
export function subscribeToGroup({ queryClient, refetchOutdated }: AccountData, groupId: string) {
  let closeConnection: (() => void) | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let isConnected = false;
  let failureCount = 0;

  const resync = () => refetchOutdated({ type: 'resync', groupId });

  function disconnect() {
    isConnected = false;
    clearTimeout(reconnectTimer);
    closeConnection?.();
  }

  function connect() {
    disconnect();
    const token = getSession()?.token;
    if (!token || !onlineManager.isOnline()) return;
    closeConnection = openConnection({
      groupId,
      token,
      onMessage: handleMessage,
      onClose: (closeCode) => handleClose(token, closeCode),
    });
  }

  /** The first message of each connection is `resync`, which covers the time without a socket. */
  function handleMessage(message: SocketMessage) {
    isConnected = true;
    failureCount = 0;
    refetchOutdated(message);
    messages.emit(message);
  }

  function handleClose(token: string, closeCode?: number) {
    isConnected = false;
    failureCount += 1;
    reconnectTimer = setTimeout(connect, getBackoffMs(failureCount));

    // If the refresh fails, the next connection is closed with the same code, which retries it.
    if (closeCode === closeCodes.tokenExpired) refreshSession(token).catch(() => undefined);
    else if (closeCode === closeCodes.notMember) evictGroup(queryClient, groupId);
    else void probeServer();
  }

  function handleResume() {
    resync();
    if (!isConnected) connect();
  }

  const pollTimer = setInterval(() => {
    if (!isConnected && focusManager.isFocused()) resync();
  }, pollIntervalMs);

  connect();
  return combineUnsubscribers([
    subscribeToResume(handleResume),
    onlineManager.subscribe((isOnline) => {
      if (!isOnline) disconnect();
    }),
    () => clearInterval(pollTimer),
    disconnect,
  ]);
}
