import type { Group, Membership } from '@fullside/core/wire';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Input } from '../../components/form';
import { Button, Text } from '../../components/ui';
import { InviteSheet } from './InviteSheet';

const minMembersForSearch = 12;

type MemberListHeaderProps = {
  group: Group;
  members: Membership[];
  query: string;
  onQueryChange: (query: string) => void;
};

export function MemberListHeader({ group, members, query, onQueryChange }: MemberListHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isInviteOpen, setIsInviteOpen] = useState(false);
  const isAdmin = group.viewer.role === 'admin';
  const counts = [
    t('groups.memberCount', { count: members.length }),
    t('members.regularCount', { count: members.filter(({ isRegular }) => isRegular).length }),
  ];

  return (
    <View className="gap-4 border-b border-line px-5 pb-3 pt-5">
      {isAdmin && (
        <View className="flex-row flex-wrap gap-3">
          <Button
            compact
            icon="qr-code-outline"
            label={t('members.invite.action')}
            className="grow"
            onPress={() => setIsInviteOpen(true)}
          />
          <Button
            compact
            variant="secondary"
            icon="person-add-outline"
            label={t('members.add.action')}
            className="grow"
            onPress={() => navigation.navigate('AddPlayers', { groupId: group.id })}
          />
        </View>
      )}
      {(members.length >= minMembersForSearch || query !== '') && (
        <Input
          label={t('members.search')}
          placeholder={t('members.search')}
          autoCorrect={false}
          returnKeyType="search"
          value={query}
          onChangeText={onQueryChange}
        />
      )}
      <View className="gap-1">
        <Text variant="label">{counts.join(' · ')}</Text>
        {isAdmin && (
          <Text variant="caption" color="muted">
            {t('members.regularsHint')}
          </Text>
        )}
      </View>
      {isInviteOpen && <InviteSheet groupId={group.id} onClose={() => setIsInviteOpen(false)} />}
    </View>
  );
}
