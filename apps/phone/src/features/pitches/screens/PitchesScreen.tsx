import { boundsCentre, boundsContain, foldText } from '@caravan/rules';
import type { Pitch } from '@caravan/schema';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import {
  Keyboard,
  type LayoutChangeEvent,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { size, space, usePalette } from '@/theme';
import { DatesSheet } from '../components/finding/DatesSheet';
import { FilterChips } from '../components/finding/FilterChips';
import { FilterSheet } from '../components/finding/FilterSheet';
import { ListHeading } from '../components/finding/ListHeading';
import { ListPanel, type PanelStop, usualGripHeight } from '../components/finding/ListPanel';
import { MoreSheet } from '../components/finding/MoreSheet';
import { PitchList } from '../components/finding/PitchList';
import { PitchMap } from '../components/finding/PitchMap';
import { SearchBar } from '../components/finding/SearchBar';
import { Suggestions } from '../components/finding/Suggestions';
import { WaySheet } from '../components/finding/WaySheet';
import { countOf } from '../filters';
import { useHasWaited } from '../hooks/useHasWaited';
import { useKeptAreas } from '../hooks/useKeptAreas';
import { type Suggestion, useLandmarks } from '../hooks/useLandmarks';
import { usePitchFinder } from '../hooks/usePitchFinder';

/** The share of the room under the search bar that the panel takes at first. */
const halfShare = 0.52;
/** From this zoom on, the middle of the map is a fair guess at where a new pitch lies. */
const placeZoom = 10;
/** The towns are read ahead, but only once map and list are up. */
const settlingMs = 1000;

const measured = (take: (height: number) => void) => (event: LayoutChangeEvent) => {
  // A tab that is out of sight reports no size.
  if (event.nativeEvent.layout.height > 0) take(event.nativeEvent.layout.height);
};

export function PitchesScreen() {
  const navigation = useNavigation();
  const { background, border } = usePalette();
  const safe = useSafeAreaInsets();
  const { width, height, fontScale } = useWindowDimensions();
  // Large text needs the whole width of an upright tablet. On its side there is no height to share.
  const isWide = width >= size.wideFrom * (width > height ? 1 : fontScale);
  const [stop, setStop] = useState<PanelStop>('half');
  const finder = usePitchFinder(!isWide && stop === 'full');
  const kept = useKeptAreas();
  const [sheet, setSheet] = useState<'filters' | 'dates' | 'way' | 'more'>();
  const [hasFocused, setFocused] = useState(false);
  const { query } = finder;
  const user = finder.place.position;
  const hasSettled = useHasWaited(settlingMs, finder.view !== null);
  const landmarksFor = useLandmarks(user, hasFocused || hasSettled);
  const [screenHeight, setScreenHeight] = useState(0);
  const [barHeight, setBarHeight] = useState(0);
  const [gripHeight, setGripHeight] = useState(usualGripHeight);

  const room = Math.max(gripHeight, screenHeight - barHeight);
  const heights = {
    low: gripHeight,
    half: Math.max(gripHeight, Math.round(room * halfShare)),
    full: room,
  };
  const covered = isWide ? 0 : heights[stop === 'low' ? 'low' : 'half'];
  const insets = { top: barHeight, bottom: covered };

  const open = useLatestCallback((pitch: Pitch) => {
    Keyboard.dismiss();
    finder.selectRow(pitch);
    navigation.navigate('PitchDetail', { pitchId: pitch.id });
  });
  const add = useLatestCallback(() => {
    const { view } = finder;
    const inView = view && user && boundsContain(view.bounds, user) ? user : null;
    const middle = view && view.zoom >= placeZoom ? boundsCentre(view.bounds) : null;
    navigation.navigate('AddPitch', { ...(inView ?? middle) });
  });
  const type = useLatestCallback((text: string) => {
    query.setText(text);
    // The keyboard would hide a lower panel.
    setStop(text === '' ? 'half' : 'full');
  });
  const showBoth = () => setStop('half');
  const choose = useLatestCallback((place: Suggestion) => {
    Keyboard.dismiss();
    query.lookAt(place);
    showBoth();
  });
  const submit = useLatestCallback(() => {
    const [first, otherReading] = landmarksFor(query.text.trim(), 1);
    if (otherReading) return;
    const isMeant =
      first &&
      (finder.rows.length === 0 ||
        first.kind === 'position' ||
        foldText(first.name) === foldText(query.text));
    if (isMeant && query.text !== query.scope?.name) choose(first);
    else showBoth();
  });

  const { typed } = query;
  const places = useMemo(() => landmarksFor(typed, 3), [landmarksFor, typed]);
  const suggestions = places.length > 0 && (
    <Suggestions places={places} origin={user} onChoose={choose} />
  );
  const heading = <ListHeading finder={finder} onMore={() => setSheet('more')} />;
  const list = <PitchList finder={finder} suggestions={suggestions} onOpen={open} onAdd={add} />;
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
        <View
          style={[
            styles.side,
            { paddingTop: safe.top + space.lg, borderColor: border, maxWidth: 420 * fontScale },
          ]}
        >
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
            text={query.text}
            count={countOf(query.choice)}
            onType={type}
            onFocus={() => setFocused(true)}
            onSubmit={submit}
            onFilters={() => setSheet('filters')}
          />
          <FilterChips
            choice={query.choice}
            hasWay={query.way !== null}
            savedOnly={query.savedOnly}
            onChange={query.changeChoice}
            onSavedOnly={query.setSavedOnly}
            onOpen={setSheet}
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
                onGripHeight={(grip) => grip > 0 && setGripHeight(grip)}
              >
                {list}
              </ListPanel>
            )}
          </>
        )}
      </View>
      {sheet === 'filters' && <FilterSheet query={query} rows={finder.rows} onClose={closeSheet} />}
      {sheet === 'dates' && (
        <DatesSheet
          dates={query.choice.dates}
          onChange={(dates) => query.changeChoice({ dates })}
          onClose={closeSheet}
        />
      )}
      {sheet === 'way' && (
        <WaySheet way={query.way} user={user} onChange={query.travel} onClose={closeSheet} />
      )}
      {sheet === 'more' && (
        <MoreSheet finder={finder} kept={kept} onAdd={add} onClose={closeSheet} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row' },
  side: { width: '45%', borderRightWidth: 1 },
  main: { flex: 1, overflow: 'hidden' },
  bar: { zIndex: 1, gap: space.sm, paddingBottom: space.sm, pointerEvents: 'box-none' },
});
