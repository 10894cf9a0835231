import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import type { ListProps } from './list.types';

const fromTheTop = { disabled: true };

/** A list of any length. */
export function List<Item>(props: ListProps<Item>) {
  // FlashList takes in new data while it renders, and breaks if React then abandons that render.
  const [{ ref, ...committed }, commit] = useState(props);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- only a commit may pass them on
  useLayoutEffect(() => commit(props), [props]);

  const list = useRef<FlashListRef<Item>>(null);
  useImperativeHandle(ref, () => ({ scrollToOffset: (to) => list.current?.scrollToOffset(to) }));
  return (
    <FlashList
      ref={list}
      maintainVisibleContentPosition={fromTheTop}
      keyboardShouldPersistTaps="handled"
      {...committed}
    />
  );
}
