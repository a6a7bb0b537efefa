import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { colors } from '../../theme';

/** The `refreshControl` of a scroll view or list. It spins until `onRefresh` settles. */
export function useRefreshControl(onRefresh?: () => Promise<unknown>) {
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const handleRefresh = () => {
    setRefreshing(true);
    void onRefresh().finally(() => setRefreshing(false));
  };
  return (
    <RefreshControl refreshing={refreshing} onRefresh={handleRefresh} tintColor={colors.gold} />
  );
}
