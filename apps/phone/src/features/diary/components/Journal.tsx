import { type ComponentType, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { List } from '@/components/List';
import { useIsWide } from '@/hooks/useIsWide';
import { size, space } from '@/theme';
import type { Journey, ShownEntry } from '../journey';
import { EntryCard } from './EntryCard';
import { RouteMap } from './RouteMap';

interface Props {
  journey: Journey;
  header?: ReactNode;
  empty: ReactElement;
  Actions?: ComponentType<{ entry: ShownEntry }>;
}

const idOf = ({ id }: ShownEntry) => id;
const kindOf = ({ photoKeys }: ShownEntry) => (photoKeys.length > 0 ? 'photos' : 'text');

/** A trip's map and entries: the same for its owner, in the preview and for readers. */
export function Journal({ journey: { entries, line, stops }, header, empty, Actions }: Props) {
  const isWide = useIsWide();
  const renderItem = ({ item }: { item: ShownEntry }) => (
    <EntryCard entry={item} actions={Actions && <Actions entry={item} />} />
  );
  const map = line.length + stops.length > 0 && (
    <RouteMap line={line} stops={stops} fills={isWide} />
  );

  return (
    <View style={styles.panes}>
      <View style={styles.list}>
        <List
          tabIndex={0}
          data={entries}
          keyExtractor={idOf}
          getItemType={kindOf}
          renderItem={renderItem}
          ListEmptyComponent={empty}
          ListHeaderComponent={
            <View style={styles.header}>
              {header}
              {!isWide && map}
            </View>
          }
        />
      </View>
      {isWide && map}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', justifyContent: 'center', gap: space.lg },
  list: { flex: 1, maxWidth: size.column },
  header: { gap: space.md, marginBottom: space.md },
});
