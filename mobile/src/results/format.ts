import { type GameSummary, type ResultSummary, type TeamStanding } from '@fullside/core';
import type { Matchday } from '@fullside/core/wire';
import { i18n } from '../i18n';
import { formatFullDate, formatGoalDifference } from '../lib';

/** Shortens "Ana Sofia Ribeiro" to "Ana R.". A last word that is not capitalized is no surname. */
export const abbreviateName = (name: string) =>
  name.replace(/^(\S+) (?:.* )?(\p{Lu})\S+$/u, '$1 $2.');

/** Abbreviates only a name that would not fit a podium's column. */
export const abbreviateLongName = (name: string) =>
  name.length > 18 ? abbreviateName(name) : name;

const preventWrapping = (text: string) => text.replaceAll(' ', '\u00a0');

/** Returns one person's full name, or up to `maxCount` abbreviated ones: "Ana R., Bruno F. +2". */
export function formatNames(people: { displayName: string }[], maxCount: number) {
  const names = people
    .slice(0, maxCount)
    .map(({ displayName }) =>
      people.length > 1 ? preventWrapping(abbreviateName(displayName)) : displayName,
    )
    .join(', ');
  const count = people.length - maxCount;
  return count > 0 ? i18n.t('results.moreNames', { names, count }) : names;
}

export const formatMatchdayDate = ({ startsAt, timeZone }: Matchday) =>
  formatFullDate(startsAt, timeZone);

export const formatScoreLine = ({ fixture: { homeScore, awayScore }, teams }: GameSummary) =>
  i18n.t('results.scoreLine', {
    home: teams.home.name,
    away: teams.away.name,
    homeScore,
    awayScore,
  });

/** Names the team that an admin picked after a drawn knockout game, if there is one. */
export function formatAdvancingTeam({ fixture, teams }: GameSummary) {
  const team = [teams.home, teams.away].find(({ id }) => id === fixture.winnerTeamId);
  return team && i18n.t('results.advances', { team: team.name });
}

/** Whether a team's name is too long to fit beside the score on a narrow screen. */
export const hasLongTeamName = ({ teams }: GameSummary) =>
  Math.max(teams.home.name.length, teams.away.name.length) > 8;

export const formatDayTotals = ({ games, goalCount }: ResultSummary) =>
  [
    i18n.t('count.games', { count: games.length }),
    i18n.t('count.goals', { count: goalCount }),
  ].join(' · ');

export function formatStanding(standing: ResultSummary['standings'][number]) {
  const { rank, team, points, wins, draws, losses } = standing;
  return i18n.t('results.table.row', {
    rank,
    team: team.name,
    points: i18n.t('count.shortPoints', { count: points }),
    record: i18n.t('results.record', { wins, draws, losses }),
  });
}

export const standingColumns = ['wins', 'draws', 'losses', 'goalDifference', 'points'] as const;

export function formatStandingCell(
  standing: TeamStanding,
  column: (typeof standingColumns)[number],
) {
  const value = standing[column];
  return column === 'goalDifference' ? formatGoalDifference(value) : String(value);
}
