import { useTranslation } from 'react-i18next';
import { QueryState, Screen, type QueryResult } from '../../components/ui';
import { useGroup } from '../../groups';
import { useMatchdayDefaults } from '../hooks';
import { NewMatchdayForm } from './NewMatchdayForm';

export function NewMatchdayScreen({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const group = useGroup(groupId);
  const defaults = useMatchdayDefaults(groupId);
  if (group.data && defaults.data)
    return <NewMatchdayForm group={group.data} defaults={defaults.data} />;

  const pendingQuery: QueryResult<unknown> = group.data ? defaults : group;
  return (
    <Screen title={t('matchdays.create.title')} subtitle={group.data?.name}>
      <QueryState query={pendingQuery}>{() => null}</QueryState>
    </Screen>
  );
}
