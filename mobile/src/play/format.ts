import {
  findPendingFixture,
  findPlayer,
  hasSameSides,
  requireTeam,
  suggestNextGame,
  usesSquads,
  type EventDetails,
  type EventType,
  type FixtureSides,
  type Matchup,
} from '@fullside/core';
import type { Fixture, Matchday } from '@fullside/core/wire';
import { statIcons, type IconName } from '../components/ui';
import { i18n } from '../i18n';

export const eventIcons: Record<EventType, IconName> = {
  goal: statIcons.goals,
  tackle: statIcons.tackles,
  own_goal: 'return-down-back-outline',
};

export const getEventTypeOptions = () =>
  (['goal', 'tackle', 'own_goal'] as const).map((value) => ({
    value,
    label: i18n.t(`play.eventTypes.${value}`),
  }));

export const getTeamOptions = (matchday: Matchday, { homeTeamId, awayTeamId }: FixtureSides) =>
  [homeTeamId, awayTeamId].map((value) => ({ value, label: requireTeam(matchday, value).name }));

const getTeamNames = (matchday: Matchday, { homeTeamId, awayTeamId }: FixtureSides) => ({
  home: requireTeam(matchday, homeTeamId).name,
  away: requireTeam(matchday, awayTeamId).name,
});

/** "Orange v Blue" */
export const formatMatchup = (matchday: Matchday, sides: FixtureSides) =>
  i18n.t('play.matchup', getTeamNames(matchday, sides));

/** "Orange 2, Blue 1", or the matchup before kickoff. */
export function formatScoreLabel(matchday: Matchday, fixture: Fixture) {
  if (fixture.state === 'pending') return formatMatchup(matchday, fixture);
  const { homeScore, awayScore } = fixture;
  return i18n.t('play.scoreLabel', { ...getTeamNames(matchday, fixture), homeScore, awayScore });
}

/** "Goal: Ana", or the team's name for an event without a player. */
export function formatEvent(
  matchday: Matchday,
  event: Pick<EventDetails, 'type' | 'teamId' | 'playerId'>,
) {
  const player =
    findPlayer(matchday, event.playerId)?.displayName ?? requireTeam(matchday, event.teamId).name;
  return i18n.t('play.live.record', { type: i18n.t(`play.eventTypes.${event.type}`), player });
}

/** "07:05", with as many minutes as have passed. */
export function formatClock(totalSeconds: number) {
  const parts = [Math.floor(totalSeconds / 60), totalSeconds % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

export function formatFixtureStatus(matchday: Matchday, fixture: Fixture) {
  if (fixture.winnerTeamId)
    return i18n.t('play.winner.result', { team: requireTeam(matchday, fixture.winnerTeamId).name });
  if (fixture.state === 'pending' && matchday.state === 'finished') return i18n.t('play.notPlayed');
  return i18n.t(`play.fixtureStates.${fixture.state}`);
}

/** What kind of game `matchup` would be, if there is anything to say about it. */
export function describeMatchup(matchday: Matchday, matchup: Matchup) {
  if (usesSquads(matchday))
    return i18n.t(matchup.pairingId ? 'play.matchups.tournament' : 'play.matchups.friendly');
  if (matchday.teams.length === 2) return undefined;

  const suggested = suggestNextGame(matchday);
  if (suggested && hasSameSides(suggested, matchup))
    return i18n.t('play.matchups.staysOn', {
      team: requireTeam(matchday, suggested.homeTeamId).name,
    });
  return findPendingFixture(matchday, matchup) && i18n.t('play.matchups.roundRobin');
}
