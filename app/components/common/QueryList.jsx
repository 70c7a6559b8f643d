import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { FlatList } from 'react-native';
import EmptyState from './EmptyState';
import ErrorState from './ErrorState';
import LoadingState from './LoadingState';
import { pageContent } from './ScrollPage';

/**
 * The items of `query`, paged or not, fetched again whenever the screen comes back into view.
 * `empty` holds an EmptyState's props, and any others go to the FlatList.
 */
export default function QueryList({ query, empty, renderItem, ...list }) {
  const { data, error, refetch, hasNextPage, isFetching, isFetchNextPageError } = query;
  const [pulled, setPulled] = useState(false);
  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch])
  );

  if (!data) return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;

  const footer = isFetchNextPageError ? (
    <ErrorState error={error} onRetry={query.fetchNextPage} />
  ) : (
    hasNextPage && <LoadingState />
  );
  return (
    <FlatList
      data={data}
      renderItem={({ item }) => renderItem(item)}
      contentContainerStyle={pageContent}
      ListEmptyComponent={<EmptyState {...empty} />}
      ListFooterComponent={footer || null}
      onEndReached={() => hasNextPage && !isFetching && !error && query.fetchNextPage()}
      refreshing={pulled}
      onRefresh={() => {
        setPulled(true);
        refetch().finally(() => setPulled(false));
      }}
      {...list}
    />
  );
}
