import type { Matchday } from '@fullside/core/wire';
import type { QueryClient } from '@tanstack/react-query';
import { api, ApiError, getSession } from '../../api';
import { getMatchdayQuery } from '../cache/matchday-query';
import { getActionRoute } from './actions';
import type { QueuedAction } from './entry';

export type SendResult =
  | { status: 'committed' }
  /** Committed, but the server answered 409 `spots_full`. */
  | { status: 'waitlisted'; error: ApiError }
  | { status: 'refused'; error: ApiError };

/** A 401 is not final: the entry is sent again after the same user has signed in. */
const isFinalError = (error: unknown): error is ApiError =>
  error instanceof ApiError && !error.isTransient && error.status !== 401;

function returnFinalError(error: unknown) {
  if (isFinalError(error)) return error;
  throw error;
}

function requestAction(userId: string, entry: QueuedAction) {
  const { id, matchdayId, action, isImmediate, isCorrection } = entry;
  const [method, path] = getActionRoute(matchdayId, action);
  const body = isImmediate || isCorrection ? action.body : { ...action.body, queued: true };
  return api[method]<Matchday>(path, body, { userId, headers: { 'Idempotency-Key': id } });
}

/**
 * Sends `entry` once. If the server commits it, the cached matchday includes it on return. Rejects
 * if the entry has to be sent again.
 */
export async function sendEntry(
  queryClient: QueryClient,
  userId: string,
  entry: QueuedAction,
): Promise<SendResult> {
  const matchdayQuery = getMatchdayQuery(entry.matchdayId);
  const { queryKey } = matchdayQuery;
  const dataBefore = queryClient.getQueryData(queryKey);

  const response = await requestAction(userId, entry).catch(returnFinalError);
  const isError = response instanceof ApiError;
  if (isError && response.code !== 'spots_full') return { status: 'refused', error: response };

  // The fetch below would otherwise use the next account's token.
  if (getSession()?.user.id !== userId) throw new Error('userId is no longer signed in.');
  // A fetch that is still in flight may have read the matchday before this commit.
  await queryClient.cancelQueries({ queryKey, exact: true });
  const mayBeReplay = entry.attemptCount > 0;
  const mayBeOutdated = mayBeReplay || queryClient.getQueryData(queryKey) !== dataBefore;
  if (isError || mayBeOutdated) {
    await queryClient.query({ ...matchdayQuery, staleTime: 0 }).catch(returnFinalError);
  } else {
    queryClient.setQueryData(queryKey, response);
  }
  return isError ? { status: 'waitlisted', error: response } : { status: 'committed' };
}
