import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState, Page, QueryState } from '../../components/ui';
import { PendingClaims, useGroups } from '../../groups';
import { useCurrentGroupId } from '../current-group';
import { GroupCard } from './GroupCard';
import { HomeHeader } from './HomeHeader';

function GroupButtons({ compact }: { compact?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className={compact ? 'flex-row flex-wrap gap-3' : 'gap-3'}>
      <Button
        compact={compact}
        className="grow"
        variant={compact ? 'secondary' : 'action'}
        icon="add"
        label={t('overview.groupList.create')}
        onPress={() => navigation.navigate('NewGroup')}
      />
      <Button
        compact={compact}
        className="grow"
        variant="secondary"
        icon="enter-outline"
        label={t('overview.groupList.join')}
        onPress={() => navigation.navigate('Join')}
      />
    </View>
  );
}

export function GroupListScreen() {
  const { t } = useTranslation();
  const query = useGroups();
  const currentGroupId = useCurrentGroupId();
  return (
    <Page tone="light" header={<HomeHeader />} onRefresh={query.refetch}>
      <PendingClaims />
      <QueryState query={query}>
        {(groups) =>
          groups.length === 0 ? (
            <EmptyState
              icon="people-outline"
              title={t('overview.groupList.emptyTitle')}
              body={t('overview.groupList.emptyBody')}
            >
              <GroupButtons />
            </EmptyState>
          ) : (
            <View className="gap-3">
              {[
                ...groups.filter(({ id }) => id === currentGroupId),
                ...groups.filter(({ id }) => id !== currentGroupId),
              ].map((group) => (
                <GroupCard key={group.id} group={group} nextMatchdayId={group.nextMatchdayId} />
              ))}
              <GroupButtons compact />
            </View>
          )
        }
      </QueryState>
    </Page>
  );
}
