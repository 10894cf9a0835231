import type { ReactNode } from 'react';
import { Platform, StyleSheet, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '@/theme';
import { DIAL_UNITS, RIM } from './geometry';

const viewBox = `${-DIAL_UNITS / 2} ${-DIAL_UNITS / 2} ${DIAL_UNITS} ${DIAL_UNITS}`;
const pointer = `M0,${-RIM + 1}l7,15l-7,-3l-7,3z`;

/** SVG shapes in the dial's units. Android keeps a bitmap of the whole dial for each, so use few. */
export function DialLayer({ children }: { children: ReactNode }) {
  return (
    <Svg viewBox={viewBox} width="100%" height="100%" style={styles.layer}>
      {children}
    </Svg>
  );
}

interface HeadingProps {
  deg: SharedValue<number>;
  testID?: string;
  children: ReactNode;
}

/** The pointer and what turns with it: drawn pointing north, and turned without a render. */
export function HeadingLayer({ deg, testID, children }: HeadingProps) {
  const { text, surface } = usePalette();
  const turn = useAnimatedStyle(() => ({ transform: [{ rotate: `${deg.get()}deg` }] }));
  return (
    <Animated.View testID={testID} style={[styles.layer, movesOften, turn]}>
      <DialLayer>
        {children}
        <Path d={pointer} fill={text} stroke={surface} strokeWidth={1.5} strokeLinejoin="round" />
      </DialLayer>
    </Animated.View>
  );
}

/** Without it a browser paints the whole dial again for each frame. */
export const movesOften = Platform.select({ web: { willChange: 'transform' } as ViewStyle });

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
