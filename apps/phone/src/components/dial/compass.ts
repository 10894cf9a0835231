import { isOnTarget, wholeBearing } from '@caravan/rules';
import type { SharedValue } from 'react-native-reanimated';
import { waitingForCompass, type CompassCondition } from '@/services/device/heading.service';
import { paced } from './paced';

export interface CompassReading extends CompassCondition {
  /** In whole degrees. */
  headingDeg: number;
  onTarget: boolean;
  /** The user has frozen the heading. */
  held: boolean;
}

export const isTurnedByHand = ({ sensor, held }: CompassReading): boolean =>
  held || sensor === 'missing';

/** One screen's heading: every frame of it in `drawnDeg` for the dial, and paced for the words. */
export function createCompass(drawnDeg: SharedValue<number>) {
  let current: CompassReading = {
    ...waitingForCompass,
    headingDeg: 0,
    onTarget: false,
    held: false,
  };
  const reading = paced(current);
  let magneticDeg: number | undefined;
  let byHandDeg = 0;
  let offsetDeg = 0;
  let targetDeg: number | null = null;

  const sensedDeg = () => (magneticDeg === undefined ? undefined : magneticDeg + offsetDeg);

  function update(changes: Partial<CompassReading> = {}) {
    const next = { ...current, ...changes };
    const deg = isTurnedByHand(next) ? byHandDeg : sensedDeg();
    if (deg !== undefined) drawnDeg.set(deg);
    next.headingDeg = wholeBearing(deg ?? byHandDeg);
    // In whole degrees, so that the colour never disagrees with the figures beside it.
    next.onTarget =
      deg !== undefined &&
      targetDeg !== null &&
      isOnTarget(next.headingDeg, wholeBearing(targetDeg), current.onTarget);
    const keys = Object.keys(next) as (keyof CompassReading)[];
    if (keys.every((key) => next[key] === current[key])) return;
    current = next;
    reading.set(next);
  }

  return {
    drawnDeg,
    reading,
    /** Where the phone points, held or not. */
    sensedDeg,
    onHeading: (deg: number) => {
      magneticDeg = deg;
      update();
    },
    onCondition: (condition: CompassCondition) => update(condition),
    /** `toTrueDeg` is what turns a magnetic heading into a true one. */
    aim: (toTrueDeg: number, target: number | null) => {
      [offsetDeg, targetDeg] = [toTrueDeg, target];
      update();
    },
    hold: (held: boolean) => {
      byHandDeg = sensedDeg() ?? byHandDeg;
      update({ held });
    },
    turnBy: (deg: number) => {
      byHandDeg += deg;
      update();
    },
  };
}

export type Compass = ReturnType<typeof createCompass>;
