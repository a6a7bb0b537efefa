import { useTranslation } from 'react-i18next';
import { getErrorCode, useNow } from '../../api';
import { QueryState, Screen } from '../../components/ui';
import { useSettledMatchday } from '../hooks';
import { JoinOffer } from './JoinOffer';
import { MatchdayDetail } from './MatchdayDetail';

export function MatchdayScreen({ matchdayId, invite }: { matchdayId: string; invite?: string }) {
  const { t } = useTranslation();
  const now = useNow();
  const query = useSettledMatchday(matchdayId, now);

  if (getErrorCode(query.error) === 'not_found')
    return <JoinOffer matchdayId={matchdayId} invite={invite} />;
  if (query.data) return <MatchdayDetail matchday={query.data} now={now} />;
  return (
    <Screen title={t('rsvps.title')}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
