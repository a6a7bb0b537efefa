import { shouldAnnounceCancellation, formatKickoff } from '@fullside/core';
import type { Matchday } from '@fullside/core/wire';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../api';
import { Row, Rows, Sheet } from '../../components/ui';
import { useMatchday } from '../../sync';
import { CancelReasonSheet } from './CancelReasonSheet';

function getHintKey(matchday: Matchday, now: Date) {
  if (matchday.state === 'live') return 'liveHint';
  return shouldAnnounceCancellation(matchday, now) ? 'announcedHint' : 'unannouncedHint';
}

/** Offers to move the matchday, and only then asks for the reason to cancel it. */
export function CancelSheet({ matchdayId, onClose }: { matchdayId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const matchday = useMatchday(matchdayId).data;
  const [step, setStep] = useState<'choice' | 'reason'>('choice');
  if (!matchday) return null;

  const kickoff = formatKickoff(matchday.startsAt, matchday.timeZone);
  const subtitle = t('matchdays.cancel.subtitle', { kickoff, venue: matchday.venue });
  if (step === 'reason')
    return <CancelReasonSheet matchday={matchday} subtitle={subtitle} onClose={onClose} />;

  function openEditScreen() {
    onClose();
    navigation.navigate('EditMatchday', { matchdayId });
  }

  return (
    <Sheet title={t('matchdays.cancel.title')} subtitle={subtitle} onClose={onClose}>
      <Rows>
        <Row
          icon="calendar-outline"
          title={t('matchdays.cancel.move')}
          subtitle={t('matchdays.cancel.moveHint')}
          onPress={openEditScreen}
        />
        <Row
          danger
          icon="close-circle-outline"
          title={t('matchdays.cancel.proceed')}
          subtitle={t(`matchdays.cancel.${getHintKey(matchday, now)}`)}
          onPress={() => setStep('reason')}
        />
      </Rows>
    </Sheet>
  );
}
