import {
  type Bounds,
  boundsCentre,
  longitudeSpan,
  meridiansAround,
  stretchesOf,
  worldWidthAt,
} from '@caravan/rules';
import type { Position } from '@caravan/schema';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { type MapMarkerProps, Marker, Polyline, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { usePalette } from '@/theme';
import { fitPadding, type MapSurfaceProps } from './map.types';
import { HereFace, MarkerFace } from './MarkerFace';

const glideMs = 280;
const middle = { x: 0.5, y: 0.5 };

const coordinateOf = ({ lat, lon }: Position) => ({ latitude: lat, longitude: lon });

// MapKit throws for a region that is larger than the world.
function scaled(region: Region, factor: number): Region {
  return {
    ...region,
    latitudeDelta: Math.min(170, region.latitudeDelta * factor),
    longitudeDelta: Math.min(350, region.longitudeDelta * factor),
  };
}

function regionOf(bounds: Bounds, width: number): Region {
  const deltas = {
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: longitudeSpan(bounds),
  };
  return scaled({ ...coordinateOf(boundsCentre(bounds)), ...deltas }, 1 + (2 * fitPadding) / width);
}

/** Google's map draws a marker as a picture; taking one every frame would stall it. */
function PictureMarker(props: MapMarkerProps) {
  const [isSettled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), 500);
    return () => clearTimeout(timer);
  }, []);
  return <Marker anchor={middle} tracksViewChanges={!isSettled} {...props} />;
}

/** Apple's map on iOS, and Google's on Android. */
export function PlatformMap(props: MapSurfaceProps) {
  const { ref, label, width, insets, markers, route, here, still } = props;
  const { isDark, accent } = usePalette();
  const map = useRef<MapView>(null);
  const [initialRegion] = useState(() => regionOf(props.start, width));
  const region = useRef(initialRegion);
  // Only Google's map says whether a move was a gesture, so the app notes its own moves.
  const movedByApp = useRef(true);
  // Google's map drops a move that comes before it is ready.
  const isReady = useRef(false);

  const reducedMotion = useReducedMotion();
  const glideTo = (target: Region, byApp: boolean) => {
    movedByApp.current = byApp;
    if (!isReady.current) region.current = target;
    map.current?.animateToRegion(target, reducedMotion ? 0 : glideMs);
  };
  useImperativeHandle(ref, () => ({
    show: (bounds) => glideTo(regionOf(bounds, width), true),
    centreOn: (position) => glideTo({ ...region.current, ...coordinateOf(position) }, true),
    zoomBy: (steps) => glideTo(scaled(region.current, 2 ** -steps), false),
  }));

  const settle = (shown: Region) => {
    // Google's map gives a negative span across 180°.
    const span = shown.longitudeDelta < 0 ? shown.longitudeDelta + 360 : shown.longitudeDelta;
    if (span === 0) return;
    region.current = { ...shown, longitudeDelta: span };
    props.onSettle({
      bounds: {
        south: Math.max(-90, shown.latitude - shown.latitudeDelta / 2),
        north: Math.min(90, shown.latitude + shown.latitudeDelta / 2),
        ...meridiansAround(shown.longitude, span / 2),
      },
      zoom: Math.log2((width * 360) / span / worldWidthAt(0)),
      byUser: !movedByApp.current,
    });
    movedByApp.current = true;
  };
  const catchUp = () => {
    if (!isReady.current && region.current !== initialRegion)
      map.current?.animateToRegion(region.current, 0);
    isReady.current = true;
    settle(region.current);
  };
  const lines = stretchesOf(route).filter(({ length }) => length > 1);

  return (
    <MapView
      ref={map}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      mapPadding={{ ...insets, left: 0, right: 0 }}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      scrollEnabled={!still}
      zoomEnabled={!still}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={catchUp}
      onTouchStart={() => (movedByApp.current = false)}
      onRegionChangeComplete={settle}
      onPress={({ nativeEvent: { action, coordinate } }) => {
        if (action !== 'marker-press')
          props.onPress?.({ lat: coordinate.latitude, lon: coordinate.longitude });
      }}
    >
      {lines.map((line, index) => (
        <Polyline
          key={index}
          coordinates={line.map(coordinateOf)}
          strokeColor={accent}
          strokeWidth={4}
        />
      ))}
      {here && (
        <PictureMarker coordinate={coordinateOf(here)} tappable={false}>
          <HereFace />
        </PictureMarker>
      )}
      {markers.map(({ id, position, label: spoken, ...face }) => (
        <PictureMarker
          key={[id, face.text, face.selected, isDark].join()}
          coordinate={coordinateOf(position)}
          accessibilityLabel={spoken}
          zIndex={face.selected ? 2 : 1}
          stopPropagation
          onPress={() => props.onMarkerPress?.(id)}
        >
          <MarkerFace {...face} />
        </PictureMarker>
      ))}
    </MapView>
  );
}
