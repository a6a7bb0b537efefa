import { Refusal } from '../refusals/refusal';
import { findPlayer, updateRsvp } from '../spots';
import type { EventBody, Fixture, MatchdaySheet, MatchEvent } from '../wire';
import { getMatchMinute } from './clock';
import { replaceFixture, requireStartedFixture } from './fixtures';
import {
  calculateScore,
  getEligiblePlayerIds,
  getEventPlayerIds,
  getSideIds,
  isSameEvent,
  requireFixture,
} from './selectors';

const maxEventCount = 500;

function createIneligibleRefusal(sheet: MatchdaySheet, membershipId: string) {
  const player = findPlayer(sheet, membershipId);
  if (!player) return new Refusal('unknown_player');
  return new Refusal('player_not_in_team', { player: player.displayName });
}

/** An event keeps its team while it keeps its player, even if that player has changed sides. */
function resolveTeamId(
  sheet: MatchdaySheet,
  fixture: Fixture,
  body: EventBody,
  stored?: MatchEvent,
) {
  const { teamId, playerId } = body;
  if (teamId) return teamId;
  if (!playerId) throw new Refusal('event_needs_team');
  if (stored?.playerId === playerId) return stored.teamId;

  const playerTeamId =
    fixture.lineup.find(({ membershipId }) => membershipId === playerId)?.teamId ??
    getSideIds(fixture).find((id) => getEligiblePlayerIds(sheet, fixture, id).includes(playerId));
  if (!playerTeamId) throw createIneligibleRefusal(sheet, playerId);
  return playerTeamId;
}

function resolveMinute(fixture: Fixture, body: EventBody, now: Date, stored?: MatchEvent) {
  if (body.minute !== undefined) return body.minute;
  if (stored) return stored.minute;
  // The arrival time of a queued event says nothing about when it happened.
  return fixture.state === 'live' && !body.queued ? getMatchMinute(fixture, now) : null;
}

function validateEvent(sheet: MatchdaySheet, fixture: Fixture, event: MatchEvent) {
  const { type, teamId, playerId, assistId } = event;
  if (!getSideIds(fixture).includes(teamId)) throw new Refusal('unknown_team');
  if (type === 'tackle' && !playerId) throw new Refusal('tackle_needs_player');
  if (assistId && (type !== 'goal' || assistId === playerId)) throw new Refusal('invalid_assist');

  const eligibleIds = getEligiblePlayerIds(sheet, fixture, teamId);
  const ineligibleId = getEventPlayerIds(event).find((id) => !eligibleIds.includes(id));
  if (ineligibleId) throw createIneligibleRefusal(sheet, ineligibleId);
}

/** Sets the events and what derives from them. A picked winner applies only to a draw. */
function setEvents(fixture: Fixture, events: MatchEvent[]): Fixture {
  const score = calculateScore(fixture, events);
  const winnerTeamId = score.homeScore === score.awayScore ? fixture.winnerTeamId : null;
  return { ...fixture, ...score, winnerTeamId, events };
}

/** Adds the event's players who joined the team after kickoff. */
function extendLineup({ lineup }: Fixture, event: MatchEvent) {
  const additions = getEventPlayerIds(event)
    .filter((id) => !lineup.some(({ membershipId }) => membershipId === id))
    .map((membershipId) => ({ membershipId, teamId: event.teamId }));
  return [...lineup, ...additions];
}

/** A player whom `event` names has attended, even if they were marked as a no-show. */
function clearNoShows<Sheet extends MatchdaySheet>(sheet: Sheet, event: MatchEvent): Sheet {
  return getEventPlayerIds(event).reduce(
    (current, membershipId) => updateRsvp(current, membershipId, { noShow: false }),
    sheet,
  );
}

export function putEvent<Sheet extends MatchdaySheet>(
  sheet: Sheet,
  { fixtureId, eventId, body }: { fixtureId: string; eventId: string; body: EventBody },
  now: Date,
): Sheet {
  const fixture = requireStartedFixture(sheet, fixtureId);
  const stored = fixture.events.find(({ id }) => id === eventId);
  const event: MatchEvent = {
    id: eventId,
    fixtureId,
    type: body.type,
    teamId: resolveTeamId(sheet, fixture, body, stored),
    playerId: body.playerId ?? null,
    assistId: body.assistId ?? null,
    minute: resolveMinute(fixture, body, now, stored),
    createdAt: stored?.createdAt ?? now.toISOString(),
  };
  if (stored && isSameEvent(stored, event)) return sheet;
  validateEvent(sheet, fixture, event);

  const events = stored
    ? fixture.events.map((other) => (other === stored ? event : other))
    : [...fixture.events, event];
  if (events.length > maxEventCount) throw new Refusal('too_many_events', { max: maxEventCount });
  return replaceFixture(clearNoShows(sheet, event), {
    ...setEvents(fixture, events),
    lineup: extendLineup(fixture, event),
  });
}

export function deleteEvent<Sheet extends MatchdaySheet>(
  sheet: Sheet,
  { fixtureId, eventId }: { fixtureId: string; eventId: string },
): Sheet {
  const fixture = requireFixture(sheet, fixtureId);
  const events = fixture.events.filter(({ id }) => id !== eventId);
  if (events.length === fixture.events.length) return sheet;
  return replaceFixture(sheet, setEvents(fixture, events));
}
