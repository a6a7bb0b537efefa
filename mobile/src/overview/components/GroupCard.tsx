import type { Group } from '@fullside/core/wire';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Row, Rows, Text } from '../../components/ui';
import { Avatar } from '../../photos';
import { MatchdayCard } from '../../rsvps';
import { ScheduleButton } from './ScheduleButton';

type GroupCardProps = { group: Group; nextMatchdayId: string | null };

export function GroupCard({ group, nextMatchdayId }: GroupCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = group.viewer.role === 'admin';
  const members = t('groups.memberCount', { count: group.memberCount });
  return (
    <Rows testID="group-card">
      <Row
        leading={
          <View className="w-12 items-center py-1.5">
            <Avatar person={{ displayName: group.name, photoUrl: null }} />
          </View>
        }
        title={group.name}
        subtitle={isAdmin ? t('overview.groupList.adminSubtitle', { members }) : members}
        onPress={() => navigation.navigate('Group', { groupId: group.id })}
      />
      {nextMatchdayId ? (
        <MatchdayCard compact matchdayId={nextMatchdayId} />
      ) : (
        <View className="min-h-14 flex-row items-center gap-3 pl-4">
          <View className="w-12 items-center">
            <Icon name="calendar-outline" color="muted" />
          </View>
          <Text variant="small" color="muted" className="flex-1">
            {t('overview.noMatchday')}
          </Text>
          {isAdmin && <ScheduleButton groupId={group.id} />}
        </View>
      )}
    </Rows>
  );
}
