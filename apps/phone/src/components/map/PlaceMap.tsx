import { type Bounds, boundsShowing } from '@caravan/rules';
import type { LinePoint, Position } from '@caravan/schema';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {
  lazy,
  type ReactNode,
  type Ref,
  Suspense,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { buildSettings } from '@/buildSettings';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { useOnline } from '@/hooks/useOnline';
import { useTranslation } from '@/hooks/useTranslation';
import { space, usePalette } from '@/theme';
import { mapColoursOf } from '@/theme/mapColours';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import {
  type MapHandle,
  type MapInsets,
  type MapMarker,
  type MapView,
  zoomRange,
} from './map.types';
import { OutlineMap } from './outline/OutlineMap';
import { ScaleBar } from './ScaleBar';

export type { MapHandle, MapMarker, MapView };

interface Props {
  ref?: Ref<MapHandle>;
  /** What a screen reader calls the map. */
  label: string;
  markers?: readonly MapMarker[];
  route?: readonly LinePoint[];
  /** Where the user is. */
  here?: Position | null;
  /** The map shows all of these, and moves whenever their bounds change. */
  fit?: readonly Position[];
  /** What to show first, without `fit`. With null, the map waits to be told. */
  start?: Bounds | null;
  insets?: MapInsets;
  /** Takes no gestures, so that a page scrolls past it. The zoom buttons still work. */
  still?: boolean;
  /** Further buttons, beside those for the zoom. */
  controls?: ReactNode;
  onPress?: (position: Position) => void;
  onMarkerPress?: (id: string) => void;
  /** Called each time the map comes to rest. */
  onSettle?: (view: MapView) => void;
  style?: StyleProp<ViewStyle>;
}

// react-native-maps throws on import where its native half is missing.
const PlatformMap = lazy(async () => ({ default: (await import('./PlatformMap')).PlatformMap }));

const europe: Bounds = { south: 38, west: -9, north: 60, east: 24 };
/** A lone place is shown with enough around it to tell where it is. */
const leastRadiusKm = 8;
const none: readonly never[] = [];

/** The platform's map where it can be used, and otherwise the bundled outline map. */
export function PlaceMap({
  ref,
  fit = none,
  start = europe,
  insets,
  controls,
  style,
  ...props
}: Props) {
  const { t } = useTranslation();
  const { land } = mapColoursOf(usePalette());
  // Keeps the names of towns from running through the legend.
  const ground = { backgroundColor: `${land}DD`, borderRadius: 3 };
  const isOutline = !useOnline() || !buildSettings.mapsAvailable;
  const Surface = isOutline ? OutlineMap : PlatformMap;
  const surface = useRef<MapHandle>(null);
  const [size, setSize] = useState<{ width: number; height: number }>();
  const [view, setView] = useState<MapView>();
  // What was asked for before there was a surface to show it.
  const [wanted, setWanted] = useState<Bounds>();
  const { top = 0, bottom = 0 } = insets ?? {};

  const show = (bounds: Bounds) =>
    surface.current ? surface.current.show(bounds) : setWanted(bounds);
  useImperativeHandle(ref, () => ({
    show,
    centreOn: (position) => surface.current?.centreOn(position),
    zoomBy: (steps) => surface.current?.zoomBy(steps),
  }));

  const fitted = boundsShowing(fit, leastRadiusKm);
  const fittedKey = JSON.stringify(fitted);
  const showFitted = useLatestCallback(() => fitted && show(fitted));
  useEffect(() => void showFitted(), [fittedKey, showFitted]);

  const onSettle = useLatestCallback((settled: MapView) => {
    setView(settled);
    props.onSettle?.(settled);
  });

  return (
    <View testID="map" style={[styles.map, { backgroundColor: land }, style]}>
      {/* Gestures inside a sheet need a root of their own. */}
      <GestureHandlerRootView
        style={StyleSheet.absoluteFill}
        onLayout={({ nativeEvent: { layout } }) => {
          // A screen that is out of sight reports no size.
          if (layout.width > 0 && layout.height > 0)
            setSize({ width: layout.width, height: layout.height });
        }}
      >
        {size && start && (
          <Suspense>
            <Surface
              ref={surface}
              {...size}
              label={props.label}
              insets={{ top, bottom }}
              start={view?.bounds ?? wanted ?? fitted ?? start}
              markers={props.markers ?? none}
              route={props.route ?? none}
              here={props.here ?? null}
              still={props.still ?? false}
              onPress={props.onPress}
              onMarkerPress={props.onMarkerPress}
              onSettle={onSettle}
            />
          </Suspense>
        )}
      </GestureHandlerRootView>
      {isOutline && (
        <View style={[styles.legend, { bottom }]}>
          {view && <ScaleBar {...view} style={ground} />}
          <AppText variant="credit" tone="muted" maxFontSizeMultiplier={1} style={ground}>
            {t('map.credit')}
          </AppText>
        </View>
      )}
      <View style={[styles.controls, { top: top + space.sm, bottom: bottom + space.sm }]}>
        <IconButton
          icon={Minus}
          repeatable
          label={t('map.zoomOut')}
          disabled={view && view.zoom <= zoomRange.min}
          onPress={() => surface.current?.zoomBy(-1)}
        />
        <IconButton
          icon={Plus}
          repeatable
          label={t('map.zoomIn')}
          disabled={isOutline && view && view.zoom >= zoomRange.max}
          onPress={() => surface.current?.zoomBy(1)}
        />
        {controls}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  // On the very edge, so that it hides no marker.
  legend: { position: 'absolute', left: space.sm, gap: 2, pointerEvents: 'none' },
  controls: {
    position: 'absolute',
    right: space.sm,
    width: 44,
    flexDirection: 'column-reverse',
    flexWrap: 'wrap-reverse',
    gap: space.xs,
    pointerEvents: 'box-none',
  },
});
