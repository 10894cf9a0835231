import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useState, type Ref } from 'react';

export type ListRef<Item> = FlashListRef<Item>;

type Props<Item> = FlashListProps<Item> & { ref?: Ref<ListRef<Item>> };

/** Far enough ahead of the view that a slow device shows no gap. */
const drawDistance = 500;
const fromTheTop = { disabled: true };

/** A list of any length. Rows are reused for other items, so they keep no state of their own. */
export function List<Item>(props: Props<Item>) {
  // FlashList takes in new data while it renders, and breaks if React then abandons that render.
  const [committed, commit] = useState(props);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- only a commit may pass them on
  useLayoutEffect(() => commit(props), [props]);
  return (
    <FlashList
      drawDistance={drawDistance}
      maintainVisibleContentPosition={fromTheTop}
      keyboardShouldPersistTaps="handled"
      {...committed}
    />
  );
}
