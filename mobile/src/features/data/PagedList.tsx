import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { Column } from '../../components';
import { columnOf, SMALL_BATCHES, type PageWidth } from '../../components/page-frame';
import { usePullToRefresh } from '../../components/use-pull-to-refresh';
import { Loaded } from './Loaded';
import { NextPage } from './NextPage';
import type { PagedQuery } from './use-server-query';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  keyOf: (item: Item, index: number) => string;
  row: (item: Item) => ReactElement;
  empty: ReactNode;
  /** Search and filters, which scroll with the rows. */
  header?: ReactNode;
  width?: PageWidth;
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
  const rows = useDeferredValue(query.data);
  const head = (
    <Column>
      {header}
      {!query.isFetchNextPageError && <Loaded query={query}>{(items) => items.length === 0 && empty}</Loaded>}
    </Column>
  );
  return (
    <FlatList
      data={rows}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => (
        <Column>
          {row(item)}
          {index + 1 === query.data?.length && <NextPage query={query} />}
        </Column>
      )}
      ListHeaderComponent={header || query.isError || !query.data?.length ? head : null}
      refreshControl={usePullToRefresh(query.refetch)}
      {...SMALL_BATCHES}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={columnOf(width)}
    />
  );
}
