import { useDeferredValue, useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { explainFailure } from '../../api/failure';
import { Column, LoadingBlocks, Notice } from '../../components';
import { columnOf, SMALL_BATCHES, type PageWidth } from '../../components/page-frame';
import { usePullToRefresh } from '../../components/use-pull-to-refresh';
import { Loaded } from './Loaded';
import { loadNextPage, type PagedQuery } from './use-server-query';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  keyOf: (item: Item, index: number) => string;
  row: (item: Item) => ReactElement;
  empty: ReactNode;
  /** Search and filters, which scroll with the rows. */
  header?: ReactNode;
  width?: PageWidth;
}

/** Drawn with the last row. `onEndReached` calls once, and is lost if a refresh is under way just then. */
function NextPageCall({ query }: { query: PagedQuery<unknown> }): null {
  useEffect(() => loadNextPage(query), [query]);
  return null;
}

/** Draws only the rows in view, and loads more near the end. It goes in `<Page fill>` or `<Sheet fill>`. */
export function PagedList<Item>({
  query,
  keyOf,
  row,
  empty,
  header,
  width = 'usual',
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const rows = useDeferredValue(query.data);
  const nextPageFailed = query.isFetchNextPageError;
  const head = (
    <Column>
      {header}
      {!nextPageFailed && <Loaded query={query}>{(items) => items.length === 0 && empty}</Loaded>}
    </Column>
  );
  const retry = { label: t('common.retry'), onPress: () => void query.fetchNextPage(), busy: query.isFetching };
  const foot = nextPageFailed ? (
    <Notice tone="red" message={explainFailure(query.error)} action={retry} />
  ) : query.hasNextPage ? (
    <LoadingBlocks count={1} />
  ) : null;
  return (
    <FlatList
      data={rows}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => (
        <>
          {row(item)}
          {index + 1 === query.data?.length && <NextPageCall query={query} />}
        </>
      )}
      ListHeaderComponent={header || query.isError || !query.data?.length ? head : null}
      ListFooterComponent={foot}
      refreshControl={usePullToRefresh(query.refetch)}
      {...SMALL_BATCHES}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={columnOf(width)}
    />
  );
}
