import {
  countFreeSpots,
  findPlayer,
  findPlayerTeam,
  formatShortTime,
  getCheckInWindow,
  priorityUntil,
  standingOf,
} from '@fullside/core';
import type { Matchday, Rsvp } from '@fullside/core/wire';
import type { IconName, Tint } from '../components/ui';
import { i18n } from '../i18n';
import { joinParts } from '../lib';
import type { OptimisticMatchday } from '../sync';

type ViewerStatus = { tint: Tint; icon: IconName; title: string; body: string };

const styles = {
  pending: { tint: 'accent', icon: 'cloud-upload-outline' },
  unanswered: { tint: 'accent', icon: 'help-circle-outline' },
  in: { tint: 'good', icon: 'checkmark-circle-outline' },
  inNoTeam: { tint: 'accent', icon: 'shirt-outline' },
  waitlist: { tint: 'accent', icon: 'hourglass-outline' },
  out: { tint: 'muted', icon: 'close-circle-outline' },
  closed: { tint: 'muted', icon: 'lock-closed-outline' },
  cantCome: { tint: 'bad', icon: 'close-circle-outline' },
  noShow: { tint: 'bad', icon: 'alert-circle-outline' },
  draft: { tint: 'muted', icon: 'eye-off-outline' },
  cancelled: { tint: 'bad', icon: 'ban-outline' },
  finished: { tint: 'accent', icon: 'flag-outline' },
} as const;

function getStaticStatus(
  kind: 'inNoTeam' | 'out' | 'closed' | 'cantCome' | 'noShow' | 'draft' | 'cancelled' | 'finished',
): ViewerStatus {
  return {
    ...styles[kind],
    title: i18n.t(`rsvps.status.${kind}`),
    body: i18n.t(`rsvps.status.${kind}Body`),
  };
}

/** The status of the player's latest answer that is still in this device's queue. */
export function findPendingAnswer({ pending }: OptimisticMatchday, membershipId: string) {
  const answers = pending.filter((action) => action.type === 'answer');
  return answers.filter(({ body }) => body.membershipId === membershipId).at(-1)?.body.status;
}

/** The end of the priority window as text, or null once it has passed. */
export function formatPriorityEnd(matchday: Matchday, now: Date) {
  const priorityEnd = priorityUntil(matchday, now);
  return priorityEnd && formatShortTime(priorityEnd, matchday.timeZone, now);
}

const isViewerRegular = (matchday: Matchday) =>
  findPlayer(matchday, matchday.viewer.membershipId)?.isRegular;

function getUnansweredBody(matchday: Matchday, now: Date) {
  const time = formatPriorityEnd(matchday, now);
  if (time && !isViewerRegular(matchday))
    return i18n.t('rsvps.status.unansweredPriority', { time });
  if (countFreeSpots(matchday) === 0) return i18n.t('rsvps.status.unansweredFull');
  if (time) return i18n.t('rsvps.status.unansweredRegular', { time });
  return i18n.t('rsvps.status.unansweredFree');
}

function getWaitlistBody(matchday: Matchday, now: Date) {
  if (matchday.state !== 'open') return i18n.t('rsvps.status.waitlistLocked');
  const time = formatPriorityEnd(matchday, now);
  if (time && !isViewerRegular(matchday)) return i18n.t('rsvps.status.waitlistPriority', { time });
  return i18n.t('rsvps.status.waitlistFull');
}

function getUnassignedStatus({ tournament, teams, viewer }: Matchday): ViewerStatus {
  const status = getStaticStatus('inNoTeam');
  const squad = tournament?.squads.find((entry) =>
    entry.membershipIds.includes(viewer.membershipId),
  );
  if (!squad || teams.some((team) => team.squadId === squad.id)) return status;
  return { ...status, body: i18n.t('rsvps.status.squadNotPlaying', { team: squad.name }) };
}

function getConfirmedStatus(matchday: Matchday, rsvp: Rsvp, now: Date): ViewerStatus {
  const team = findPlayerTeam(matchday, rsvp.membershipId);
  if (!team && matchday.state !== 'open') return getUnassignedStatus(matchday);

  const { startsAt, timeZone } = matchday;
  const admin = findPlayer(matchday, rsvp.answeredBy);
  const opensAt = getCheckInWindow(matchday)?.opensAt;
  const sentences = [
    team
      ? i18n.t('rsvps.status.inTeam', { team: team.name })
      : i18n.t('rsvps.status.inBody', { time: formatShortTime(startsAt, timeZone, now) }),
    admin && i18n.t('rsvps.status.answeredBy', { name: admin.displayName }),
    rsvp.checkedInAt && i18n.t('rsvps.status.checkedIn'),
    opensAt &&
      now < opensAt &&
      i18n.t('rsvps.status.checkInOpens', { time: formatShortTime(opensAt, timeZone, now) }),
  ];
  return { ...styles.in, title: i18n.t('rsvps.status.in'), body: joinParts(sentences, ' ') };
}

/** Whether the viewer is playing and, if not, the reason and what happens next. */
export function getViewerStatus(matchday: OptimisticMatchday, now: Date): ViewerStatus {
  const { state, viewer, cancelReason } = matchday;
  if (state === 'cancelled' && cancelReason)
    return { ...getStaticStatus(state), body: cancelReason };
  if (state === 'draft' || state === 'cancelled' || state === 'finished')
    return getStaticStatus(state);

  const pendingAnswer = findPendingAnswer(matchday, viewer.membershipId);
  if (pendingAnswer) {
    const title = i18n.t(`rsvps.status.${pendingAnswer === 'in' ? 'pendingIn' : 'pendingOut'}`);
    return { ...styles.pending, title, body: i18n.t('rsvps.status.pendingBody') };
  }

  const standing = standingOf(matchday, viewer.membershipId);
  if (standing?.rsvp.noShow) return getStaticStatus('noShow');
  if (standing?.rsvp.cantCome) return getStaticStatus('cantCome');
  if (standing?.status === 'in') return getConfirmedStatus(matchday, standing.rsvp, now);
  if (standing?.status === 'waitlist') {
    const title = i18n.t('rsvps.status.waitlist', { count: standing.position, ordinal: true });
    return { ...styles.waitlist, title, body: getWaitlistBody(matchday, now) };
  }
  if (state !== 'open') {
    const closed = getStaticStatus('closed');
    return standing ? { ...getStaticStatus('out'), body: closed.body } : closed;
  }
  if (standing) return getStaticStatus('out');
  const title = i18n.t('rsvps.status.unanswered');
  return { ...styles.unanswered, title, body: getUnansweredBody(matchday, now) };
}
