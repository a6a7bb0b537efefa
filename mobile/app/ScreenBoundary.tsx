import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBoundary, Button, EmptyState, Screen } from '../src/components/ui';

/** A screen that fails to render still offers Back and Retry. */
export function ScreenBoundary({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const fallback = (retry: () => void) => (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.errorTitle')}
        body={t('common.unexpected')}
      >
        <Button variant="secondary" label={t('common.retry')} onPress={retry} />
      </EmptyState>
    </Screen>
  );
  return <ErrorBoundary fallback={fallback}>{children}</ErrorBoundary>;
}
