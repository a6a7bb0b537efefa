import { getDisplayName, standingOf, type Standing } from '@fullside/core';
import type { Matchday } from '@fullside/core/wire';
import { requestConfirmation } from '../components/ui';
import { i18n } from '../i18n';
import { useEnqueue } from '../sync';

/** Asks only if a waiting player would take over the spot or waitlist position. */
async function confirmOut(matchday: Matchday, { rsvp, status, position }: Standing) {
  const { waitlist, viewer } = matchday;
  const successor = status === 'in' ? waitlist[0] : waitlist[position];
  if (!successor) return true;

  const suffix = rsvp.membershipId === viewer.membershipId ? '' : 'ForOther';
  return requestConfirmation({
    title: i18n.t(`rsvps.confirmOut.${status === 'in' ? 'title' : 'waitlistTitle'}${suffix}`, {
      name: getDisplayName(matchday, rsvp.membershipId),
    }),
    body:
      status === 'in'
        ? i18n.t('rsvps.confirmOut.body', {
            count: waitlist.length,
            name: getDisplayName(matchday, successor.membershipId),
          })
        : i18n.t('rsvps.confirmOut.waitlistBody'),
    confirmLabel: i18n.t('rsvps.confirmOut.confirm'),
    cancelLabel: i18n.t('rsvps.confirmOut.cancel'),
    danger: true,
  });
}

/** Queues In or Out for a player, by default the viewer. Repeating an answer is a no-op. */
export function useAnswer(matchday: Matchday, playerId?: string) {
  const enqueue = useEnqueue(matchday.id);
  const membershipId = playerId ?? matchday.viewer.membershipId;
  const standing = standingOf(matchday, membershipId);
  const isOut = standing?.status === 'out';
  const isIn = standing !== undefined && !isOut;

  function answerIn() {
    if (!isIn) enqueue({ type: 'answer', body: { membershipId, status: 'in' } });
  }

  async function answerOut() {
    if (isOut || (standing && !(await confirmOut(matchday, standing)))) return;
    enqueue({ type: 'answer', body: { membershipId, status: 'out' } });
  }

  return { isIn, isOut, answerIn, answerOut: () => void answerOut() };
}
