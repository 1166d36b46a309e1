import type { ReactElement } from 'react';
import { FlatList, View, type FlatListProps } from 'react-native';
import { gaps } from '../theme';
import { columnOf, type PageWidth } from './page-frame';

/** A few cards at a time, so that drawing them never holds up a tap on a slow phone. */
const SMALL_BATCHES = { initialNumToRender: 5, maxToRenderPerBatch: 3, windowSize: 5 };

/** A `gap` belongs to no row, and a list whose window ends in one draws every row. */
const Spacer = (): ReactElement => <View style={{ height: gaps.snug }} />;

/** A page's column of cards, of which only those near the view are drawn. It goes in `<Page fill>` or `<Sheet fill>`. */
export function CardList<Item>({
  width = 'usual',
  ...list
}: FlatListProps<Item> & { width?: PageWidth }): ReactElement {
  return (
    <FlatList
      {...SMALL_BATCHES}
      keyboardShouldPersistTaps="handled"
      ItemSeparatorComponent={Spacer}
      ListHeaderComponentStyle={{ paddingBottom: gaps.snug }}
      contentContainerStyle={[columnOf(width), { gap: 0 }]}
      {...list}
    />
  );
}
