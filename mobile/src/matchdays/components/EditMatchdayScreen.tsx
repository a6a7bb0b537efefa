import { canEditMatchday } from '@fullside/core';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryState, Screen } from '../../components/ui';
import { useMatchday } from '../../sync';
import { EditMatchdayForm } from './EditMatchdayForm';

export function EditMatchdayScreen({ matchdayId }: { matchdayId: string }) {
  const { t } = useTranslation();
  const query = useMatchday(matchdayId);
  const matchday = query.data;
  const isAdmin = matchday?.viewer.role === 'admin';
  if (isAdmin && canEditMatchday(matchday)) return <EditMatchdayForm matchday={matchday} />;

  return (
    <Screen title={t('matchdays.edit.title')}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon="lock-closed-outline"
            title={t('common.notFoundTitle')}
            body={t(isAdmin ? 'refusal.edit_closed' : 'refusal.admin_only')}
          />
        )}
      </QueryState>
    </Screen>
  );
}
