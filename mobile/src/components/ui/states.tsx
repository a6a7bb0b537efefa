import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorCode, getErrorMessage } from '../../api';
import { Button } from './Button';
import { IconTile, type IconName } from './Icon';
import { Pulse } from './motion';
import { Text } from './Text';

type EmptyStateProps = { icon: IconName; title: string; body?: string; children?: ReactNode };

/** Explains why there is no content. `children` are the action buttons. */
export function EmptyState({ icon, title, body, children }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-3 px-4 py-8">
      <IconTile name={icon} large />
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      {body ? (
        <Text variant="small" color="muted" className="text-center">
          {body}
        </Text>
      ) : null}
      {children ? <View className="mt-3 gap-3 self-stretch">{children}</View> : null}
    </View>
  );
}

export function Skeleton() {
  const { t } = useTranslation();
  return (
    <Pulse>
      <View role="progressbar" aria-label={t('common.loading')} className="gap-3">
        <View className="h-40 rounded-card bg-row" />
        <View className="mt-3 h-4 w-28 rounded-full bg-row" />
        <View className="h-16 rounded-card bg-row" />
        <View className="h-16 rounded-card bg-row" />
      </View>
    </Pulse>
  );
}

/** A skeleton of a fixed size, for content whose layout must not shift when it loads. */
export function SkeletonBlock({ width, height }: { width?: number; height: number }) {
  const { t } = useTranslation();
  return (
    <Pulse>
      <View
        role="progressbar"
        aria-label={t('common.loading')}
        className="rounded-field bg-row"
        style={{ width, height }}
      />
    </Pulse>
  );
}

/** Replaces content that doesn't exist, or that the viewer's role doesn't allow. */
export function UnavailableState({ reason }: { reason: string }) {
  const { t } = useTranslation();
  return <EmptyState icon="lock-closed-outline" title={t('common.notFoundTitle')} body={reason} />;
}

/** The subset of a React Query result that `QueryState` reads. */
export type QueryResult<Data> = {
  data: Data | undefined;
  error: unknown;
  isPaused: boolean;
  refetch: () => Promise<unknown>;
};

type QueryStateProps<Data> = {
  query: QueryResult<Data>;
  /** Pads the skeleton, for a page that has no padding of its own. */
  inset?: boolean;
  children: (data: Data) => ReactNode;
};

/** The loading, offline and error states of every screen. Cached data hides a refetch error. */
export function QueryState<Data>({ query, inset, children }: QueryStateProps<Data>) {
  const { t } = useTranslation();
  const code = getErrorCode(query.error);
  const retryButton = (
    <Button variant="secondary" label={t('common.retry')} onPress={() => void query.refetch()} />
  );

  if (code === 'not_found' || code === 'admin_only') {
    return <UnavailableState reason={getErrorMessage(query.error)} />;
  }
  if (query.data !== undefined) return children(query.data);
  if (query.isPaused || code === 'unreachable') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('common.offlineTitle')}
        body={t('common.offlineBody')}
      >
        {retryButton}
      </EmptyState>
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.errorTitle')}
        body={getErrorMessage(query.error)}
      >
        {retryButton}
      </EmptyState>
    );
  }
  return (
    <View className={inset ? 'p-5' : ''}>
      <Skeleton />
    </View>
  );
}

type PagedQuery = {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => Promise<unknown>;
};

/** The footer of a paginated list that has a next page. */
export function ShowMore({ query }: { query: PagedQuery }) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="secondary"
      label={t('common.showMore')}
      loading={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage()}
    />
  );
}
