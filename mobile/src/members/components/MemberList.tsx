import { searchable } from '@fullside/core';
import type { Group, Membership } from '@fullside/core/wire';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { EmptyState, Text } from '../../components/ui';
import { useEditableMembers } from '../hooks';
import { MemberListHeader } from './MemberListHeader';
import { MemberRow } from './MemberRow';
import { MemberSheet } from './MemberSheet';
import { RemovedMembers } from './RemovedMembers';

type MemberListProps = { group: Group; savedMembers: Membership[] };

export function MemberList({ group, savedMembers }: MemberListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { members, editMember } = useEditableMembers(group, savedMembers);
  const [query, setQuery] = useState('');
  const [selectedId, setSelectedId] = useState<string>();

  const isAdmin = group.viewer.role === 'admin';
  const selected = members.find(({ id }) => id === selectedId);
  const matches = members.filter(({ displayName }) =>
    searchable(displayName).includes(searchable(query)),
  );
  const openProfile = (membershipId: string) =>
    navigation.navigate('Player', { groupId: group.id, membershipId });

  const adminFooter = (
    <View className="gap-6 p-5">
      {members.length === 1 && (
        <EmptyState
          icon="people-outline"
          title={t('members.emptyTitle')}
          body={t('members.emptyBody')}
        />
      )}
      <RemovedMembers groupId={group.id} />
    </View>
  );

  return (
    <>
      <FlatList
        data={matches}
        initialNumToRender={15}
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        renderItem={({ item: member }) => (
          <MemberRow
            member={member}
            viewer={group.viewer}
            onPress={() => (isAdmin ? setSelectedId(member.id) : openProfile(member.id))}
            onToggleRegular={() => editMember(member, { isRegular: !member.isRegular })}
          />
        )}
        ListHeaderComponent={
          <MemberListHeader
            group={group}
            members={members}
            query={query}
            onQueryChange={setQuery}
          />
        }
        ListEmptyComponent={
          <Text color="muted" className="p-5">
            {t('form.noMatch', { query })}
          </Text>
        }
        ListFooterComponent={isAdmin ? adminFooter : undefined}
      />
      {isAdmin && selected && (
        <MemberSheet
          member={selected}
          members={members}
          isSelf={selected.id === group.viewer.membershipId}
          onEdit={(changes) => editMember(selected, changes)}
          onOpenProfile={() => openProfile(selected.id)}
          onClose={() => setSelectedId(undefined)}
        />
      )}
    </>
  );
}
