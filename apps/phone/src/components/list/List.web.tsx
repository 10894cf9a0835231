import {
  memo,
  useEffect,
  useImperativeHandle,
  useState,
  type ComponentType,
  type Ref,
} from 'react';
import { Keyboard, StyleSheet, View, type ViewStyle } from 'react-native';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import type { ListProps } from './list.types';
import { useRowWindow } from './useRowWindow.web';

function rowsOf<Item>(data: readonly Item[], columns: number): Item[][] {
  return Array.from({ length: Math.ceil(data.length / columns) }, (_, row) =>
    data.slice(row * columns, (row + 1) * columns),
  );
}

interface RowProps<Item> extends Pick<ListProps<Item>, 'renderItem'> {
  ref: Ref<HTMLDivElement>;
  index: number;
  items: readonly Item[];
  columns: number;
  Separator: ComponentType | undefined;
}

function Cell<Item>({ item, renderItem }: Pick<RowProps<Item>, 'renderItem'> & { item: Item }) {
  return <div className="list-cell">{renderItem({ item })}</div>;
}

const Row = memo(function Row<Item>({
  ref,
  index,
  items,
  columns,
  Separator,
  renderItem,
}: RowProps<Item>) {
  return (
    <div
      ref={ref}
      data-index={index}
      className="list-row"
      style={{ gridTemplateColumns: `repeat(${columns}, 1fr)` }}
    >
      {index > 0 && Separator && <Separator />}
      {items.map((item, column) => (
        <Cell key={column} item={item} renderItem={renderItem} />
      ))}
    </div>
  );
}) as <Item>(props: RowProps<Item>) => React.ReactNode;

/**
 * In a browser FlashList lays out the page for each row that it reuses, and mixes up the order in
 * which a keyboard reaches them. Here rows stay in their order, and are drawn ahead of the scroll.
 */
export function List<Item>({ ref, data, keyExtractor, numColumns, ...props }: ListProps<Item>) {
  const [scroller, setScroller] = useState<HTMLElement | null>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const columns = numColumns ?? 1;
  const rows = rowsOf(data, columns);
  const keyAt = (row: number) => keyExtractor(data[row * columns] as Item);
  const { first, end, roomAbove, roomBelow, screensLeft, measureRow } = useRowWindow({
    scroller,
    headerHeight,
    count: rows.length,
    keyAt,
  });

  useImperativeHandle(ref, () => ({
    scrollToOffset: ({ offset, animated }) =>
      void scroller?.scrollTo({ top: offset, behavior: animated ? 'smooth' : 'instant' }),
  }));

  const isNearEnd = screensLeft <= (props.onEndReachedThreshold ?? 0.5);
  const lastKey = rows.length > 0 && keyAt(rows.length - 1);
  const reachEnd = useLatestCallback(() => props.onEndReached?.());
  useEffect(() => {
    if (isNearEnd) reachEnd();
  }, [isNearEnd, lastKey, reachEnd]);

  return (
    <View
      ref={setScroller as Ref<View>}
      testID={props.testID}
      tabIndex={props.tabIndex}
      onPointerCancel={
        props.keyboardDismissMode === 'on-drag' ? () => Keyboard.dismiss() : undefined
      }
      style={[styles.list, props.style]}
    >
      <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
        {props.ListHeaderComponent}
      </View>
      <div style={{ paddingTop: roomAbove, paddingBottom: roomBelow }}>
        {rows.slice(first, end).map((items, offset) => (
          <Row
            key={keyAt(first + offset)}
            ref={measureRow}
            index={first + offset}
            items={items}
            columns={columns}
            renderItem={props.renderItem}
            Separator={props.ItemSeparatorComponent}
          />
        ))}
      </div>
      {data.length === 0 && <View>{props.ListEmptyComponent}</View>}
      <View>{props.ListFooterComponent}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The virtualiser keeps the place when rows above change their height.
  list: {
    flex: 1,
    overflowX: 'hidden',
    overflowY: 'auto',
    overflowAnchor: 'none',
    willChange: 'scroll-position',
  } as ViewStyle,
});
