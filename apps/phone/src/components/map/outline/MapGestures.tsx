import { fromMercator, type ViewSize } from '@caravan/rules';
import type { Position } from '@caravan/schema';
import { createContext, type PropsWithChildren, type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useExclusiveGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { cancelAnimation, Easing } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { dragged, zoomed } from './camera';
import type { MapMotion } from './useMapMotion';

interface Props extends ViewSize {
  grip: MapMotion['grip'];
  onPress: (position: Position) => void;
}

const coast = { duration: 480, easing: Easing.out(Easing.cubic) };
/** A flick carries on for as far as the finger would have gone in this many seconds. */
const coastSeconds = 0.16;
const slowestFlick = 250;

const ContentContext = createContext<ReactNode>(null);
const Content = () => useContext(ContentContext);

function Detectors({ grip, width, height, onPress }: Props) {
  const { live, lastDragAt, gesturesUnderWay, animateTo, settle, moveTo } = grip;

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

  const moves = useSimultaneousGestures(pan, pinch);

  const zoomInAt = useLatestCallback((x: number, y: number) =>
    moveTo(zoomed(live.get(), 1, x - width / 2, y - height / 2), true),
  );
  const pressAt = useLatestCallback((x: number, y: number) =>
    onPress(fromMercator(dragged(live.get(), width / 2 - x, height / 2 - y))),
  );
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDelay: 200,
    maxDistance: 32,
    onActivate: ({ x, y }) => {
      'worklet';
      scheduleOnRN(zoomInAt, x, y);
    },
  });
  const tap = useTapGesture({
    maxDistance: 12,
    onActivate: ({ x, y }) => {
      'worklet';
      scheduleOnRN(pressAt, x, y);
    },
  });
  const taps = useExclusiveGestures(doubleTap, tap);

  return (
    <GestureDetector gesture={moves} touchAction="none">
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <GestureDetector gesture={taps} touchAction="none">
          <View collapsable={false} style={StyleSheet.absoluteFill} />
        </GestureDetector>
        <Content />
      </View>
    </GestureDetector>
  );
}

/** Drag, pinch and taps. What is drawn goes past the detectors, which each render sets up anew. */
export function MapGestures({ grip, width, height, onPress, children }: PropsWithChildren<Props>) {
  return (
    <ContentContext value={children}>
      <Detectors grip={grip} width={width} height={height} onPress={onPress} />
    </ContentContext>
  );
}
