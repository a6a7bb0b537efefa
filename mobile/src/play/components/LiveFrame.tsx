import type { Matchday } from '@fullside/core/wire';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, MenuSheet, Screen, type ScreenProps } from '../../components/ui';
import { useMatchdayControls } from '../controls';

function AdminMenu({ matchdayId }: { matchdayId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { finishMatchday } = useMatchdayControls(matchdayId, { replace: true });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.more')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={t('play.live.title')}
          onClose={() => setIsOpen(false)}
          items={[
            {
              icon: 'create-outline',
              title: t('play.live.enterResults'),
              onPress: () => navigation.navigate('Games', { matchdayId }),
            },
            {
              icon: 'swap-horizontal-outline',
              title: t('play.live.changePlayers'),
              onPress: () => navigation.dispatch(StackActions.popTo('Matchday', { matchdayId })),
            },
            { icon: 'flag-outline', title: t('play.finish.action'), onPress: finishMatchday },
          ]}
        />
      )}
    </>
  );
}

type LiveFrameProps = Pick<ScreenProps, 'layout' | 'footer' | 'children'> & { matchday?: Matchday };

export function LiveFrame({ matchday, ...screen }: LiveFrameProps) {
  const { t } = useTranslation();
  const hasMenu = matchday?.state === 'live' && matchday.viewer.role === 'admin';
  return (
    <Screen
      {...screen}
      title={t('play.live.title')}
      subtitle={matchday?.tournament?.name ?? matchday?.venue}
      actions={hasMenu && <AdminMenu matchdayId={matchday.id} />}
    />
  );
}
