import { fromMercator } from '@caravan/rules';
import type { Position } from '@caravan/schema';
import { type ReactNode, useEffect, useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureDetector, useExclusiveGestures, useTapGesture } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import type { MapSurfaceProps } from '../map.types';
import { HereFace } from '../MarkerFace';
import {
  type Camera,
  cameraFitting,
  cameraOn,
  clearBounds,
  clearOffset,
  dragged,
  overdraw,
  pointNear,
  worldWidth,
  zoomed,
} from './camera';
import { Ground } from './Ground';
import { At, OutlineMarker } from './OutlineMarker';
import { projectRoute } from './routePath';
import { useDesktopInput } from './useDesktopInput';
import { useMapMotion } from './useMapMotion';

interface LayerProps {
  origin: Camera;
  live: SharedValue<Camera>;
  children: ReactNode;
}

/** Carries what was laid out around `origin` to where the live camera sees it. */
function Layer({ origin, live, children }: LayerProps) {
  const following = useAnimatedStyle(() => {
    const { x, y, zoom } = live.get();
    return {
      transform: [
        { translateX: (origin.x - x) * worldWidth(zoom) },
        { translateY: (origin.y - y) * worldWidth(zoom) },
        { scale: Math.pow(2, zoom - origin.zoom) },
      ],
    };
  }, [origin, live]);
  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.layer, following]}>
      {children}
    </Animated.View>
  );
}

/** The bundled map, which needs no key and no connection. */
export function OutlineMap(props: MapSurfaceProps) {
  const { ref, label, width, height, insets, start, markers, route, here, still, onSettle } = props;
  const view = { width, height, insets };
  const motion = useMapMotion(() => cameraFitting(start, view), view, !still);
  const { live, drawing, rest, moveTo } = motion;
  const surface = useRef<View>(null);
  useDesktopInput(surface, motion, !still);

  useImperativeHandle(ref, () => ({
    show: (bounds) => moveTo(cameraFitting(bounds, view, live.get().x), false),
    centreOn: (position) => moveTo(cameraOn(position, rest.camera.zoom, view, live.get().x), false),
    zoomBy: (steps) => moveTo(zoomed(motion.heading.get(), steps, 0, clearOffset(insets)), true),
  }));

  const { top, bottom } = insets;
  const reported = useRef<typeof rest>(null);
  useEffect(() => {
    const byUser = rest.byUser && reported.current !== rest;
    reported.current = rest;
    const bounds = clearBounds(rest.camera, { width, height, insets: { top, bottom } });
    onSettle({ bounds, zoom: rest.camera.zoom, byUser });
  }, [rest, width, height, top, bottom, onSettle]);

  const zoomInAt = useLatestCallback((x: number, y: number) =>
    moveTo(zoomed(live.get(), 1, x - width / 2, y - height / 2), true),
  );
  const pressAt = useLatestCallback((x: number, y: number) =>
    props.onPress?.(fromMercator(dragged(live.get(), width / 2 - x, height / 2 - y))),
  );
  const doubleTap = useTapGesture({
    enabled: !still,
    numberOfTaps: 2,
    maxDelay: 200,
    maxDistance: 32,
    onActivate: ({ x, y }) => {
      'worklet';
      scheduleOnRN(zoomInAt, x, y);
    },
  });
  const tap = useTapGesture({
    enabled: !still,
    maxDistance: 12,
    onActivate: ({ x, y }) => {
      'worklet';
      scheduleOnRN(pressAt, x, y);
    },
  });
  const taps = useExclusiveGestures(doubleTap, tap);
  const pressMarker = useLatestCallback((id: string) => {
    if (!motion.isDragging()) props.onMarkerPress?.(id);
  });

  const { origin, middle } = drawing;
  const world = worldWidth(origin.zoom);
  const corner = { x: origin.x * world - width / 2, y: origin.y * world - height / 2 };
  const patch = {
    left: Math.round(middle.x * world - width / 2 - overdraw),
    top: Math.round(middle.y * world - height / 2 - overdraw),
    width: width + 2 * overdraw,
    height: height + 2 * overdraw,
  };
  /** A position's place on the layer, or null outside the patch. */
  const placeOf = (position: Position) => {
    const point = pointNear(position, middle.x);
    const isDrawn =
      Math.abs(point.x - middle.x) * world < patch.width / 2 &&
      Math.abs(point.y - middle.y) * world < patch.height / 2;
    return isDrawn ? { x: point.x * world - corner.x, y: point.y * world - corner.y } : null;
  };
  const herePlace = here && placeOf(here);
  const line = projectRoute(route);

  return (
    <GestureDetector gesture={motion.gesture} touchAction={still ? 'auto' : 'none'}>
      <View
        ref={surface}
        role="group"
        aria-label={label}
        collapsable={false}
        style={styles.surface}
      >
        <GestureDetector gesture={taps} touchAction={still ? 'auto' : 'none'}>
          <View collapsable={false} style={StyleSheet.absoluteFill} />
        </GestureDetector>
        {/* A new origin mounts a new layer, so that drawing and transform change in one frame. */}
        <Layer key={`${origin.x}/${origin.y}/${origin.zoom}`} origin={origin} live={live}>
          <Ground
            {...patch}
            at={{ x: patch.left - Math.round(corner.x), y: patch.top - Math.round(corner.y) }}
            zoom={origin.zoom}
            route={line}
          />
          {herePlace && (
            <At {...herePlace}>
              <HereFace />
            </At>
          )}
          {markers.map(({ position, ...marker }) => {
            const place = placeOf(position);
            const onPress = props.onMarkerPress && pressMarker;
            return (
              place && <OutlineMarker key={marker.id} {...marker} {...place} onPress={onPress} />
            );
          })}
        </Layer>
      </View>
    </GestureDetector>
  );
}

// Browsers then move the layer without painting it again. `clip`, unlike `hidden`, keeps them
// from scrolling the map to a marker that takes the focus.
const inBrowser = (style: object) => (Platform.OS === 'web' ? style : null);

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: 'hidden', ...inBrowser({ overflow: 'clip', outlineOffset: -2 }) },
  // Reanimated sets styles inline, where a browser knows no `box-none`; markers opt back in.
  layer: {
    pointerEvents: 'box-none',
    ...inBrowser({ willChange: 'transform', pointerEvents: 'none' }),
  },
});
