import { cosDeg, turnBetween, type SkyDirection } from './angles';

/** How far each side of its target a heading may lie. Satellites stand as little as 4° apart. */
export const bandsDeg = { sun: 10, dish: 2 };
/** A heading stays on target this much longer, so that a hand's tremor cannot make it flicker. */
const EDGE_MARGIN = 1.2;

export function isOnTarget(
  headingDeg: number,
  targetDeg: number,
  wasOnTarget: boolean,
  bandDeg = bandsDeg.sun,
): boolean {
  return Math.abs(turnBetween(headingDeg, targetDeg)) <= bandDeg * (wasOnTarget ? EDGE_MARGIN : 1);
}

/** `upZ` is 1 for a phone lying face up. Near upright, its top edge has no bearing to speak of. */
export const isTooTilted = (upZ: number, wasTooTilted: boolean): boolean =>
  upZ < cosDeg(wasTooTilted ? 45 : 55);

/** iOS estimates its own error, and gives a negative one for a reading that is invalid. */
export const isPoorAccuracy = (errorDeg: number): boolean => errorDeg < 0 || errorDeg > 20;

const FIELD_TOLERANCE = 0.2;
const ANYWHERE_ON_EARTH_MICROTESLA = { least: 22, most: 67 };
const DISTURBANCE_MS = 2000;

export interface FieldCheck {
  disturbed: boolean;
  /** Rises while the field is wrong and falls while it is right, between 0 and two seconds. */
  suspicionMs: number;
}

export const calmField: FieldCheck = { disturbed: false, suspicionMs: 0 };

/** Tells from the field's strength whether steel or a magnet is bending the compass. */
export function checkField(
  previous: FieldCheck,
  microtesla: number,
  expectedMicrotesla: number | null,
  elapsedMs: number,
): FieldCheck {
  const { least, most } = ANYWHERE_ON_EARTH_MICROTESLA;
  const wrong =
    expectedMicrotesla === null
      ? microtesla < least || microtesla > most
      : Math.abs(microtesla / expectedMicrotesla - 1) > FIELD_TOLERANCE;
  const suspicionMs = Math.max(
    0,
    Math.min(DISTURBANCE_MS, previous.suspicionMs + (wrong ? elapsedMs : -elapsedMs)),
  );
  const disturbed = previous.disturbed ? suspicionMs > 0 : suspicionMs === DISTURBANCE_MS;
  return { disturbed, suspicionMs };
}

export const sightings = ['shadow', 'sun'] as const;
export type Sighting = (typeof sightings)[number];

/** Steel a few steps away bends a compass by less. A larger correction is more likely a slip. */
export const LIKELY_CORRECTION_DEG = 25;

/** Above this, shadows are too short to point along. */
export const HIGH_SUN_DEG = 75;

export const canSightSun = ({ elevationDeg }: SkyDirection): boolean =>
  elevationDeg > 0 && elevationDeg < HIGH_SUN_DEG;

/**
 * What to add to the compass, given its heading while the phone points at the sun or along a
 * shadow. Null if the phone points into the wrong half of the sky, as when the two are mixed up.
 */
export function sightingCorrectionDeg(
  headingDeg: number,
  sun: SkyDirection,
  sighting: Sighting,
): number | null {
  const correction = turnBetween(headingDeg, sun.azimuthDeg + (sighting === 'shadow' ? 180 : 0));
  return Math.abs(correction) < 90 ? correction : null;
}
