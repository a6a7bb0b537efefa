import { randomUUID } from 'node:crypto';
import {
  applyFixtureResult,
  applyPlay,
  clearFixtureResult,
  getOpeningMatchups,
  Refusal,
  requireFixture,
  type PlayAction,
} from '@fullside/core';
import type { FixtureResultBody, StartMatchdayBody } from '@fullside/core/wire';
import { announceVotingOpened } from '../awards';
import type { Change } from '../db';
import type { Member } from '../http';
import { changeSheet, toViewerMatchday, type SheetRule } from '../sheet';
import { loadUndoneEventIds, recordUndoneEvents } from './undone-events';

type ActionOf<Type> = Extract<PlayAction, { type: Type }>;

/** Applies `rule` to the matchday of the request's path, and runs what follows from its games. */
async function changeGames(change: Change, member: Member, rule: SheetRule) {
  if (!member.matchdayId) throw new Refusal('not_found');
  const sheet = await changeSheet(change, member.matchdayId, rule);
  return toViewerMatchday(member, sheet);
}

export function performAction(change: Change, member: Member, action: PlayAction) {
  return changeGames(change, member, (sheet) => applyPlay(sheet, action, change.now));
}

export function startMatchday(change: Change, member: Member, body: StartMatchdayBody) {
  return changeGames(change, member, (sheet) => {
    const fixtureIds =
      sheet.state === 'locked'
        ? getOpeningMatchups(sheet).map((_, index) => body.fixtureIds?.[index] ?? randomUUID())
        : body.fixtureIds;
    return applyPlay(sheet, { type: 'start', body: { ...body, fixtureIds } }, change.now);
  });
}

export async function finishMatchday(change: Change, member: Member) {
  const matchday = await performAction(change, member, { type: 'finish' });
  await announceVotingOpened(change, matchday);
  return matchday;
}

/** An add that arrives after its undo changes nothing. */
export function putEvent(change: Change, member: Member, action: ActionOf<'putEvent'>) {
  return changeGames(change, member, async (sheet) => {
    const undoneIds = await loadUndoneEventIds(change.db, action.fixtureId);
    return undoneIds.has(action.eventId) ? sheet : applyPlay(sheet, action, change.now);
  });
}

export async function deleteEvent(change: Change, member: Member, action: ActionOf<'deleteEvent'>) {
  const matchday = await performAction(change, member, action);
  await recordUndoneEvents(change.db, action.fixtureId, [action.eventId]);
  return matchday;
}

export async function saveFixtureResult(
  change: Change,
  member: Member,
  fixtureId: string,
  body: FixtureResultBody,
) {
  const matchday = await changeGames(change, member, async (sheet) => {
    const undoneIds = await loadUndoneEventIds(change.db, fixtureId);
    const events = body.events.filter(({ id }) => !undoneIds.has(id));
    return applyFixtureResult(sheet, fixtureId, { ...body, events }, change.now);
  });
  await recordUndoneEvents(change.db, fixtureId, body.deletedEventIds);
  return matchday;
}

export function deleteFixtureResult(change: Change, member: Member, fixtureId: string) {
  return changeGames(change, member, async (sheet) => {
    const eventIds = requireFixture(sheet, fixtureId).events.map(({ id }) => id);
    await recordUndoneEvents(change.db, fixtureId, eventIds);
    return clearFixtureResult(sheet, fixtureId, change.now);
  });
}
