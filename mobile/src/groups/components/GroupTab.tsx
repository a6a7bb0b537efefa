import type { Group } from '@fullside/core/wire';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { queryKeys } from '../../api';
import { IconButton, QueryState, Screen, type ScreenProps } from '../../components/ui';
import { useGroup } from '../hooks';

type GroupTabProps = Pick<ScreenProps, 'footer' | 'layout'> & {
  groupId: string;
  children: (group: Group) => ReactNode;
};

/** The frame of each of a group's five tabs. */
export function GroupTab({ groupId, children, ...screen }: GroupTabProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const group = useGroup(groupId);
  const isMember = group.data?.viewer.role === 'member';
  return (
    <Screen
      {...screen}
      aboveTabs
      title={group.data?.name ?? ''}
      subtitle={group.data && t('groups.memberCount', { count: group.data.memberCount })}
      actions={
        <IconButton
          icon="settings-outline"
          label={t(isMember ? 'settings.memberTitle' : 'groups.settings')}
          onPress={() => navigation.navigate('Settings', { groupId })}
        />
      }
      onRefresh={() => queryClient.invalidateQueries({ queryKey: queryKeys.groupRoot(groupId) })}
    >
      <QueryState query={group} inset={screen.layout === 'fixed'}>
        {children}
      </QueryState>
    </Screen>
  );
}
