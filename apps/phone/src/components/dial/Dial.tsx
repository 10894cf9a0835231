import { atan2Deg, turnBetween } from '@caravan/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { Path } from 'react-native-svg';
import { usePalette } from '@/theme';
import { isTurnedByHand, type Compass } from './compass';
import { DialFace } from './DialFace';
import { TurningLayer } from './DialLayer';
import { DIAL_UNITS, HORIZON, RIM } from './geometry';
import { usePaced } from './paced';

const pointer = `M0,${-RIM + 5}l8,19l-8,-4l-8,4z`;

/** Turns the drawing by finger. It covers only the inside, so that the rim still scrolls the screen. */
function Grip({ compass, radius }: { compass: Compass; radius: number }) {
  const bearingAt = (x: number, y: number) => atan2Deg(x - radius, radius - y);
  const pan = usePanGesture({
    disableReanimated: true,
    minDistance: 2,
    onUpdate: ({ x, y, changeX, changeY }) =>
      compass.turnBy(turnBetween(bearingAt(x - changeX, y - changeY), bearingAt(x, y))),
  });
  return (
    <GestureDetector gesture={pan}>
      <View
        collapsable={false}
        style={{ width: 2 * radius, height: 2 * radius, borderRadius: radius }}
      />
    </GestureDetector>
  );
}

interface Props {
  compass: Compass;
  targetDeg: number | null;
  size: number;
  /** What the picture shows, for screen readers. */
  label: string;
  children: ReactNode;
}

/** The sky from above, north up, with a band at the target and a pointer at the heading. */
export function Dial({ compass, targetDeg, size, label, children }: Props) {
  const { text, surface } = usePalette();
  const onTarget = usePaced(compass.reading, (reading) => reading.onTarget);
  const byHand = usePaced(compass.reading, isTurnedByHand);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      testID="dial"
      style={[styles.dial, { width: size, height: size }]}
    >
      <DialFace targetDeg={targetDeg} onTarget={onTarget} />
      {children}
      <TurningLayer deg={compass.drawnDeg} testID="dial-pointer">
        <Path d={pointer} fill={text} stroke={surface} strokeWidth={1.5} strokeLinejoin="round" />
      </TurningLayer>
      {byHand && <Grip compass={compass} radius={(size * HORIZON) / DIAL_UNITS} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // Hidden, because the corners of a turned layer would widen the page.
  dial: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
