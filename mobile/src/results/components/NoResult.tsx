import type { Matchday } from '@fullside/core/wire';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../components/ui';

/** Shown in place of the result of a matchday that is unfinished or cancelled. */
export function NoResult({ matchday }: { matchday: Matchday }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCancelled = matchday.state === 'cancelled';
  return (
    <EmptyState
      icon={isCancelled ? 'close-circle-outline' : 'hourglass-outline'}
      title={t(isCancelled ? 'results.unfinished.cancelledTitle' : 'results.unfinished.title')}
      body={isCancelled ? (matchday.cancelReason ?? undefined) : t('results.unfinished.body')}
    >
      <Button
        label={t('results.unfinished.open')}
        onPress={() => navigation.navigate('Matchday', { matchdayId: matchday.id })}
      />
    </EmptyState>
  );
}
