import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { List } from './List';
import { itemsOf, ListEnd, loadMore, Pending, type PagedQuery } from './QueryStates';

interface Props<Item> {
  query: PagedQuery<Item>;
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
}

/** A list from the server that fills a screen, and loads more as it is scrolled. */
export function PagedList<Item>({ query, keyOf, renderItem, empty }: Props<Item>) {
  if (!query.currentData) return <Pending query={query} />;
  const items = itemsOf(query, keyOf);
  if (items.length === 0) return query.error ? <Pending query={query} /> : empty;
  return (
    <List
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => (
        <View key={keyOf(item)} style={styles.row}>
          {renderItem(item)}
        </View>
      )}
      onEndReached={() => loadMore(query)}
      ListFooterComponent={<ListEnd query={query} />}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: space.md } });
