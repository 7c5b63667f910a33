import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import type { RefreshControlProps } from 'react-native';
import { isHomeSection } from '../../api';
import { useTheme } from '../../theme';

/** Returns a pull-to-refresh control that refetches Home, `mainQuery` and stale queries in use. */
export function useRefreshControl(mainQuery?: {
  refetch: () => unknown;
}): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const queryClient = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await Promise.all([
      mainQuery?.refetch(),
      queryClient.refetchQueries(
        {
          type: 'active',
          predicate: (query) => isHomeSection(query) || query.isStale(),
        },
        { cancelRefetch: false }
      ),
    ]);
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
