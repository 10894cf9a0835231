import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useState, type Ref } from 'react';

export type ListRef<Item> = FlashListRef<Item>;

type Props<Item> = FlashListProps<Item> & { ref?: Ref<ListRef<Item>> };

/**
 * A list opens with little more than its view. While it is scrolled it draws further ahead, a row
 * or so at a time, until a slow device shows no gap.
 */
const drawDistanceAt = (offset: number) =>
  Math.min(100 + 50 * Math.floor(Math.abs(offset) / 200), 500);
/** Each batch is laid out and measured before the next, so one should fill the view. */
const inOneBatch = { initialDrawBatchSize: 20 };
const fromTheTop = { disabled: true };

/**
 * A list of any length. Rows are reused for other items, so they keep no state of their own.
 * Its data must not change in a deferred render: FlashList breaks if React abandons one.
 */
export function List<Item>({ onScroll, ...props }: Props<Item>) {
  const [drawDistance, setDrawDistance] = useState(drawDistanceAt(0));
  return (
    <FlashList
      drawDistance={drawDistance}
      overrideProps={inOneBatch}
      maintainVisibleContentPosition={fromTheTop}
      keyboardShouldPersistTaps="handled"
      onScroll={(event) => {
        const { x, y } = event.nativeEvent.contentOffset;
        setDrawDistance(drawDistanceAt(props.horizontal ? x : y));
        onScroll?.(event);
      }}
      {...props}
    />
  );
}
