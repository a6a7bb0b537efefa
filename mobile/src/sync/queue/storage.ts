import AsyncStorage from '@react-native-async-storage/async-storage';
import { parseEntry, serializeEntry, type QueuedAction } from './entry';

/**
 * Stores each entry in its own row, so that a write can't overwrite the entries of another browser
 * tab, or one that this release can't read.
 */
export function createQueueStorage(userId: string) {
  const keyPrefix = `fullside.queue.${userId}.`;

  async function listKeys() {
    const keys = await AsyncStorage.getAllKeys();
    return keys.filter((key) => key.startsWith(keyPrefix));
  }

  async function removeKeys(keys: string[]) {
    await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
  }

  async function readAll() {
    const entries: QueuedAction[] = [];
    const unreadableIds: string[] = [];
    for (const [key, text] of await AsyncStorage.multiGet(await listKeys())) {
      if (text === null) continue;
      const entry = parseEntry(text);
      if (entry) entries.push(entry);
      else unreadableIds.push(key.slice(keyPrefix.length));
    }
    return { entries, unreadableIds };
  }

  return {
    readAll,
    write: (entry: QueuedAction) =>
      AsyncStorage.setItem(keyPrefix + entry.id, serializeEntry(entry)),
    remove: (ids: string[]) => removeKeys(ids.map((id) => keyPrefix + id)),
    clear: () => listKeys().then(removeKeys),
  };
}
