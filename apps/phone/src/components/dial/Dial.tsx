import { bandsDeg } from '@caravan/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { usePalette } from '@/theme';
import type { Compass } from './compass';
import { DialFace } from './DialFace';
import { movesOften, TurningLayer } from './DialLayer';
import { UprightMarks } from './DialMark';
import { RIM } from './geometry';
import { usePaced } from './paced';
import { useHeadingUp } from './useHeadingUp';

const pointer = `M0,${-RIM + 1}l7,15l-7,-3l-7,3z`;

interface Props {
  compass: Compass;
  targetDeg: number | null;
  bandDeg?: number;
  size: number;
  /** What the picture shows, for screen readers. */
  label: string;
  /** Takes touches. It does not turn with the dial. */
  overlay?: ReactNode;
  /** Drawn north up. */
  children: ReactNode;
}

/** The sky from above, with a band at the target and a pointer at the heading. */
export function Dial({ compass, targetDeg, bandDeg, size, label, overlay, children }: Props) {
  const { text, surface } = usePalette();
  const [isHeadingUp] = useHeadingUp();
  const onTarget = usePaced(compass.reading, (reading) => reading.onTarget);
  const { drawnDeg } = compass;
  const turned = useAnimatedStyle(() => ({
    transform: [{ rotate: `${isHeadingUp ? -drawnDeg.get() : 0}deg` }],
  }));
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      testID="dial"
      style={[styles.dial, styles.centred, { width: size, height: size }]}
    >
      <Animated.View
        testID="dial-world"
        style={[StyleSheet.absoluteFill, styles.centred, isHeadingUp && movesOften, turned]}
      >
        <UprightMarks compass={compass} isHeadingUp={isHeadingUp}>
          <DialFace targetDeg={targetDeg} bandDeg={bandDeg ?? bandsDeg.sun} onTarget={onTarget} />
          {children}
        </UprightMarks>
        <TurningLayer deg={drawnDeg} testID="dial-pointer">
          <Path d={pointer} fill={text} stroke={surface} strokeWidth={1.5} strokeLinejoin="round" />
        </TurningLayer>
      </Animated.View>
      {overlay}
    </View>
  );
}

const styles = StyleSheet.create({
  // Hidden, because the corners of a turned layer would widen the page.
  dial: { alignSelf: 'center', overflow: 'hidden' },
  centred: { alignItems: 'center', justifyContent: 'center' },
});
