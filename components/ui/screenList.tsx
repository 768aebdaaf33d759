import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useRef, useState } from 'react';
import { ActivityIndicator, Keyboard, RefreshControl } from 'react-native';

import { useHeaderScroll } from '@/hooks/ui/useHeaderScroll';
import { useScreenInsets } from '@/hooks/ui/useScreenInsets';
import { colors } from '@/lib/theme/colors';
import { SCREEN_PADDING } from '@/lib/theme/metrics';
import { useIsOnline } from '@/providers/connectivity';

import { FLOATING_BUTTON_CLEARANCE } from './floatingButton';

export type ScreenListProps<Item> = Omit<FlashListProps<Item>, 'onRefresh'> & {
  hasFloatingButton?: boolean;
  onLoadMore?: () => void;
  isLoadingMore?: boolean;
  /** Enables pull to refresh. The indicator shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
};

/** A screen's virtualized list, clear of the home indicator and the floating button. */
export function ScreenList<Item>({
  hasFloatingButton = false,
  onLoadMore,
  isLoadingMore = false,
  onRefresh,
  onScroll,
  contentContainerStyle,
  ListFooterComponent,
  ...props
}: ScreenListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const insets = useScreenInsets();
  const isOnline = useIsOnline();
  const handleScroll = useHeaderScroll(onScroll);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const bottomClearance = hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : SCREEN_PADDING;
  useScrollToTop(listRef);

  function refreshList() {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return (
    <FlashList
      ref={listRef}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      // The default would keep rows that arrive at the top, such as a new work, out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      onScroll={handleScroll}
      onEndReached={onLoadMore}
      onEndReachedThreshold={1}
      contentContainerStyle={[
        { paddingBottom: insets.bottom + bottomClearance },
        contentContainerStyle,
      ]}
      refreshControl={
        onRefresh && (
          <RefreshControl
            // Offline, a refetch is paused, and settles only after the connection returns.
            refreshing={isRefreshing && isOnline}
            onRefresh={refreshList}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surface}
          />
        )
      }
      ListFooterComponent={isLoadingMore ? LoadingMoreIndicator : ListFooterComponent}
      {...props}
    />
  );
}

function LoadingMoreIndicator() {
  return <ActivityIndicator aria-label="Loading more" color={colors.accent} className="py-6" />;
}
