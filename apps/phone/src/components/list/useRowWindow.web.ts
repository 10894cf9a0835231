import { useVirtualizer } from '@tanstack/react-virtual';
import { useDeferredValue } from 'react';

const guessedRowHeight = 100;
/** Rows that are ready beyond each edge. */
const spareRows = 5;

interface Options {
  scroller: HTMLElement | null;
  headerHeight: number;
  count: number;
  keyAt: (row: number) => string;
}

/** Which rows to draw, and the room to leave for the others. */
export function useRowWindow({ scroller, headerHeight, count, keyAt }: Options) {
  'use no memo';
  // eslint-disable-next-line react-hooks/incompatible-library -- only numbers leave this hook
  const virtualizer = useVirtualizer({
    count,
    getScrollElement: () => scroller,
    getItemKey: keyAt,
    estimateSize: () => guessedRowHeight,
    scrollMargin: headerHeight,
    overscan: 0,
    useFlushSync: false,
  });
  const inView = virtualizer.getVirtualItems();
  const firstInView = inView[0]?.index ?? 0;
  const endOfView = (inView.at(-1)?.index ?? -1) + 1;

  // Spare rows render in slices between frames. Rows in view never wait.
  const spareFirst = useDeferredValue(Math.max(0, firstInView - spareRows));
  const spareEnd = useDeferredValue(endOfView && endOfView + spareRows);
  const isAdjacent = spareFirst <= endOfView && firstInView <= spareEnd;
  const first = isAdjacent ? Math.min(spareFirst, firstInView) : firstInView;
  const end = Math.min(count, isAdjacent ? Math.max(spareEnd, endOfView) : endOfView);

  const bottom = headerHeight + virtualizer.getTotalSize();
  const topOf = (row: number) => virtualizer.measurementsCache[row]?.start ?? bottom;
  const height = virtualizer.scrollRect?.height ?? 0;
  return {
    first,
    end,
    roomAbove: topOf(first) - headerHeight,
    roomBelow: bottom - topOf(end),
    /** How far the end is below the view, in heights of the list. */
    screensLeft: (bottom - (virtualizer.scrollOffset ?? 0)) / height - 1,
    measureRow: virtualizer.measureElement,
  };
}
