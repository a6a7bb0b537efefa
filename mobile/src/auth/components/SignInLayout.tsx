import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Entrance, FormCard, Page, Text, Wordmark } from '../../components/ui';

type SignInLayoutProps = { title: string; hint: string; footer?: ReactNode; children: ReactNode };

/** The page around each step of signing in. */
export function SignInLayout({ title, hint, footer, children }: SignInLayoutProps) {
  const { t } = useTranslation();
  return (
    <Page header={null} footer={footer}>
      <View className="gap-3 pt-10">
        <Wordmark height={44} />
        <Text variant="title" role="heading" className="mt-3">
          {t('common.tagline')}
        </Text>
        <Text color="muted">{t('auth.pitch')}</Text>
      </View>
      <Entrance>
        <FormCard>
          <View className="gap-1">
            <Text variant="heading" role="heading" aria-level={2}>
              {title}
            </Text>
            <Text variant="small" color="muted">
              {hint}
            </Text>
          </View>
          {children}
        </FormCard>
      </Entrance>
    </Page>
  );
}
