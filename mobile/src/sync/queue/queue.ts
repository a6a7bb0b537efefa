import { createStore } from 'zustand';
import { getPendingEntries, type QueuedAction } from './entry';
import { createQueueStorage } from './storage';

type QueueState = {
  /** Oldest first. */
  entries: QueuedAction[];
  /** Rows that this release can't read. They stay in storage until the user discards them. */
  unreadableIds: string[];
};

/** One account's actions that the server has not acknowledged. */
export function createQueue(userId: string, onStorageError: () => void) {
  const storage = createQueueStorage(userId);
  const store = createStore<QueueState>(() => ({ entries: [], unreadableIds: [] }));
  // Entries whose write failed. They stay in memory, and are still sent.
  const unsavedIds = new Set<string>();

  const getEntries = () => store.getState().entries;

  async function saveEntry(entry: QueuedAction) {
    try {
      await storage.write(entry);
      unsavedIds.delete(entry.id);
    } catch {
      if (!unsavedIds.has(entry.id)) onStorageError();
      unsavedIds.add(entry.id);
    }
  }

  async function readStorage(): Promise<void> {
    const entriesBefore = getEntries();
    const stored = await storage.readAll();
    // A write during the read may be missing from `stored`.
    if (getEntries() !== entriesBefore) return readStorage();

    const entries = [
      ...stored.entries.filter(({ id }) => !unsavedIds.has(id)),
      ...entriesBefore.filter(({ id }) => unsavedIds.has(id)),
    ];
    store.setState({ ...stored, entries: entries.sort((a, b) => a.sequence - b.sequence) });
  }

  return {
    store,
    getEntries,
    getPending: (matchdayId: string) => getPendingEntries(getEntries(), matchdayId),

    /** Replaces the state with the stored rows, which include those of other browser tabs. */
    load: () => readStorage().catch(onStorageError),

    add(fields: Omit<QueuedAction, 'sequence' | 'attemptCount'>) {
      // The clock orders entries across tabs; the increment keeps the order if it is set back.
      const sequence = Math.max(Date.now(), (getEntries().at(-1)?.sequence ?? 0) + 1);
      const entry = { ...fields, sequence, attemptCount: 0 };
      void saveEntry(entry);
      store.setState({ entries: [...getEntries(), entry] });
    },

    /** Applies `transform` to each entry of `ids`, and resolves once the results are stored. */
    async update(ids: string[], transform: (entry: QueuedAction) => QueuedAction) {
      const entries = getEntries().map((entry) =>
        ids.includes(entry.id) ? transform(entry) : entry,
      );
      const writes = entries.filter(({ id }) => ids.includes(id)).map(saveEntry);
      store.setState({ entries });
      await Promise.all(writes);
    },

    markDelayed(matchdayId: string) {
      const entries = getEntries().map((entry) =>
        entry.matchdayId === matchdayId ? { ...entry, isImmediate: false } : entry,
      );
      store.setState({ entries });
    },

    async remove(ids: string[]) {
      const removal = storage.remove(ids);
      store.setState(({ entries, unreadableIds }) => ({
        entries: entries.filter(({ id }) => !ids.includes(id)),
        unreadableIds: unreadableIds.filter((id) => !ids.includes(id)),
      }));
      await removal.catch(onStorageError);
    },

    clearStorage: storage.clear,
  };
}

export type Queue = ReturnType<typeof createQueue>;
