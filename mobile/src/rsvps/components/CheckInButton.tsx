import { isCheckInOpen } from '@fullside/core';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui';
import { setCheckIn } from '../api';
import { useMatchdayMutation } from '../hooks';
import { findPendingAnswer } from '../viewer-status';
import type { MatchdayProps } from './matchday-props';

/** Renders only while the viewer can check in. */
export function CheckInButton({ matchday, now }: MatchdayProps) {
  const { t } = useTranslation();
  const checkIn = useMatchdayMutation(matchday.id, setCheckIn);
  const viewerId = matchday.viewer.membershipId;
  const rsvp = matchday.confirmed.find(({ membershipId }) => membershipId === viewerId);
  const isExpected = rsvp && !rsvp.checkedInAt && !rsvp.cantCome && !rsvp.noShow;
  if (!isExpected || findPendingAnswer(matchday, viewerId) || !isCheckInOpen(matchday, now))
    return null;

  return (
    <Button
      icon="location-outline"
      label={t('rsvps.checkIn')}
      loading={checkIn.isPending}
      onPress={() => checkIn.mutate({ checkedIn: true })}
    />
  );
}
