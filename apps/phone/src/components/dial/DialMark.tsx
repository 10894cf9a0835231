import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, { type AnimatedStyle } from 'react-native-reanimated';
import { DIAL_UNITS, type DialPoint } from './geometry';

const BOX = 32;

/** Takes back the dial's own turn. */
export const UprightContext = createContext<AnimatedStyle<ViewStyle>[]>([]);

const share = (units: number) => `${50 + (100 * units) / DIAL_UNITS}%` as const;

/** A letter or an icon at a point of the dial, which stays upright however the dial turns. */
export function DialMark({ at, children }: { at: DialPoint; children: ReactNode }) {
  const upright = useContext(UprightContext);
  return (
    <Animated.View style={[styles.mark, { left: share(at.x), top: share(at.y) }, ...upright]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    width: BOX,
    height: BOX,
    margin: -BOX / 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
