import type { PlanePoint } from '@caravan/rules';
import { startTransition, useState } from 'react';
import { Easing, useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { type Camera, drift, overdraw } from './camera';

export interface Drawing {
  /** What is drawn is laid out from here. It outlasts drags, so they move nothing but the layer. */
  origin: Camera;
  /** The middle of the part that is drawn. */
  middle: PlanePoint;
}

const glide = { duration: 280, easing: Easing.out(Easing.cubic) };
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
export function useMapMotion(start: () => Camera, width: number, glides: boolean) {
  const [rest, setRest] = useState(() => ({ camera: start(), byUser: false }));
  const [drawing, setDrawing] = useState<Drawing>({ origin: rest.camera, middle: rest.camera });
  const live = useSharedValue(rest.camera);
  /** Where the map will come to rest, so that quick presses on a zoom button add up. */
  const heading = useSharedValue(rest.camera);
  const lastDrawn = useSharedValue(rest.camera);
  const lastDragAt = useSharedValue(0);
  const gesturesUnderWay = useSharedValue(0);

  const drawInPassing = (camera: Camera) => {
    // As a transition, it yields to the frames of the drag.
    startTransition(() => setDrawing((before) => redrawn(before, camera, 1)));
  };

  const settle = (camera: Camera, byUser: boolean) => {
    heading.set(camera);
    lastDrawn.set(camera);
    setDrawing((before) => redrawn(before, camera, 0));
    setRest({ camera, byUser });
  };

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

  const animateTo = (camera: Camera, byUser: boolean, timing: typeof glide) => {
    'worklet';
    heading.set(camera);
    live.set(
      withTiming(camera, timing, (finished) => {
        if (finished) scheduleOnRN(settle, camera, byUser);
      }),
    );
  };

  /** Glides to what is close by, and jumps to what is not. */
  const moveTo = (camera: Camera, byUser: boolean) => {
    const from = live.get();
    const [steps, points] = [Math.abs(camera.zoom - from.zoom), drift(from, camera)];
    if (glides && steps + points > 0 && steps <= 2 && points < 2 * width) {
      animateTo(camera, byUser, glide);
    } else {
      live.set(camera);
      settle(camera, byUser);
    }
  };

  /** A browser ends a drag that began on a marker with a click on it. */
  const isDragging = () => gesturesUnderWay.get() > 0 || Date.now() - lastDragAt.get() < 100;

  /** All that gestures need. It keeps its identity, so they are set up once. */
  const grip = { live, lastDragAt, gesturesUnderWay, animateTo, settle, moveTo };
  return { live, heading, drawing, rest, grip, moveTo, settle, isDragging };
}

export type MapMotion = ReturnType<typeof useMapMotion>;
