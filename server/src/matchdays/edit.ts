import { shouldAnnounceCancellation, applyCancellation, applyMatchdayEdit } from '@fullside/core';
import type { CancelBody, MatchdayPatch } from '@fullside/core/wire';
import type { Change } from '../db';
import { changeSheet, lockGroup } from '../sheet';
import { announceCancellation, announceEdit } from './announce';
import { startSeries, stopSeries, updateSeries } from './series';

export async function editMatchday(
  change: Change,
  groupId: string,
  matchdayId: string,
  { repeatsWeekly, appliesToSeries, ...changes }: MatchdayPatch,
) {
  await lockGroup(change, groupId);
  const sheet = await changeSheet(change, matchdayId, async (before) => {
    const after = applyMatchdayEdit(before, changes, change.now);
    await announceEdit(change, before, after);
    return after;
  });

  if (repeatsWeekly === false) return stopSeries(change, sheet);
  if (appliesToSeries) await updateSeries(change, sheet);
  return repeatsWeekly ? startSeries(change, sheet) : sheet;
}

export async function cancelMatchday(
  change: Change,
  groupId: string,
  matchdayId: string,
  { reason, stopsSeries }: CancelBody,
) {
  await lockGroup(change, groupId);
  const sheet = await changeSheet(change, matchdayId, async (before) => {
    const after = applyCancellation(before, reason);
    if (shouldAnnounceCancellation(before, change.now)) await announceCancellation(change, after);
    return after;
  });
  return stopsSeries ? stopSeries(change, sheet) : sheet;
}

/** Unlike an edit, this also works on a finished or cancelled matchday. */
export async function stopRepeating(change: Change, groupId: string, matchdayId: string) {
  await lockGroup(change, groupId);
  return stopSeries(change, await changeSheet(change, matchdayId));
}
