import type { Position } from '@caravan/schema';
import { type ReactNode, useEffect, useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import type { MapSurfaceProps } from '../map.types';
import { HereFace } from '../MarkerFace';
import {
  type Camera,
  cameraFitting,
  cameraOn,
  clearBounds,
  clearOffset,
  overdraw,
  pointNear,
  worldWidth,
  zoomed,
} from './camera';
import { Ground } from './Ground';
import { MapGestures } from './MapGestures';
import { At, OutlineMarker } from './OutlineMarker';
import { projectRoute } from './routePath';
import { useDesktopInput } from './useDesktopInput';
import { type Drawing, useMapMotion } from './useMapMotion';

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

interface PictureProps extends Pick<
  MapSurfaceProps,
  'width' | 'height' | 'markers' | 'route' | 'here' | 'onMarkerPress'
> {
  drawing: Drawing;
  live: SharedValue<Camera>;
  /** How far past the view's edges to draw. */
  margin: number;
}

function Picture({
  drawing,
  live,
  width,
  height,
  margin,
  markers,
  route,
  here,
  onMarkerPress,
}: PictureProps) {
  const { origin, middle } = drawing;
  const world = worldWidth(origin.zoom);
  const corner = { x: origin.x * world - width / 2, y: origin.y * world - height / 2 };
  const patch = {
    left: Math.round(middle.x * world - width / 2 - margin),
    top: Math.round(middle.y * world - height / 2 - margin),
    width: width + 2 * margin,
    height: height + 2 * margin,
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

  // A new origin mounts a new layer, so that drawing and transform change in one frame.
  return (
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
        return (
          place && <OutlineMarker key={marker.id} {...marker} {...place} onPress={onMarkerPress} />
        );
      })}
    </Layer>
  );
}

/** The bundled map, which needs no key and no connection. */
export function OutlineMap(props: MapSurfaceProps) {
  const { ref, label, width, height, insets, start, markers, route, here, still, onSettle } = props;
  const view = { width, height, insets };
  const motion = useMapMotion(() => cameraFitting(start, view), width, !still);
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

  const press = useLatestCallback((position: Position) => props.onPress?.(position));
  const pressMarker = useLatestCallback((id: string) => {
    if (!motion.isDragging()) props.onMarkerPress?.(id);
  });

  const picture = (
    <Picture
      drawing={drawing}
      live={live}
      width={width}
      height={height}
      margin={still ? 0 : overdraw}
      markers={markers}
      route={route}
      here={here}
      onMarkerPress={props.onMarkerPress && pressMarker}
    />
  );

  return (
    <View ref={surface} role="group" aria-label={label} style={styles.surface}>
      {still ? (
        picture
      ) : (
        <MapGestures grip={motion.grip} width={width} height={height} onPress={press}>
          {picture}
        </MapGestures>
      )}
    </View>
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
