import { canEditMatchday, isRosterEditable } from '@fullside/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MenuSheet, type MenuItem } from '../../components/ui';
import { useMatchdayControls } from '../../play';
import { useRemindUnanswered } from '../hooks';
import type { SectionProps } from './matchday-props';

type MatchdayMenuProps = SectionProps & { onClose: () => void };

export function MatchdayMenu({ matchday, onOpenSheet, onClose }: MatchdayMenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: matchdayId, groupId, state, viewer } = matchday;
  const { finishMatchday } = useMatchdayControls(matchdayId);
  const reminder = useRemindUnanswered(matchdayId);

  const adminItems: (MenuItem | false)[] = [
    {
      title: t('rsvps.menu.edit'),
      icon: 'create-outline',
      onPress: () => navigation.navigate('EditMatchday', { matchdayId }),
    },
    state === 'open' && {
      title: t('rsvps.guest.add'),
      icon: 'person-add-outline',
      onPress: () => onOpenSheet({ type: 'guest' }),
    },
    state === 'open' && {
      title: t('rsvps.remind.menu'),
      subtitle: t('rsvps.remind.hint'),
      icon: 'notifications-outline',
      onPress: () => reminder.mutate(),
    },
    isRosterEditable(matchday) && {
      title: t('rsvps.menu.enterResults'),
      icon: 'list-outline',
      onPress: () => navigation.navigate('Games', { matchdayId }),
    },
    state === 'live' && {
      title: t('rsvps.menu.finish'),
      icon: 'flag-outline',
      onPress: finishMatchday,
    },
    {
      title: t('rsvps.menu.cancel'),
      icon: 'ban-outline',
      danger: true,
      onPress: () => onOpenSheet({ type: 'cancel' }),
    },
  ];
  const groupItem: MenuItem = {
    title: t('rsvps.menu.group'),
    subtitle: matchday.groupName,
    icon: 'people-outline',
    onPress: () => navigation.navigate('Group', { groupId }, { pop: true }),
  };
  const canManage = viewer.role === 'admin' && canEditMatchday(matchday);

  return (
    <MenuSheet
      title={t('rsvps.title')}
      items={canManage ? [groupItem, ...adminItems] : [groupItem]}
      onClose={onClose}
    />
  );
}
