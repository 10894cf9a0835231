import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';

export type ListRef<Item> = FlashListRef<Item>;

type Props<Item> = FlashListProps<Item> & { ref?: Ref<ListRef<Item>> };

/** Far enough ahead of the view that a slow device shows no gap. */
const drawDistance = 500;
const fromTheTop = { disabled: true };

/**
 * A list of any length. Rows are reused for other items, so they keep no state of their own.
 * Its data must not change in a deferred render: FlashList breaks if React abandons one.
 */
export function List<Item>(props: Props<Item>) {
  return (
    <FlashList
      drawDistance={drawDistance}
      maintainVisibleContentPosition={fromTheTop}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
