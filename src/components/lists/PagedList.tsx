import { FlashList } from '@shopify/flash-list';
import type {
  InfiniteData,
  UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { listPageResults } from '../../api';
import type { CursorPage } from '../../api';
import { useTheme } from '../../theme';
import { TextButton } from '../buttons/TextButton';
import { useRefreshControl } from '../layout/useRefreshControl';
import { QueryContent } from '../states/QueryContent';

export interface ItemNeighbours<Item> {
  previousItem: Item | undefined;
  nextItem: Item | undefined;
}

export type PagedQuery<Item> = Pick<
  UseInfiniteQueryResult<InfiniteData<CursorPage<Item>>>,
  | 'data'
  | 'error'
  | 'fetchNextPage'
  | 'hasNextPage'
  | 'isFetchNextPageError'
  | 'isFetchingNextPage'
  | 'isRefetching'
  | 'refetch'
>;

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item, neighbours: ItemNeighbours<Item>) => ReactElement;
  emptyState: ReactElement;
  /** Scrolls with the list. */
  header?: ReactElement;
  /** Follows the last item that has loaded. */
  footer?: ReactElement;
  /** The shape of the first page while it loads. Defaults to list rows. */
  skeleton?: ReactElement;
}

/** A virtualized list that loads pages as it scrolls. Its Screen sets `isScrollable={false}`. */
export function PagedList<Item extends { id: string | number }>({
  query,
  renderItem,
  emptyState,
  header,
  footer,
  skeleton,
}: PagedListProps<Item>) {
  const { t } = useTranslation();
  const { colors, tw } = useTheme();
  const refreshControl = useRefreshControl(query);
  // Read during render, so that React Query renders again when it changes.
  const { isRefetching } = query;
  const items = useMemo(() => listPageResults(query.data), [query.data]);

  async function handleEndReached(): Promise<void> {
    if (!query.hasNextPage || query.isFetchingNextPage) {
      return;
    }
    // `fetchNextPage` would cancel the refetch, and mark the outdated pages as fresh.
    if (isRefetching) {
      await query.refetch({ cancelRefetch: false });
    }
    query.fetchNextPage();
  }

  return (
    <View style={tw`-mx-5 flex-1`}>
      <FlashList
        data={items}
        keyExtractor={(item) => String(item.id)}
        renderItem={({ item, index }) =>
          renderItem(item, {
            previousItem: items[index - 1],
            nextItem: items[index + 1],
          })
        }
        ListHeaderComponent={header}
        ListEmptyComponent={
          <QueryContent query={query} skeleton={skeleton}>
            {() => emptyState}
          </QueryContent>
        }
        ListFooterComponent={
          <View style={tw`py-3`}>
            {query.isFetchingNextPage && (
              <ActivityIndicator color={colors.accent} />
            )}
            {query.isFetchNextPageError && (
              <TextButton
                label={t('actions.retry')}
                onPress={handleEndReached}
              />
            )}
            {footer}
          </View>
        }
        onEndReached={handleEndReached}
        refreshControl={refreshControl}
        // A new item at the top should appear, not be added above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tw`px-5`}
      />
    </View>
  );
}
