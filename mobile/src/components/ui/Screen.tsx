import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './Button';
import { Page, type PageProps } from './Page';
import { Text } from './Text';

export type ScreenProps = Omit<PageProps, 'header'> & {
  title: string;
  subtitle?: string;
  /** Up to two icon buttons at the end of the bar. */
  actions?: ReactNode;
};

/** A page under a bar with a back button and a centred title. */
export function Screen({ title, subtitle, actions, ...page }: ScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const header = (
    <View className="flex-row items-center gap-2 px-4 py-2">
      <IconButton
        icon="chevron-back"
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <View className="flex-1">
        {title ? (
          <Text variant="bar" role="heading" numberOfLines={1} className="text-center">
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" color="muted" numberOfLines={1} className="text-center">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View className="min-w-11 flex-row justify-end gap-2">{actions}</View>
    </View>
  );
  return <Page {...page} header={header} />;
}
