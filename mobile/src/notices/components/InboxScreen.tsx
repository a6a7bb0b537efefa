import type { Notice } from '@fullside/core/wire';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useNow } from '../../api';
import { Button, EmptyState, pagePadding, QueryState, Screen, ShowMore } from '../../components/ui';
import { useIsOnline } from '../../sync';
import { useInbox, useMarkRead, useNotificationPermission } from '../hooks';
import { NoticeCard } from './NoticeCard';
import { PermissionCallout } from './PermissionCallout';

/** Marks `notices` as read. Returns the ids that were unread at any time since the screen opened. */
function useNewNoticeIds(notices: Notice[]) {
  const [newIds, setNewIds] = useState<string[]>([]);
  const unreadIds = notices.filter(({ read }) => !read).map(({ id }) => id);
  const addedIds = unreadIds.filter((id) => !newIds.includes(id));
  if (addedIds.length > 0) setNewIds([...newIds, ...addedIds]);

  const markRead = useMarkRead();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [newestUnreadId] = unreadIds;
  useEffect(() => {
    if (isFocused && isOnline && newestUnreadId) markRead(newestUnreadId);
  }, [isFocused, isOnline, newestUnreadId, markRead]);

  return newIds;
}

function EmptyInbox() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="notifications-outline"
      title={t('notices.emptyTitle')}
      body={t('notices.emptyBody')}
    >
      <Button
        variant="secondary"
        label={t('common.home')}
        onPress={() => navigation.navigate('Groups', undefined, { pop: true })}
      />
    </EmptyState>
  );
}

function NoticeList({ notices, footer }: { notices: Notice[]; footer: ReactElement }) {
  const newIds = useNewNoticeIds(notices);
  const now = useNow(60_000);
  const { permission } = useNotificationPermission();
  return (
    <FlatList
      data={notices}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <NoticeCard notice={item} isNew={newIds.includes(item.id)} now={now} />
      )}
      contentContainerStyle={{ ...pagePadding, gap: 12 }}
      ListHeaderComponent={permission && permission !== 'granted' ? PermissionCallout : null}
      ListEmptyComponent={EmptyInbox}
      ListFooterComponent={footer}
    />
  );
}

export function InboxScreen() {
  const { t } = useTranslation();
  const inbox = useInbox();
  return (
    <Screen title={t('notices.title')} tone="light" layout="fixed">
      <QueryState query={inbox} inset>
        {({ notices }) => <NoticeList notices={notices} footer={<ShowMore query={inbox} />} />}
      </QueryState>
    </Screen>
  );
}
