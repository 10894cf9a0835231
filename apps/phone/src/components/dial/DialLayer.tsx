import type { ReactNode } from 'react';
import { Platform, StyleSheet, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { DIAL_UNITS } from './geometry';

const viewBox = `${-DIAL_UNITS / 2} ${-DIAL_UNITS / 2} ${DIAL_UNITS} ${DIAL_UNITS}`;

/** SVG shapes in the dial's units, laid over the whole dial. */
export function DialLayer({ children }: { children: ReactNode }) {
  return (
    <Svg viewBox={viewBox} width="100%" height="100%" style={styles.layer}>
      {children}
    </Svg>
  );
}

interface TurningProps {
  deg: SharedValue<number>;
  testID?: string;
  children: ReactNode;
}

/** A layer that is drawn pointing north, and turned without a render. */
export function TurningLayer({ deg, testID, children }: TurningProps) {
  const turn = useAnimatedStyle(() => ({ transform: [{ rotate: `${deg.get()}deg` }] }));
  return (
    <Animated.View testID={testID} style={[styles.layer, movesOften, turn]}>
      <DialLayer>{children}</DialLayer>
    </Animated.View>
  );
}

/** Without it a browser paints the whole dial again for each frame. */
export const movesOften = Platform.select({ web: { willChange: 'transform' } as ViewStyle });

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
