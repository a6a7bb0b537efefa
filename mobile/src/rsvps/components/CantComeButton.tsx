import { standingOf } from '@fullside/core';
import type { Matchday } from '@fullside/core/wire';
import { useTranslation } from 'react-i18next';
import { Button, requestConfirmation } from '../../components/ui';
import { setCantCome } from '../api';
import { useMatchdayMutation } from '../hooks';

export function CantComeButton({ matchday, compact }: { matchday: Matchday; compact: boolean }) {
  const { t } = useTranslation();
  const mutation = useMatchdayMutation(matchday.id, setCantCome);
  const cantCome = standingOf(matchday, matchday.viewer.membershipId)?.rsvp.cantCome;

  async function toggleCantCome() {
    const confirmed =
      cantCome ||
      (await requestConfirmation({
        title: t('rsvps.cantCome.title'),
        body: t('rsvps.cantCome.body'),
        confirmLabel: t('rsvps.cantCome.confirm'),
      }));
    if (confirmed) mutation.mutate({ cantCome: !cantCome });
  }

  return (
    <Button
      compact={compact}
      variant="secondary"
      label={t(cantCome ? 'rsvps.cantCome.undo' : 'rsvps.cantCome.action')}
      loading={mutation.isPending}
      onPress={() => void toggleCantCome()}
    />
  );
}
