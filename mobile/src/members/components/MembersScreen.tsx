import { useTranslation } from 'react-i18next';
import { QueryState, Screen } from '../../components/ui';
import { useGroup, useMembers } from '../../groups';
import { MemberList } from './MemberList';

export function MembersScreen({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const groupQuery = useGroup(groupId);
  const membersQuery = useMembers(groupId);
  return (
    <Screen tone="light" layout="fixed" title={t('members.title')} subtitle={groupQuery.data?.name}>
      <QueryState query={groupQuery} inset>
        {(group) => (
          <QueryState query={membersQuery} inset>
            {(members) => <MemberList group={group} savedMembers={members} />}
          </QueryState>
        )}
      </QueryState>
    </Screen>
  );
}
