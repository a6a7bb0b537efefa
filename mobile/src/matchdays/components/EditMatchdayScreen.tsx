import { canEditMatchday } from '@fullside/core';
import { useTranslation } from 'react-i18next';
import { QueryState, Screen, UnavailableState } from '../../components/ui';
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
          <UnavailableState reason={t(isAdmin ? 'refusal.edit_closed' : 'refusal.admin_only')} />
        )}
      </QueryState>
    </Screen>
  );
}
