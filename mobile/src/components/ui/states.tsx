import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorCode, getErrorMessage } from '../../api';
import { Button } from './Button';
import { IconTile, type IconName } from './Icon';
import { Pulse } from './motion';
import { Text } from './Text';

type EmptyStateProps = { icon: IconName; title: string; body?: string; children?: ReactNode };

/** Says why there is nothing here. Its children are the buttons for what to do next. */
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

/** What `QueryState` needs of a React Query result. */
export type QueryResult<Data> = {
  data: Data | undefined;
  error: unknown;
  isPaused: boolean;
  refetch: () => Promise<unknown>;
};

type QueryStateProps<Data> = {
  query: QueryResult<Data>;
  /** On a page without padding of its own, gives the skeleton the page's edge. */
  inset?: boolean;
  children: (data: Data) => ReactNode;
};

/** The loading, offline and error states of every screen. Saved data wins over a failed refetch. */
export function QueryState<Data>({ query, inset, children }: QueryStateProps<Data>) {
  const { t } = useTranslation();
  const code = getErrorCode(query.error);
  const retry = (
    <Button variant="secondary" label={t('common.retry')} onPress={() => void query.refetch()} />
  );

  if (code === 'not_found' || code === 'admin_only') {
    return (
      <EmptyState
        icon="lock-closed-outline"
        title={t('common.notFoundTitle')}
        body={getErrorMessage(query.error)}
      />
    );
  }
  if (query.data !== undefined) return children(query.data);
  if (query.isPaused || code === 'unreachable') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('common.offlineTitle')}
        body={t('common.offlineBody')}
      >
        {retry}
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
        {retry}
      </EmptyState>
    );
  }
  return (
    <View className={inset ? 'p-5' : ''}>
      <Skeleton />
    </View>
  );
}

type Paged = {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => Promise<unknown>;
};

/** The end of a paged list, while more pages follow. */
export function ShowMore({ query }: { query: Paged }) {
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
