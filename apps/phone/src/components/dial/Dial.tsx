import { bandsDeg } from '@caravan/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Compass } from './compass';
import { DialFace } from './DialFace';
import { movesOften } from './DialLayer';
import { UprightMarks } from './DialMark';
import { useHeadingUp } from './useHeadingUp';

interface Props {
  compass: Compass;
  targetDeg: number | null;
  bandDeg?: number;
  size: number;
  /** What the picture shows, for screen readers. */
  label: string;
  /** Takes touches. It does not turn with the dial. */
  overlay?: ReactNode;
  /** Drawn north up, with a `HeadingLayer` among them. */
  children: ReactNode;
}

/** The sky from above, with a band at the target. */
export function Dial({ compass, targetDeg, bandDeg, size, label, overlay, children }: Props) {
  const [isHeadingUp] = useHeadingUp();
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
          <DialFace compass={compass} targetDeg={targetDeg} bandDeg={bandDeg ?? bandsDeg.sun} />
          {children}
        </UprightMarks>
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
