import { createContext, useContext, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import type { Compass } from './compass';
import { DIAL_UNITS, type DialPoint } from './geometry';
import { useRestingHeading } from './useRestingHeading';

const box = { width: 32, height: 18 };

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

/** How far to turn something on the dial so that it stands upright. */
export const useUprightDeg = () => useContext(TurnContext);

function usePlacement({ x, y }: DialPoint) {
  const deg = useUprightDeg();
  const upright = deg !== 0 && { transform: [{ rotate: `${deg}deg` }] };
  return [styles.box, { left: share(x), top: share(y) }, upright];
}

/** A small view at a point of the dial. */
export function DialMark({ at, children }: { at: DialPoint; children: ReactNode }) {
  const placement = usePlacement(at);
  return <View style={[placement, styles.mark]}>{children}</View>;
}

/** A letter or a number at a point of the dial. */
export function DialLabel({ at, ...text }: { at: DialPoint } & ComponentProps<typeof AppText>) {
  const placement = usePlacement(at);
  return <AppText maxFontSizeMultiplier={1} style={[placement, styles.label]} {...text} />;
}

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    ...box,
    marginLeft: -box.width / 2,
    marginTop: -box.height / 2,
    pointerEvents: 'none',
  },
  mark: { alignItems: 'center', justifyContent: 'center' },
  label: { textAlign: 'center', lineHeight: box.height },
});
