import type { PublicEntry } from '@caravan/schema';
import { type ComponentType, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { List } from '@/components/List';
import { useIsWide } from '@/hooks/useIsWide';
import { size, space } from '@/theme';
import { joinOutlines, outlineOfPoints } from '../routeOutline';
import { EntryCard, type ShownEntry } from './EntryCard';
import { RouteMap } from './RouteMap';

interface Props {
  /** In the order of the journey. */
  entries: readonly ShownEntry[];
  newestFirst?: boolean;
  header?: ReactNode;
  empty: ReactElement;
  Actions?: ComponentType<{ entry: ShownEntry }>;
}

export const shownEntries = (entries: readonly PublicEntry[] = []): ShownEntry[] =>
  entries.map((entry) => ({
    ...entry,
    pitchId: entry.pitch?.id ?? null,
    outline: outlineOfPoints(entry.route),
  }));

const idOf = ({ id }: ShownEntry) => id;
const kindOf = ({ photoKeys }: ShownEntry) => (photoKeys.length > 0 ? 'photos' : 'text');

/** A trip's map and entries: the same for its owner, in the preview and for readers. */
export function Journal({ entries, newestFirst, header, empty, Actions }: Props) {
  const isWide = useIsWide();
  const { line } = joinOutlines(entries.map(({ outline }) => outline));
  const stops = [
    ...new Map(entries.flatMap(({ pitchId, pitch }) => (pitch ? [[pitchId, pitch]] : []))).values(),
  ];
  const listed = newestFirst ? [...entries].reverse() : entries;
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
          data={listed}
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
