import {
  findPlayer,
  formatKickoff,
  getDisplayName,
  getLockedTeams,
  listPresentPlayers,
  priorityUntil,
} from '@fullside/core';
import type { Matchday } from '@fullside/core/wire';
import { i18n } from '../i18n';
import { joinParts } from '../lib';
import { buildPublicUrl } from '../services';

function formatNumberedList(matchday: Matchday, title: string, list: { membershipId: string }[]) {
  const lines = list.map(({ membershipId }, index) => {
    const name = getDisplayName(matchday, membershipId);
    const isGuest = findPlayer(matchday, membershipId)?.isGuest;
    return `${index + 1}. ${isGuest ? i18n.t('rsvps.sharedList.guest', { name }) : name}`;
  });
  return [title, ...lines].join('\n');
}

function formatPlayerLists(matchday: Matchday) {
  const { confirmed, spotLimit } = matchday;
  const teams = getLockedTeams(matchday);
  if (teams.length > 0) {
    return teams.map((team) =>
      formatNumberedList(matchday, team.name, listPresentPlayers(matchday, team)),
    );
  }
  const title = i18n.t('rsvps.sharedList.confirmed', { total: confirmed.length, limit: spotLimit });
  return [formatNumberedList(matchday, title, confirmed)];
}

/** The matchday as plain text for a chat. With `inviteCode`, its link also admits newcomers. */
export function formatSharedList(matchday: Matchday, now: Date, inviteCode?: string | null) {
  const { id, groupName, startsAt, timeZone, venue, waitlist, state } = matchday;
  const url = buildPublicUrl(`/matchday/${id}${inviteCode ? `?invite=${inviteCode}` : ''}`);
  const priorityEnd = state === 'open' && priorityUntil(matchday, now);
  const paragraphs = [
    [groupName, formatKickoff(startsAt, timeZone), venue].join('\n'),
    ...formatPlayerLists(matchday),
    waitlist.length > 0 && formatNumberedList(matchday, i18n.t('rsvps.lists.waitlist'), waitlist),
    priorityEnd &&
      i18n.t('rsvps.sharedList.priority', { time: formatKickoff(priorityEnd, timeZone) }),
    state === 'open' ? i18n.t('rsvps.sharedList.answerLink', { url }) : url,
  ];
  return joinParts(paragraphs, '\n\n');
}
