import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '@/assets/theme';
import {
  EmptyState,
  type EmptyStateProps,
} from '@/components/molecules/EmptyState';
import { ErrorState } from '@/components/molecules/ErrorState';
import { ListSkeleton } from '@/components/molecules/ListSkeleton';
import { NotAllowedState } from '@/components/molecules/NotAllowedState';
import { StaleBanner } from '@/components/molecules/StaleBanner';

import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { useRefreshControl } from './useRefreshControl';
import { useScreenInsets } from './useScreenInsets';

export interface ListState {
  /** Shown when there are no items and nothing is cached. */
  errorMessage?: string;
  isForbidden?: boolean;
  isLoading?: boolean;
  isLoadingMore?: boolean;
  isOffline?: boolean;
  isRefreshing?: boolean;
  onLoadMore?: () => void;
  onRefresh: () => void;
  /** When the cached items were fetched, in epoch milliseconds. Set only while they are stale. */
  staleSince?: number;
}

interface ListScreenProps<Item>
  extends
    Omit<ScreenFrameProps, 'children'>,
    ListState,
    Pick<FlashListProps<Item>, 'getItemType' | 'renderItem'> {
  empty: EmptyStateProps;
  /** Set when the items are GroupedRow slices, which need no gap. */
  isGrouped?: boolean;
  items: readonly Item[];
  keyExtractor: (item: Item) => string;
  /** Filters, tabs or a search field. Stays mounted in every state. */
  listHeader?: ReactNode;
}

function ItemGap(): ReactElement {
  return <View style={styles.itemGap} />;
}

export function ListScreen<Item>({
  empty,
  errorMessage,
  getItemType,
  isForbidden,
  isGrouped,
  isLoading,
  isLoadingMore,
  isOffline,
  isRefreshing,
  items,
  keyExtractor,
  listHeader,
  onLoadMore,
  onRefresh,
  renderItem,
  staleSince,
  ...frameProps
}: ListScreenProps<Item>): ReactElement {
  const { colors } = useTheme();
  const refreshControl = useRefreshControl(onRefresh, isRefreshing);
  const { contentPaddingBottom } = useScreenInsets(Boolean(frameProps.actions));
  const isStale = staleSince !== undefined;

  function renderEmptyContent(): ReactElement {
    if (isForbidden) {
      return <NotAllowedState />;
    }
    if (isLoading) {
      return <ListSkeleton />;
    }
    if (errorMessage !== undefined && !isStale) {
      return (
        <View style={styles.empty}>
          <ErrorState message={errorMessage} onRetry={onRefresh} />
        </View>
      );
    }
    return (
      <View style={styles.empty}>
        <EmptyState {...empty} />
      </View>
    );
  }

  return (
    <ScreenFrame {...frameProps}>
      <FlashList
        contentContainerStyle={{
          paddingBottom: contentPaddingBottom,
          paddingHorizontal: spacing.lg,
        }}
        data={isForbidden ? [] : items}
        getItemType={getItemType}
        ItemSeparatorComponent={isGrouped ? undefined : ItemGap}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        keyExtractor={keyExtractor}
        ListEmptyComponent={renderEmptyContent()}
        ListFooterComponent={
          isLoadingMore ? (
            <ActivityIndicator
              aria-label="Loading more"
              color={colors.accent}
              style={styles.footer}
            />
          ) : null
        }
        ListHeaderComponent={
          <View
            style={[
              styles.header,
              (isStale || Boolean(listHeader)) && styles.filledHeader,
            ]}
          >
            {isStale && (
              <StaleBanner isOffline={isOffline} updatedAt={staleSince} />
            )}
            {listHeader}
          </View>
        }
        // New items arrive at the top and must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={onLoadMore}
        onEndReachedThreshold={0.5}
        refreshControl={refreshControl}
        renderItem={renderItem}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  empty: { paddingTop: spacing.xxl },
  filledHeader: { paddingBottom: spacing.md },
  footer: { padding: spacing.lg },
  header: { gap: spacing.md, paddingTop: spacing.md },
  itemGap: { height: spacing.md },
});
