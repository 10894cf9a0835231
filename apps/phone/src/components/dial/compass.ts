import { bandsDeg, isOnTarget, wholeBearing } from '@caravan/rules';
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

/** Whether the heading is one that the phone really points in. */
export const isPointing = ({ sensor, tilted }: CompassCondition): boolean =>
  sensor === 'live' && !tilted;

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
  let bandDeg = bandsDeg.sun;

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
      isOnTarget(next.headingDeg, wholeBearing(targetDeg), current.onTarget, bandDeg);
    const keys = Object.keys(next) as (keyof CompassReading)[];
    if (keys.every((key) => next[key] === current[key])) return;
    current = next;
    reading.set(next);
  }

  return {
    drawnDeg,
    reading,
    /** Where the phone points, held or not. Undefined unless it lies flat and has a reading. */
    sensedDeg: () => (isPointing(current) ? sensedDeg() : undefined),
    /** The heading that is drawn, if it is the phone's or the user's own. */
    shownDeg: () =>
      isTurnedByHand(current) ? byHandDeg : isPointing(current) ? sensedDeg() : undefined,
    onHeading: (deg: number) => {
      magneticDeg = deg;
      update();
    },
    onCondition: (condition: CompassCondition) => update(condition),
    /** `toTrueDeg` is what turns a magnetic heading into a true one. */
    aim: (toTrueDeg: number, target: number | null, band: number) => {
      [offsetDeg, targetDeg, bandDeg] = [toTrueDeg, target, band];
      update();
    },
    /** Null follows the phone again. */
    holdAt: (deg: number | null) => {
      byHandDeg = deg ?? byHandDeg;
      update({ held: deg !== null });
    },
    turnBy: (deg: number) => {
      byHandDeg += deg;
      update();
    },
  };
}

export type Compass = ReturnType<typeof createCompass>;
