import type { Matchday } from '@fullside/core/wire';
import { applyAction, type MatchdayAction } from './actions';
import { getPendingEntries, type QueuedAction } from './entry';

/** A matchday as it will be once `pending`, the actions still on this device, have been sent. */
export type OptimisticMatchday = Matchday & { pending: MatchdayAction[] };

type Memo = { entryIds: string[]; result: OptimisticMatchday };

const memos = new WeakMap<Matchday, Memo>();

function applyEntry(matchday: Matchday, { action, at }: QueuedAction) {
  try {
    return applyAction(matchday, action, new Date(at));
  } catch {
    // An action that no longer applies is left for the server to accept or reject.
    return matchday;
  }
}

/**
 * Applies the pending `entries` of a matchday to `cached`. Equal inputs return the same reference,
 * and appended entries are applied to the previous result.
 */
export function getOptimisticMatchday(cached: Matchday, entries: QueuedAction[]) {
  const pending = getPendingEntries(entries, cached.id);
  const memo = memos.get(cached);
  const isPrefix = memo?.entryIds.every((id, index) => id === pending[index]?.id);
  const previous = isPrefix ? memo : undefined;
  if (previous?.entryIds.length === pending.length) return previous.result;

  const appended = pending.slice(previous?.entryIds.length ?? 0);
  const matchday = appended.reduce(applyEntry, previous?.result ?? cached);
  const result = { ...matchday, pending: pending.map(({ action }) => action) };
  memos.set(cached, { entryIds: pending.map(({ id }) => id), result });
  return result;
}
