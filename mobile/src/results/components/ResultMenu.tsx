import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, MenuSheet } from '../../components/ui';

/** The admin's menu in the title bar. */
export function ResultMenu({ matchdayId }: { matchdayId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('results.menu.title')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={t('results.menu.title')}
          onClose={() => setOpen(false)}
          items={[
            {
              title: t('results.menu.correct'),
              subtitle: t('results.menu.correctHint'),
              icon: 'create-outline',
              onPress: () => navigation.navigate('Games', { matchdayId }),
            },
            {
              title: t('results.menu.matchday'),
              icon: 'people-outline',
              onPress: () => navigation.navigate('Matchday', { matchdayId }),
            },
          ]}
        />
      )}
    </>
  );
}
