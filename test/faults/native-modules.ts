// In-memory replacements for the native modules that the app's API client and sync code import.
import { randomUUID } from 'node:crypto';
import { vi } from 'vitest';
import WebSocket from 'ws';

export const storageRows = new Map<string, string>();

export const asyncStorage = {
  getItem: async (key) => storageRows.get(key) ?? null,
  setItem: async (key, value) => void storageRows.set(key, value),
  removeItem: async (key) => void storageRows.delete(key),
  getAllKeys: async () => [...storageRows.keys()].sort(),
  multiGet: async (keys) => keys.map((key) => [key, storageRows.get(key) ?? null]),
};

vi.mock('@react-native-async-storage/async-storage', () => ({ default: asyncStorage }));
vi.mock('expo-crypto', () => ({ randomUUID }));
vi.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK: 0, setItemAsync: async () => {} }));
vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));
vi.stubGlobal(
  'WebSocket',
  class extends WebSocket {
    constructor(url: string) {
      super(url);
      // Unlike a device's WebSocket, `ws` throws an error event that has no listener.
      this.on('error', () => {});
    }
  },
);
