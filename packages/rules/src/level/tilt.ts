import { cosDeg, sinDeg } from '../sky/angles';

/** The direction of "up" in the device's axes: x to the right, y to the top edge, z out of the screen. */
interface Up {
  x: number;
  y: number;
  z: number;
}

/** Pitch is positive with the front (the phone's top edge) high, roll with the left side high. */
export interface Tilt {
  pitchDeg: number;
  rollDeg: number;
}

export const noTilt: Tilt = { pitchDeg: 0, rollDeg: 0 };

const degreesPerRadian = 180 / Math.PI;
/** No caravan stands this steep: beyond it the phone is in someone's hand. */
const steepestFloorDeg = 20;
/** A camera bump or a case tilts a phone by a few degrees; more than this is the surface. */
const largestOffsetDeg = 10;
const largestWobbleDeg = 0.75;

export function tiltOf({ x, y, z }: Up, zero: Tilt = noTilt): Tilt {
  return {
    pitchDeg: Math.atan2(y, Math.hypot(x, z)) * degreesPerRadian - zero.pitchDeg,
    rollDeg: Math.atan2(-x, Math.hypot(y, z)) * degreesPerRadian - zero.rollDeg,
  };
}

/** The same tilt as seen on a screen that is turned anticlockwise from the device's own axes. */
export function tiltOnScreen({ pitchDeg, rollDeg }: Tilt, rotationDeg: number): Tilt {
  const [cos, sin] = [Math.round(cosDeg(rotationDeg)), Math.round(sinDeg(rotationDeg))];
  return { pitchDeg: pitchDeg * cos - rollDeg * sin, rollDeg: pitchDeg * sin + rollDeg * cos };
}

function angleFromFlatDeg({ x, y, z }: Up): number {
  return Math.atan2(Math.hypot(x, y), z) * degreesPerRadian;
}

export function liesFlat(up: Up): boolean {
  return angleFromFlatDeg(up) <= steepestFloorDeg;
}

const smoothing = 0.2;
/** About 0.005°: smaller changes are not worth drawing. */
const stillBelow = 1e-4;
/** About 0.5°. */
const movedAbove = 0.01;

const apart = (a: Up, b: Up) => Math.hypot(a.x - b.x, a.y - b.y, a.z - b.z);

export const hasMoved = (from: Up, to: Up): boolean => apart(from, to) > movedAbove;

/** One step of a low-pass filter, for 20 readings a second. */
export function smoothUp(from: Up, to: Up): Up {
  if (apart(from, to) < stillBelow) return from;
  const step = (axis: keyof Up) => from[axis] + (to[axis] - from[axis]) * smoothing;
  return { x: step('x'), y: step('y'), z: step('z') };
}

export type Calibration = { zero: Tilt } | { problem: 'noReading' | 'moved' | 'notFlat' };

/** The phone's own tilt, from readings taken while it rests on a level surface. */
export function calibrateLevel(samples: readonly Up[]): Calibration {
  if (samples.length === 0) return { problem: 'noReading' };
  const sum = samples.reduce((a, b) => ({ x: a.x + b.x, y: a.y + b.y, z: a.z + b.z }));
  const zero = tiltOf(sum);
  const moved = samples.some((sample) => {
    const { pitchDeg, rollDeg } = tiltOf(sample, zero);
    return Math.hypot(pitchDeg, rollDeg) > largestWobbleDeg;
  });
  if (moved) return { problem: 'moved' };
  return angleFromFlatDeg(sum) > largestOffsetDeg ? { problem: 'notFlat' } : { zero };
}

/** Half a turn on the spot reverses the surface's slope, and leaves the phone's own tilt. */
export const zeroOfBothWays = (one: Tilt, other: Tilt): Tilt => ({
  pitchDeg: (one.pitchDeg + other.pitchDeg) / 2,
  rollDeg: (one.rollDeg + other.rollDeg) / 2,
});
