import { useDeferredValue, useMemo, type ReactElement, type ReactNode } from 'react';
import { CardList, Column, LoadingBlocks } from '../../components';
import type { PageWidth } from '../../components/page-frame';
import { usePullToRefresh } from '../../components/use-pull-to-refresh';
import { useIsLaptop } from '../../theme';
import { Loaded } from './Loaded';
import { NextPage } from './NextPage';
import type { PagedQuery } from './use-server-query';

/** A screenful, so that the first rows appear together. */
const [PHONE_ROWS, LAPTOP_ROWS] = [7, 12];

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  keyOf: (item: Item, index: number) => string;
  row: (item: Item) => ReactElement;
  empty: ReactNode;
  /** Search and filters, which scroll with the rows. */
  header?: ReactNode;
  width?: PageWidth;
}

/** Keeps the rows that are drawn from being drawn again with each new batch. */
function Cell<Item>({ item, row }: Pick<PagedListProps<Item>, 'row'> & { item: Item }): ReactElement {
  return useMemo(() => row(item), [item, row]);
}

/** A card list that loads more near its end. */
export function PagedList<Item>({ query, keyOf, row, empty, header, width }: PagedListProps<Item>): ReactElement {
  const rows = useDeferredValue(query.data);
  // Until a new filter's rows are drawn, an empty list is still the old filter's.
  const nothing = query.isPlaceholderData || query.data?.length ? <LoadingBlocks /> : empty;
  const head = (
    <Column>
      {header}
      {!query.isFetchNextPageError && <Loaded query={query}>{(items) => items.length === 0 && nothing}</Loaded>}
    </Column>
  );
  return (
    <CardList
      width={width}
      data={rows}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => (
        <Column>
          <Cell item={item} row={row} />
          {index + 1 === rows?.length && <NextPage query={query} />}
        </Column>
      )}
      ListHeaderComponent={header || query.isError || !rows?.length ? head : null}
      refreshControl={usePullToRefresh(query.refetch)}
      initialNumToRender={useIsLaptop() ? LAPTOP_ROWS : PHONE_ROWS}
    />
  );
}
