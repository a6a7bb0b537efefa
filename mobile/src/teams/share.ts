import { formatKickoff, getTeamPlayerIds, type DraftTeam, type TeamColor } from '@fullside/core';
import type { Matchday } from '@fullside/core/wire';
import { i18n } from '../i18n';
import { shareText } from '../lib';

const bibSymbols: Record<TeamColor, string> = {
  orange: '🟠',
  blue: '🔵',
  green: '🟢',
  white: '⚪',
};

/** Lists the names alphabetically, because a draft's order follows the ratings. */
function formatTeam({ players }: Matchday, team: DraftTeam) {
  const playerIds = getTeamPlayerIds(team);
  const names = players
    .filter(({ membershipId }) => playerIds.includes(membershipId))
    .map(({ displayName }) => displayName);
  const heading = i18n.t('teams.shareTeam', {
    symbol: bibSymbols[team.color],
    team: team.name,
    count: names.length,
  });
  return [heading, ...names].join('\n');
}

export function shareTeams(matchday: Matchday, teams: DraftTeam[]) {
  const heading = i18n.t('teams.shareHeading', {
    group: matchday.groupName,
    kickoff: formatKickoff(matchday.startsAt, matchday.timeZone),
    venue: matchday.venue,
  });
  void shareText([heading, ...teams.map((team) => formatTeam(matchday, team))].join('\n\n'));
}
