import { isRecord, parseJson } from '../json';
import type { MatchdayAction } from './actions';

export type QueuedAction = {
  /** Also its `Idempotency-Key`. */
  id: string;
  /** The sort key of the queue. */
  sequence: number;
  matchdayId: string;
  action: MatchdayAction;
  /** When the user performed the action, by the server's clock. */
  at: string;
  /** The user knew that the game was finished, so the action is never sent as `queued`. */
  isCorrection: boolean;
  /** Stored before each request: above 0, the server may have committed the action. */
  attemptCount: number;
  /** True until the action has to wait for the network. Kept in memory only. */
  isImmediate?: boolean;
  /** Why the server rejected the action. It then waits for the user in "Not sent". */
  refusal?: { code: string; message: string };
};

// A release that changes the format increments this, and migrates older rows in `parseEntry`.
const formatVersion = 1;
const stuckAttemptCount = 4;

const idFieldsByActionType: Record<MatchdayAction['type'], string[]> = {
  answer: [],
  lock: [],
  start: [],
  addFixture: [],
  startFixture: ['fixtureId'],
  finishFixture: ['fixtureId'],
  putEvent: ['fixtureId', 'eventId'],
  deleteEvent: ['fixtureId', 'eventId'],
  finish: [],
};

const hasFields = (value: unknown, type: 'string' | 'number' | 'boolean', names: string[]) =>
  isRecord(value) && names.every((name) => typeof value[name] === type);

const isAction = (value: unknown) =>
  isRecord(value) &&
  (value.body === undefined || isRecord(value.body)) &&
  Object.entries(idFieldsByActionType).some(
    ([type, idFields]) => value.type === type && hasFields(value, 'string', idFields),
  );

const isEntry = (value: unknown): value is QueuedAction =>
  isRecord(value) &&
  hasFields(value, 'string', ['id', 'matchdayId', 'at']) &&
  hasFields(value, 'number', ['sequence', 'attemptCount']) &&
  hasFields(value, 'boolean', ['isCorrection']) &&
  (value.refusal === undefined || hasFields(value.refusal, 'string', ['code', 'message'])) &&
  isAction(value.action);

export const serializeEntry = ({ isImmediate, ...entry }: QueuedAction) =>
  JSON.stringify({ version: formatVersion, entry });

/** Returns undefined for a row that this release can't read. */
export function parseEntry(text: string) {
  const row = parseJson(text);
  return isRecord(row) && row.version === formatVersion && isEntry(row.entry)
    ? row.entry
    : undefined;
}

export const getPendingEntries = (entries: QueuedAction[], matchdayId: string) =>
  entries.filter((entry) => entry.matchdayId === matchdayId && !entry.refusal);

/** A stuck entry is still retried, but the user is offered Retry and Discard. */
export const isStuck = (entry: QueuedAction) =>
  !entry.refusal && entry.attemptCount >= stuckAttemptCount;
