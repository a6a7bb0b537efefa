import { hasLockedTeams } from '@fullside/core';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryState } from '../../components/ui';
import { useMatchday } from '../../sync';
import { useRatings } from '../hooks';
import { LockedTeams } from './LockedTeams';
import { MatchdayButton } from './MatchdayButton';
import { TeamBuilder } from './TeamBuilder';
import { TeamsFrame } from './TeamsFrame';

export function TeamsScreen({ matchdayId }: { matchdayId: string }) {
  const { t } = useTranslation();
  const query = useMatchday(matchdayId);
  const ratings = useRatings(matchdayId);
  const matchday = query.data;

  if (matchday && hasLockedTeams(matchday))
    return (
      <LockedTeams matchday={matchday} ratings={ratings.isEnabled ? ratings.data : undefined} />
    );
  if (matchday && ratings.isEnabled && ratings.data)
    return <TeamBuilder matchday={matchday} ratings={ratings.data} />;

  return (
    <TeamsFrame matchday={matchday}>
      <QueryState<unknown> query={ratings.isEnabled ? ratings : query}>
        {() => (
          <EmptyState
            icon="shirt-outline"
            title={t(matchday?.state === 'cancelled' ? 'teams.cancelled' : 'teams.notOut.title')}
            body={matchday?.state === 'cancelled' ? undefined : t('teams.notOut.body')}
          >
            <MatchdayButton matchdayId={matchdayId} label={t('teams.openMatchday')} />
          </EmptyState>
        )}
      </QueryState>
    </TeamsFrame>
  );
}
