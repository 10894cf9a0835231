import { boundsCentre, boundsContain } from '@caravan/rules';
import type { Pitch } from '@caravan/schema';
import { useNavigation } from '@react-navigation/native';
import { startTransition, useCallback, useMemo, useState } from 'react';
import { Keyboard, type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '@/hooks/useIsWide';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { space, usePalette } from '@/theme';
import { FilterSheet } from '../components/finding/FilterSheet';
import { ListHeading } from '../components/finding/ListHeading';
import { ListPanel, type PanelStop } from '../components/finding/ListPanel';
import { MoreSheet } from '../components/finding/MoreSheet';
import { PitchList } from '../components/finding/PitchList';
import { PitchMap } from '../components/finding/PitchMap';
import { SearchBar } from '../components/finding/SearchBar';
import { useKeptAreas } from '../hooks/useKeptAreas';
import { usePitchFinder } from '../hooks/usePitchFinder';

/** The share of the room under the search bar that the panel takes at first. */
const halfShare = 0.52;
/** From this zoom on, the middle of the map is a fair guess at where a new pitch lies. */
const placeZoom = 10;

const measured = (take: (height: number) => void) => (event: LayoutChangeEvent) => {
  // A tab that is out of sight reports no size.
  if (event.nativeEvent.layout.height > 0) take(event.nativeEvent.layout.height);
};

export function PitchesScreen() {
  const navigation = useNavigation();
  const { background, border } = usePalette();
  const safe = useSafeAreaInsets();
  const isWide = useIsWide();
  const finder = usePitchFinder();
  const kept = useKeptAreas();
  const [sheet, setSheet] = useState<'filters' | 'more'>();
  const [stop, setStop] = useState<PanelStop>('half');
  const [screenHeight, setScreenHeight] = useState(0);
  const [barHeight, setBarHeight] = useState(0);
  const [gripHeight, setGripHeight] = useState(76);

  const room = Math.max(gripHeight, screenHeight - barHeight);
  const heights = {
    low: gripHeight,
    half: Math.max(gripHeight, Math.round(room * halfShare)),
    full: room,
  };
  const covered = isWide ? 0 : heights[stop === 'low' ? 'low' : 'half'];
  const insets = useMemo(() => ({ top: barHeight, bottom: covered }), [barHeight, covered]);

  const open = useLatestCallback((pitch: Pitch) => {
    Keyboard.dismiss();
    startTransition(() => finder.selectRow(pitch));
    navigation.navigate('PitchDetail', { pitchId: pitch.id });
  });
  const add = () => {
    const { view, place } = finder;
    const user =
      view && place.position && boundsContain(view.bounds, place.position) ? place.position : null;
    const middle = view && view.zoom >= placeZoom ? boundsCentre(view.bounds) : null;
    navigation.navigate('AddPitch', { ...(user ?? middle) });
  };
  const type = useLatestCallback((text: string) => {
    finder.query.setText(text);
    // The keyboard would hide a lower panel.
    setStop(text === '' ? 'half' : 'full');
  });
  const showBoth = useCallback(() => setStop('half'), []);
  const openFilters = useCallback(() => setSheet('filters'), []);

  const heading = <ListHeading finder={finder} onMore={() => setSheet('more')} />;
  const list = <PitchList finder={finder} onOpen={open} onAdd={add} />;
  const closeSheet = () => setSheet(undefined);

  return (
    <View
      onLayout={measured(setScreenHeight)}
      style={[
        styles.screen,
        { backgroundColor: background, paddingLeft: safe.left, paddingRight: safe.right },
      ]}
    >
      {isWide && (
        <View style={[styles.side, { paddingTop: safe.top + space.lg, borderColor: border }]}>
          {heading}
          {list}
        </View>
      )}
      <View style={styles.main}>
        <View
          onLayout={measured(setBarHeight)}
          style={[styles.bar, { paddingTop: safe.top + space.md }]}
        >
          <SearchBar
            query={finder.query}
            onType={type}
            onSubmit={showBoth}
            onFilters={openFilters}
          />
        </View>
        {screenHeight > 0 && barHeight > 0 && (
          <>
            <PitchMap {...finder.mapProps} insets={insets} onSelect={showBoth} onOpen={open} />
            {!isWide && (
              <ListPanel
                heights={heights}
                stop={stop}
                onStop={setStop}
                heading={heading}
                onGripHeight={(height) => height > 0 && setGripHeight(height)}
              >
                {list}
              </ListPanel>
            )}
          </>
        )}
      </View>
      {sheet === 'filters' && <FilterSheet query={finder.query} onClose={closeSheet} />}
      {sheet === 'more' && (
        <MoreSheet finder={finder} kept={kept} onAdd={add} onClose={closeSheet} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row' },
  side: { width: '45%', maxWidth: 420, borderRightWidth: 1 },
  main: { flex: 1, overflow: 'hidden' },
  bar: { zIndex: 1, gap: space.sm, paddingBottom: space.sm, pointerEvents: 'box-none' },
});
