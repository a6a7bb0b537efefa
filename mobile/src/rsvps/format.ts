import {
  countCalendarDays,
  formatKickoff,
  getLockedTeams,
  getZoneCity,
  listPresentPlayers,
} from '@fullside/core';
import type { Matchday } from '@fullside/core/wire';
import { i18n } from '../i18n';
import { getDeviceTimeZone } from '../lib';

export function formatRelativeDay({ startsAt, timeZone }: Matchday, now: Date) {
  const dayCount = countCalendarDays(now, startsAt, timeZone);
  if (dayCount < 0) return i18n.t('rsvps.daysAgo', { count: -dayCount });
  if (dayCount === 0) return i18n.t('rsvps.today');
  if (dayCount === 1) return i18n.t('rsvps.tomorrow');
  return i18n.t('rsvps.inDays', { count: dayCount });
}

/** "Lisbon time", or null when the kickoff reads the same in the device's time zone. */
export function formatZoneNote({ startsAt, timeZone }: Matchday) {
  if (formatKickoff(startsAt, timeZone) === formatKickoff(startsAt, getDeviceTimeZone()))
    return null;
  return i18n.t('rsvps.zoneNote', { city: getZoneCity(timeZone) });
}

/** "8 of 10 in" while answers are open, and "10 playing" once there are teams. */
export function formatPlayerCount(matchday: Matchday) {
  const { confirmed, spotLimit } = matchday;
  const teams = getLockedTeams(matchday);
  if (teams.length === 0)
    return i18n.t('rsvps.meter.taken', { count: confirmed.length, limit: spotLimit });
  const players = teams.flatMap((team) => listPresentPlayers(matchday, team));
  return i18n.t('rsvps.meter.playing', { count: players.length });
}
