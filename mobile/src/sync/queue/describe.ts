import { findPlayer } from '@fullside/core';
import type { EventBody, Fixture, Matchday } from '@fullside/core/wire';
import { i18n } from '../../i18n';
import type { MatchdayAction } from './actions';

type Sides = Pick<Fixture, 'homeTeamId' | 'awayTeamId'>;

/**
 * Returns a function that describes one of a matchday's unsent `actions`. Teams, fixtures and events
 * are also looked up in `actions`, because the server never received those.
 */
export function createActionDescriber(matchday: Matchday | undefined, actions: MatchdayAction[]) {
  const teams = [
    ...actions.flatMap((action) => (action.type === 'lock' ? (action.body.teams ?? []) : [])),
    ...(matchday?.teams ?? []),
  ];
  const fixtures = [
    ...actions.flatMap((action) => (action.type === 'addFixture' ? action.body : [])),
    ...(matchday?.fixtures ?? []),
  ];
  const events = [
    ...actions.flatMap((action) =>
      action.type === 'putEvent' ? { ...action.body, id: action.eventId } : [],
    ),
    ...(matchday?.fixtures.flatMap((fixture) => fixture.events) ?? []),
  ];

  const getTeamName = (teamId?: string) => teams.find(({ id }) => id === teamId)?.name;

  /** Falls back to the team, for a goal without a scorer. */
  const getName = (membershipId: string | null = null, teamId?: string) =>
    (matchday && findPlayer(matchday, membershipId)?.displayName) ??
    getTeamName(teamId) ??
    i18n.t('sync.actions.unknownPlayer');

  function describeEvent({ type, playerId, teamId, assistId }: EventBody) {
    const name = getName(playerId, teamId);
    return assistId
      ? i18n.t('sync.actions.assistedGoal', { name, assist: getName(assistId) })
      : i18n.t(`sync.actions.${type}`, { name });
  }

  function appendSides(action: string, sides?: Sides) {
    const home = getTeamName(sides?.homeTeamId);
    const away = getTeamName(sides?.awayTeamId);
    return home && away ? i18n.t('sync.actions.inGame', { action, home, away }) : action;
  }

  return function describeAction(action: MatchdayAction): string {
    switch (action.type) {
      case 'answer':
        return i18n.t(`sync.actions.${action.body.status}`, {
          name: getName(action.body.membershipId),
        });
      case 'lock':
      case 'start':
      case 'finish':
        return i18n.t(`sync.actions.${action.type}`);
      case 'addFixture':
        return appendSides(i18n.t('sync.actions.addFixture'), action.body);
      case 'startFixture':
      case 'finishFixture': {
        const fixture = fixtures.find(({ id }) => id === action.fixtureId);
        return appendSides(i18n.t(`sync.actions.${action.type}`), fixture);
      }
      case 'putEvent': {
        const event = describeEvent(action.body);
        const firstPut = actions.find(
          (other) => other.type === 'putEvent' && other.eventId === action.eventId,
        );
        return firstPut === action ? event : i18n.t('sync.actions.edit', { event });
      }
      case 'deleteEvent': {
        const event = events.find(({ id }) => id === action.eventId);
        return event
          ? i18n.t('sync.actions.undo', { event: describeEvent(event) })
          : i18n.t('sync.actions.undoUnknown');
      }
    }
  };
}
