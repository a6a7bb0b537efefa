import type { Matchday } from '@fullside/core/wire';
import { hashKey } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { queryKeys } from '../../api';
import { isRecord } from '../json';

type StoredQuery = PersistedClient['clientState']['queries'][number];

// Android's AsyncStorage can't read a row larger than its 2 MB cursor window.
const maxQueryBytes = 1_500_000;

const matchdayListFields = ['players', 'confirmed', 'waitlist', 'out', 'teams', 'fixtures'];

const isMatchdayQuery = ({ queryKey, queryHash }: StoredQuery) =>
  queryHash === hashKey(queryKeys.matchday(String(queryKey[1])));

const replaceQueries = (client: PersistedClient, queries: StoredQuery[]): PersistedClient => ({
  ...client,
  clientState: { mutations: [], queries },
});

/** When the cache exceeds its limit, queries with a lower priority are left out first. */
function getPriority(query: StoredQuery, queuedMatchdayIds: string[]) {
  if (query.queryHash === hashKey(queryKeys.groups)) return 3;
  if (!isMatchdayQuery(query)) return 1;
  const { id, state } = query.state.data as Matchday;
  if (queuedMatchdayIds.includes(id)) return 3;
  return state === 'finished' || state === 'cancelled' ? 1 : 2;
}

const getByteLength = (json: string) => new TextEncoder().encode(json).length;

function trimQueries(queries: StoredQuery[], queuedMatchdayIds: string[]) {
  const sorted = [...queries].sort(
    (a, b) =>
      getPriority(b, queuedMatchdayIds) - getPriority(a, queuedMatchdayIds) ||
      b.state.dataUpdatedAt - a.state.dataUpdatedAt,
  );
  const kept: StoredQuery[] = [];
  let remainingBytes = maxQueryBytes;
  for (const query of sorted) {
    const byteLength = getByteLength(JSON.stringify(query));
    if (byteLength > remainingBytes) continue;
    remainingBytes -= byteLength;
    kept.push(query);
  }
  return kept;
}

export function serializeCache(client: PersistedClient, queuedMatchdayIds: string[]) {
  const json = JSON.stringify(client);
  if (getByteLength(json) <= maxQueryBytes) return json;
  return JSON.stringify(
    replaceQueries(client, trimQueries(client.clientState.queries, queuedMatchdayIds)),
  );
}

function isValidQuery(query: StoredQuery) {
  if (!isRecord(query) || !Array.isArray(query.queryKey) || !isRecord(query.state)) return false;
  const { data } = query.state;
  if (!isMatchdayQuery(query)) return data !== undefined;
  return (
    isRecord(data) &&
    isRecord(data.viewer) &&
    matchdayListFields.every((name) => Array.isArray(data[name]))
  );
}

/** Restored data is shown at once and refetched on use. The errors of an earlier run don't apply. */
const resetQueryState = (query: StoredQuery): StoredQuery => ({
  ...query,
  state: {
    ...query.state,
    status: 'success',
    error: null,
    fetchFailureReason: null,
    isInvalidated: true,
    // After the device's clock is set back, a future timestamp would outrank fresh data.
    dataUpdatedAt: Math.min(query.state.dataUpdatedAt, Date.now() - 1),
  },
});

/** Skips invalid queries, and throws if `text` is not a stored cache at all. */
export function deserializeCache(text: string) {
  const client = JSON.parse(text) as PersistedClient;
  return replaceQueries(
    client,
    client.clientState.queries.filter(isValidQuery).map(resetQueryState),
  );
}
