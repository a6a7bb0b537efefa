import { getOnlyGame, summarizeResult, type ResultSummary } from '@fullside/core';
import type { Award, Matchday } from '@fullside/core/wire';
import { i18n } from '../i18n';
import {
  formatAdvancingTeam,
  formatDayTotals,
  formatMatchdayDate,
  formatScoreLine,
  formatStanding,
} from '../results';
import { buildPublicUrl } from '../services';

function formatOutcome(summary: ResultSummary) {
  const game = getOnlyGame(summary);
  if (game) return [formatScoreLine(game), formatAdvancingTeam(game)].filter(Boolean).join('\n');
  if (summary.games.length === 0) return i18n.t('results.noGames.title');
  return [formatDayTotals(summary), ...summary.standings.map(formatStanding)].join('\n');
}

function formatScorers({ leaders }: ResultSummary) {
  const scorers = leaders.goals
    .map(({ player, count }) => i18n.t('share.scorer', { name: player.displayName, count }))
    .join(', ');
  return scorers && i18n.t('share.text.scorers', { scorers });
}

const formatAwards = (awards: Award[]) =>
  awards
    .filter(({ winners }) => winners.length > 0)
    .map(({ category, winners }) =>
      i18n.t('share.text.award', {
        category: i18n.t(`awards.category.${category}`),
        names: winners.map((winner) => winner.displayName).join(', '),
      }),
    )
    .join('\n');

/** The result as a message for a group chat. */
export function buildResultText(matchday: Matchday, awards: Award[]) {
  const summary = summarizeResult(matchday);
  const paragraphs = [
    i18n.t('share.text.heading', { group: matchday.groupName, date: formatMatchdayDate(matchday) }),
    formatOutcome(summary),
    formatScorers(summary),
    formatAwards(awards),
    i18n.t('share.text.link', { url: buildPublicUrl(`/matchday/${matchday.id}/result`) }),
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}
