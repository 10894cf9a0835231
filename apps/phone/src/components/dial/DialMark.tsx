import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Compass } from './compass';
import { DIAL_UNITS, type DialPoint } from './geometry';
import { useRestingHeading } from './useRestingHeading';

const BOX = 32;

const TurnContext = createContext(0);

interface Props {
  compass: Compass;
  isHeadingUp: boolean;
  children: ReactNode;
}

/** Marks ride with a turning dial, as on a real compass, and stand upright again when it rests. */
export function UprightMarks({ compass, isHeadingUp, children }: Props) {
  const restingDeg = useRestingHeading(compass);
  return <TurnContext value={isHeadingUp ? restingDeg : 0}>{children}</TurnContext>;
}

const share = (units: number) => `${50 + (100 * units) / DIAL_UNITS}%` as const;

/** A letter or an icon at a point of the dial. */
export function DialMark({ at, children }: { at: DialPoint; children: ReactNode }) {
  const deg = useContext(TurnContext);
  const upright = deg !== 0 && { transform: [{ rotate: `${deg}deg` }] };
  return (
    <View style={[styles.mark, { left: share(at.x), top: share(at.y) }, upright]}>{children}</View>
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
