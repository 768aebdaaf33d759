import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { View } from 'react-native';

import { Button } from './button';
import { Text } from './text';

/** The `ScreenList` props that load an infinite query's next page and offer to retry a failed one. */
export function getPagedListProps(query: UseInfiniteQueryResult) {
  const loadNextPage = () => void query.fetchNextPage();
  // After a failure the end of the list is still in view, and would request the page in a loop.
  const canLoadMore = query.hasNextPage && !query.isFetching && !query.isFetchNextPageError;

  return {
    onLoadMore: canLoadMore ? loadNextPage : undefined,
    isLoadingMore: query.isFetchingNextPage,
    ListFooterComponent: query.isFetchNextPageError ? (
      <View className="items-center pt-6">
        <Text color="textSecondary">Couldn’t load more.</Text>
        <Button label="Retry" variant="link" size="small" onPress={loadNextPage} />
      </View>
    ) : null,
  };
}
