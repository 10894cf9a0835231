import { useImperativeHandle, useRef, useState } from 'react';
import type { ComponentRef, ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { size, space } from '@/theme';

export interface GrowingListRef {
  /** Scrolls to the end, once a row that is being added is there. */
  showEnd: () => void;
}

interface Props {
  ref?: Ref<GrowingListRef>;
  header: ReactNode;
  /** With keys, and none lower than a `ListRow`. */
  rows: readonly ReactElement[];
}

const leastRowPitch = size.target + space.sm + space.xs;

/**
 * Draws its rows as scrolling nears them, and keeps them. For a few dozen low rows, where a `List`
 * would reuse one every few frames and shuffle their order for screen readers.
 */
export function GrowingList({ ref, header, rows }: Props) {
  const { height } = useWindowDimensions();
  const [rowsPassed, setRowsPassed] = useState(0);
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const showsEndNext = useRef(false);
  useImperativeHandle(ref, () => ({
    showEnd() {
      showsEndNext.current = true;
      setRowsPassed(Infinity);
    },
  }));
  const drawn = rowsPassed + Math.ceil(height / leastRowPitch);

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      contentContainerStyle={styles.content}
      scrollEventThrottle={32}
      onScroll={({ nativeEvent: { contentOffset } }) => {
        const passed = Math.ceil(contentOffset.y / leastRowPitch);
        if (passed > rowsPassed) setRowsPassed(passed);
      }}
      onContentSizeChange={() => {
        if (showsEndNext.current) scroller.current?.scrollToEnd({ animated: false });
        showsEndNext.current = false;
      }}
    >
      {header}
      {rows.slice(0, drawn)}
      {drawn < rows.length && <View style={{ height: (rows.length - drawn) * leastRowPitch }} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.xs, paddingBottom: space.sm },
});
