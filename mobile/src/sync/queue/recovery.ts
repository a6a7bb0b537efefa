import type { RefusalCode } from '@fullside/core';
import type { QueuedAction } from './entry';
import type { Queue } from './queue';

/** How a matchday's refused entries can be sent again. */
type Recovery = 'retry' | 'addAsCorrection' | 'keepTeams';

/** What the server answers when the teams or the fixture of an earlier entry are missing. */
const missingDependencyCodes: string[] = [
  'not_found',
  'unknown_team',
  'teams_not_locked',
  'matchday_not_started',
  'fixture_not_started',
] satisfies RefusalCode[];

/** Returns the earlier refusal that caused `entry` to be refused with `code`, if there is one. */
export function findRootRefusal(entries: QueuedAction[], entry: QueuedAction, code: string) {
  if (!missingDependencyCodes.includes(code)) return undefined;
  return entries.find(
    ({ matchdayId, action, refusal }) =>
      matchdayId === entry.matchdayId && action.type !== 'answer' && refusal,
  )?.refusal;
}

export function getRecovery(refusedEntries: QueuedAction[]): Recovery {
  const codes = refusedEntries.map(({ refusal }) => refusal?.code);
  if (codes.includes('teams_stale')) return 'keepTeams';
  return codes.includes('fixture_done') ? 'addAsCorrection' : 'retry';
}

function applyRecovery(entry: QueuedAction, recovery: Recovery): QueuedAction {
  const { action } = entry;
  if (recovery === 'addAsCorrection') return { ...entry, isCorrection: true };
  if (recovery === 'keepTeams' && action.type === 'lock')
    return { ...entry, action: { ...action, body: { ...action.body, allowStale: true } } };
  return entry;
}

/** Makes `refusedEntries` pending again, together, because later ones depend on earlier ones. */
export function requeueEntries(queue: Queue, refusedEntries: QueuedAction[]) {
  const recovery = getRecovery(refusedEntries);
  return queue.update(
    refusedEntries.map(({ id }) => id),
    // `attemptCount` restarts at 1 and not 0, because an earlier attempt may have committed.
    ({ refusal, ...entry }) =>
      applyRecovery({ ...entry, attemptCount: 1, isImmediate: false }, recovery),
  );
}
