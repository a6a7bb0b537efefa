import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/ui';
import { useInbox } from '../hooks';

export function InboxButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useInbox().data?.unreadCount ?? 0;
  return (
    <IconButton
      icon="notifications-outline"
      label={count > 0 ? t('notices.unreadCount', { count }) : t('notices.title')}
      count={count}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
