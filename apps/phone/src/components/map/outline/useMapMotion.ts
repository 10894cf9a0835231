import type { PlanePoint, ViewSize } from '@caravan/rules';
import { startTransition, useCallback, useState } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import {
  cancelAnimation,
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { type Camera, dragged, drift, overdraw, zoomed } from './camera';

export interface Drawing {
  /** What is drawn is laid out from here. It outlasts drags, so they move nothing but the layer. */
  origin: Camera;
  /** The middle of the part that is drawn. */
  middle: PlanePoint;
}

const glide = { duration: 280, easing: Easing.out(Easing.cubic) };
const coast = { duration: 480, easing: Easing.out(Easing.cubic) };
/** A flick carries on for as far as the finger would have gone in this many seconds. */
const coastSeconds = 0.16;
const slowestFlick = 250;
/** Native transforms are single precision, so the layer must not stray far from its origin. */
const farthestFromOrigin = 20_000;

function redrawn({ origin }: Drawing, camera: Camera, zoomSlack: number): Drawing {
  const keepsOrigin =
    Math.abs(camera.zoom - origin.zoom) <= zoomSlack && drift(origin, camera) < farthestFromOrigin;
  return { origin: keepsOrigin ? origin : camera, middle: camera };
}

/**
 * Gestures move `live` on the UI thread. React draws again only when the view nears the edge of
 * what is drawn, and when the map comes to rest.
 */
export function useMapMotion(start: () => Camera, { width, height }: ViewSize, enabled: boolean) {
  const [rest, setRest] = useState(() => ({ camera: start(), byUser: false }));
  const [drawing, setDrawing] = useState<Drawing>({ origin: rest.camera, middle: rest.camera });
  const live = useSharedValue(rest.camera);
  /** Where the map will come to rest, so that quick presses on a zoom button add up. */
  const heading = useSharedValue(rest.camera);
  const lastDrawn = useSharedValue(rest.camera);
  const lastDragAt = useSharedValue(0);
  const gesturesUnderWay = useSharedValue(0);

  const drawInPassing = useCallback((camera: Camera) => {
    // As a transition, it yields to the frames of the drag.
    startTransition(() => setDrawing((before) => redrawn(before, camera, 1)));
  }, []);

  const settle = useCallback(
    (camera: Camera, byUser: boolean) => {
      heading.set(camera);
      lastDrawn.set(camera);
      setDrawing((before) => redrawn(before, camera, 0));
      setRest({ camera, byUser });
    },
    [heading, lastDrawn],
  );

  useAnimatedReaction(
    () => live.get(),
    (camera) => {
      const drawn = lastDrawn.get();
      if (drift(drawn, camera) < overdraw * 0.75 && Math.abs(camera.zoom - drawn.zoom) < 1.05)
        return;
      lastDrawn.set(camera);
      scheduleOnRN(drawInPassing, camera);
    },
    [drawInPassing],
  );

  const animateTo = useCallback(
    (camera: Camera, byUser: boolean, timing: typeof glide) => {
      'worklet';
      heading.set(camera);
      live.set(
        withTiming(camera, timing, (finished) => {
          if (finished) scheduleOnRN(settle, camera, byUser);
        }),
      );
    },
    [heading, live, settle],
  );

  /** Glides to what is close by, and jumps to what is not. */
  const moveTo = useCallback(
    (camera: Camera, byUser: boolean) => {
      const from = live.get();
      const [steps, points] = [Math.abs(camera.zoom - from.zoom), drift(from, camera)];
      if (steps + points > 0 && steps <= 2 && points < 2 * width) {
        animateTo(camera, byUser, glide);
      } else {
        live.set(camera);
        settle(camera, byUser);
      }
    },
    [animateTo, live, settle, width],
  );

  const takeHold = () => {
    'worklet';
    cancelAnimation(live);
    gesturesUnderWay.set(gesturesUnderWay.get() + 1);
  };

  const letGo = (velocityX: number, velocityY: number) => {
    'worklet';
    lastDragAt.set(Date.now());
    gesturesUnderWay.set(gesturesUnderWay.get() - 1);
    if (gesturesUnderWay.get() > 0) return;
    const camera = live.get();
    if (Math.hypot(velocityX, velocityY) < slowestFlick) scheduleOnRN(settle, camera, true);
    else
      animateTo(dragged(camera, velocityX * coastSeconds, velocityY * coastSeconds), true, coast);
  };

  const pan = usePanGesture({
    enabled,
    averageTouches: true,
    minDistance: 6,
    onActivate: takeHold,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      live.set(dragged(live.get(), changeX, changeY));
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      'worklet';
      letGo(velocityX, velocityY);
    },
  });

  const pinch = usePinchGesture({
    enabled,
    onActivate: takeHold,
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      if (!(scaleChange > 0)) return;
      live.set(zoomed(live.get(), Math.log2(scaleChange), focalX - width / 2, focalY - height / 2));
    },
    onDeactivate: () => {
      'worklet';
      letGo(0, 0);
    },
  });

  /** A browser ends a drag that began on a marker with a click on it. */
  const isDragging = useCallback(
    () => gesturesUnderWay.get() > 0 || Date.now() - lastDragAt.get() < 100,
    [gesturesUnderWay, lastDragAt],
  );

  const gesture = useSimultaneousGestures(pan, pinch);
  return { live, heading, drawing, rest, gesture, moveTo, settle, isDragging };
}

export type MapMotion = ReturnType<typeof useMapMotion>;
