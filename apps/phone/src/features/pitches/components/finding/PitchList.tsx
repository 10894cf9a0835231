import { distancesFor } from '@caravan/rules';
import type { Pitch, PitchSearch } from '@caravan/schema';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { List, type ListRef } from '@/components/List';
import { Loading } from '@/components/Loading';
import { usePitchWords } from '@/hooks/usePitchWords';
import { useTranslation } from '@/hooks/useTranslation';
import { space } from '@/theme';
import { useByValue } from '../../hooks/useByValue';
import type { PitchFinder } from '../../hooks/usePitchFinder';
import type { ListedPitch } from '../../hooks/useSavedPitches';
import { NoPitches } from './NoPitches';
import { PitchRow, SelectedPitchContext } from './PitchRow';

interface Props {
  finder: PitchFinder;
  /** Places that the typed text may stand for. They come before the pitches. */
  suggestions: ReactNode;
  onOpen: (pitch: Pitch) => void;
  onAdd: () => void;
}

/** Rows that wait to be reused are still drawn anew whenever the list changes. */
const spareRows = 4;
const idOf = ({ id }: Pitch) => id;
/** A row is reused for one of the same build, so that only its words change. */
const buildOf = ({ photoKeys, topTip }: Pitch) => `${photoKeys.length > 0}/${topTip !== null}`;

function useDistanceWords(search: PitchSearch | null) {
  const { t } = useTranslation();
  const words = usePitchWords();
  // Without the filters, so that a change of them leaves the rows as they are.
  const { lat, lon, via, within } = search ?? {};
  const origin = useByValue({ lat, lon, via, within });
  const distancesOf = distancesFor(origin);
  return (pitch: Pitch) => {
    const { way, distanceKm } = distancesOf(pitch);
    if (!way) return distanceKm === null ? undefined : words.distance(distanceKm);
    return t('pitches.row.onWay', {
      along: words.distance(way.alongKm),
      off: words.distance(way.offKm),
    });
  };
}

export function PitchList({ finder, suggestions, onOpen, onAdd }: Props) {
  const { t } = useTranslation();
  const words = usePitchWords();
  const { rows, listKey } = finder;
  const { search } = finder.query;
  const { isCurrent, isOffline, hasMore, isLoadingMore, loadMore } = finder.results;
  const list = useRef<ListRef<ListedPitch>>(null);
  useEffect(
    () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    [listKey, isOffline],
  );

  const distanceTo = useDistanceWords(search);
  const renderItem = ({ item }: { item: ListedPitch }) => (
    <PitchRow pitch={item} distance={distanceTo(item)} words={words} onOpen={onOpen} />
  );

  return (
    <View aria-busy={!isCurrent} style={styles.list}>
      <SelectedPitchContext value={finder.selected?.id}>
        <List
          ref={list}
          testID="pitch-list"
          data={rows}
          renderItem={renderItem}
          keyExtractor={idOf}
          getItemType={buildOf}
          maxItemsInRecyclePool={spareRows}
          // In a browser, `keyboardDismissMode` would also end typing when the list jumps to its top.
          onScrollBeginDrag={() => Keyboard.dismiss()}
          onEndReached={loadMore}
          onEndReachedThreshold={3}
          ListHeaderComponent={
            <View style={styles.header}>
              {suggestions}
              {isOffline && (
                <View style={styles.banner}>
                  <Banner tone="warning" icon={CloudOff} message={t('pitches.offline')} />
                </View>
              )}
            </View>
          }
          ListEmptyComponent={suggestions || rows.length > 0 ? null : <NoPitches finder={finder} />}
          ListFooterComponent={
            hasMore ? (
              <View style={styles.more}>{isLoadingMore && <Loading />}</View>
            ) : (
              <View style={styles.footer}>
                {isCurrent && (
                  <Button
                    compact
                    kind="quiet"
                    icon={MapPinPlus}
                    label={t('pitches.add')}
                    onPress={onAdd}
                  />
                )}
              </View>
            )
          }
        />
      </SelectedPitchContext>
      {rows.some(({ source }) => source === 'osm') && (
        <AppText variant="credit" tone="muted" maxFontSizeMultiplier={1.2} style={styles.credit}>
          {t('pitches.osmCredit')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, overflow: 'hidden' },
  header: { paddingHorizontal: space.lg },
  banner: { paddingBottom: space.sm },
  more: { height: 72 },
  footer: { paddingHorizontal: space.lg, paddingBottom: space.md },
  credit: { paddingVertical: 1, textAlign: 'center' },
});
