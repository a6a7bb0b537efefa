import { useTranslation } from 'react-i18next';
import { QueryState, Screen, UnavailableState } from '../../components/ui';
import { useGroup, useMembers } from '../../groups';
import { useLinkableMatchdays } from '../hooks';
import { NewTournamentForm } from './NewTournamentForm';

export function NewTournamentScreen({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const group = useGroup(groupId);
  const members = useMembers(groupId);
  const matchdays = useLinkableMatchdays(groupId);

  if (group.data?.viewer.role === 'admin' && members.data && matchdays.data) {
    return (
      <NewTournamentForm group={group.data} members={members.data} matchdays={matchdays.data} />
    );
  }
  const pendingQuery = [members, matchdays].find(({ data }) => !data) ?? group;
  return (
    <Screen title={t('tournaments.new')}>
      <QueryState<unknown> query={pendingQuery}>
        {() => <UnavailableState reason={t('tournaments.adminOnly')} />}
      </QueryState>
    </Screen>
  );
}
