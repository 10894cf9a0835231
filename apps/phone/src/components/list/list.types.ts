import type { ComponentType, ReactElement, Ref } from 'react';
import type { ScrollViewProps, ViewStyle } from 'react-native';

export interface ListRef {
  scrollToOffset: (to: { offset: number; animated: boolean }) => void;
}

/** The part of FlatList's interface that the phone's list and the browser's both offer. */
export interface ListProps<Item> extends Pick<
  ScrollViewProps,
  'testID' | 'tabIndex' | 'keyboardDismissMode'
> {
  ref?: Ref<ListRef>;
  data: readonly Item[];
  keyExtractor: (item: Item) => string;
  /** A phone reuses rows for other items, so they must keep no state of their own. */
  renderItem: (row: { item: Item }) => ReactElement;
  /** A row is reused only for an item of the same type. */
  getItemType?: (item: Item) => string;
  numColumns?: number;
  ListHeaderComponent?: ReactElement | null;
  ListEmptyComponent?: ReactElement | null;
  ListFooterComponent?: ReactElement | null;
  ItemSeparatorComponent?: ComponentType;
  onEndReached?: () => void;
  /** How near the end that is, in heights of the list. */
  onEndReachedThreshold?: number;
  style?: ViewStyle;
}
