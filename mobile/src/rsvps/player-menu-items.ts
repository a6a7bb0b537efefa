import { findPlayerTeam, getLockedTeams, isCheckInOpen, standingOf } from '@fullside/core';
import type { Matchday, Player } from '@fullside/core/wire';
import { useTranslation } from 'react-i18next';
import { requestConfirmation, type MenuItem } from '../components/ui';
import { changeRoster, removeGuest, setCheckIn } from './api';
import { useMatchdayMutation } from './hooks';
import { useAnswer } from './useAnswer';

/** In and Out on a player's behalf, while answers are open. */
export function useAnswerItems(matchday: Matchday, { membershipId }: Player) {
  const { t } = useTranslation();
  const { isIn, isOut, answerIn, answerOut } = useAnswer(matchday, membershipId);
  const items: MenuItem[] = [];
  if (matchday.state !== 'open') return items;

  if (!isIn)
    items.push({
      title: t('rsvps.player.answerIn'),
      icon: 'checkmark-circle-outline',
      onPress: answerIn,
    });
  if (!isOut)
    items.push({
      title: t('rsvps.player.answerOut'),
      icon: 'close-circle-outline',
      onPress: answerOut,
    });
  return items;
}

export function useCheckInItems(
  matchday: Matchday,
  { membershipId }: Player,
  now: Date,
): MenuItem[] {
  const { t } = useTranslation();
  const checkIn = useMatchdayMutation(matchday.id, setCheckIn);
  const standing = standingOf(matchday, membershipId);
  if (standing?.status !== 'in' || standing.rsvp.noShow || !isCheckInOpen(matchday, now)) return [];

  const isCheckedIn = standing.rsvp.checkedInAt !== null;
  return [
    {
      title: t(isCheckedIn ? 'rsvps.player.undoCheckIn' : 'rsvps.checkIn'),
      icon: 'location-outline',
      onPress: () => checkIn.mutate({ membershipId, checkedIn: !isCheckedIn }),
    },
  ];
}

/** One item for each team that the player can be added or moved to. */
export function useTeamItems(matchday: Matchday, { membershipId }: Player): MenuItem[] {
  const { t } = useTranslation();
  const roster = useMatchdayMutation(matchday.id, changeRoster);
  const currentTeam = findPlayerTeam(matchday, membershipId);
  return getLockedTeams(matchday)
    .filter((team) => team !== currentTeam)
    .map((team) => ({
      title: t(currentTeam ? 'rsvps.player.moveTo' : 'rsvps.player.addTo', { team: team.name }),
      icon: 'shirt-outline',
      onPress: () => roster.mutate({ type: 'assign', membershipId, teamId: team.id }),
    }));
}

export function useNoShowItems(
  matchday: Matchday,
  { membershipId, displayName }: Player,
): MenuItem[] {
  const { t } = useTranslation();
  const roster = useMatchdayMutation(matchday.id, changeRoster);
  const standing = standingOf(matchday, membershipId);
  const setNoShow = (noShow: boolean) => roster.mutate({ type: 'noShow', membershipId, noShow });

  async function markNoShow() {
    // Clearing the mark does not restore finished fixtures' lineups, so that case asks first.
    const isReversible = matchday.fixtures.every((fixture) => fixture.state !== 'done');
    const confirmed =
      isReversible ||
      (await requestConfirmation({
        title: t('rsvps.player.noShowTitle', { name: displayName }),
        body: t('rsvps.player.noShowBody'),
        confirmLabel: t('rsvps.player.noShow'),
        danger: true,
      }));
    if (confirmed) setNoShow(true);
  }

  if (matchday.state === 'open' || standing?.status !== 'in') return [];
  if (standing.rsvp.noShow)
    return [
      {
        title: t('rsvps.player.undoNoShow'),
        icon: 'walk-outline',
        onPress: () => setNoShow(false),
      },
    ];
  return [
    {
      title: t('rsvps.player.noShow'),
      icon: 'alert-circle-outline',
      onPress: () => void markNoShow(),
    },
  ];
}

/** A guest can always be removed. A member can be removed after lock, when Out is closed. */
export function useRemoveItems(
  matchday: Matchday,
  { membershipId, displayName, isGuest }: Player,
): MenuItem[] {
  const { t } = useTranslation();
  const roster = useMatchdayMutation(matchday.id, changeRoster);
  const guestRemoval = useMatchdayMutation(matchday.id, removeGuest);

  async function removePlayer() {
    const confirmed = await requestConfirmation({
      title: t('rsvps.player.removeTitle', { name: displayName }),
      body: t(isGuest ? 'rsvps.player.removeGuestBody' : 'rsvps.player.removeBody'),
      confirmLabel: t('rsvps.player.removeConfirm'),
      danger: true,
    });
    if (!confirmed) return;
    if (isGuest) guestRemoval.mutate(membershipId);
    else roster.mutate({ type: 'remove', membershipId });
  }

  const isOnRoster =
    matchday.state !== 'open' && standingOf(matchday, membershipId)?.status === 'in';
  if (!isGuest && !isOnRoster) return [];
  return [
    {
      title: t(isGuest ? 'rsvps.player.removeGuest' : 'rsvps.player.remove'),
      icon: 'person-remove-outline',
      danger: true,
      onPress: () => void removePlayer(),
    },
  ];
}
