import {
  calmField,
  checkField,
  hasSettled,
  isPoorAccuracy,
  isTooTilted,
  restingAt,
  smoothHeading,
  type SmoothedHeading,
} from '@caravan/rules';
import { watchMagneticHeading } from './compass.service';
import { watchFieldStrength, watchUp } from './motion.service';

export interface CompassCondition {
  sensor: 'waiting' | 'live' | 'missing';
  /** The phone is too far from flat, and the heading waits until it is lowered. */
  tilted: boolean;
  /** The compass needs a figure 8, or distance from steel. */
  disturbed: boolean;
}

export const waitingForCompass: CompassCondition = {
  sensor: 'waiting',
  tilted: false,
  disturbed: false,
};

interface HeadingWatcher {
  /** The Earth's field at the position in µT, or null while there is no position. */
  expectedField: () => number | null;
  /** Smoothed and magnetic, once a frame while it moves. It counts on past 360° and below 0°. */
  onHeading: (deg: number) => void;
  onCondition: (condition: CompassCondition) => void;
}

const FRAME_MS = 1000 / 60;
/** A longer gap between two readings is a pause of the app, not time spent in that field. */
const LONGEST_FIELD_GAP_MS = 500;

export function watchHeading({
  expectedField,
  onHeading,
  onCondition,
}: HeadingWatcher): () => void {
  let condition = waitingForCompass;
  let smoothed: SmoothedHeading | undefined;
  let readingDeg: number | undefined;
  let frame: number | undefined;
  let field = calmField;
  let fieldReadAt = Date.now();

  function report<Key extends keyof CompassCondition>(key: Key, value: CompassCondition[Key]) {
    if (condition[key] === value) return;
    condition = { ...condition, [key]: value };
    onCondition(condition);
  }

  // The filter runs by frames, because the platforms fall silent as soon as the phone is still.
  function follow(previousMs?: number) {
    frame ??= requestAnimationFrame((nowMs) => {
      frame = undefined;
      if (readingDeg !== undefined && !condition.tilted) {
        const elapsedMs = previousMs === undefined ? FRAME_MS : nowMs - previousMs;
        smoothed = smoothHeading(smoothed ?? restingAt(readingDeg), readingDeg, elapsedMs);
        onHeading(smoothed.deg);
        if (!hasSettled(smoothed, readingDeg)) follow(nowMs);
      }
      // Only after the first heading, so that no advice is given for the 0° before it.
      if (readingDeg !== undefined) report('sensor', 'live');
    });
  }

  const stops = [
    watchUp({
      onReading: ({ z }) => {
        const wasTilted = condition.tilted;
        report('tilted', isTooTilted(z, wasTilted));
        if (wasTilted && !condition.tilted) follow();
      },
      onMissing: () => report('tilted', false),
    }),
    watchMagneticHeading({
      onReading: ({ deg, errorDeg }) => {
        if (errorDeg !== null) report('disturbed', isPoorAccuracy(errorDeg));
        // An uncalibrated iPhone has a compass, but its bearing means nothing yet.
        readingDeg = (errorDeg ?? 0) < 0 ? undefined : deg;
        if (readingDeg === undefined) report('sensor', 'waiting');
        else follow();
      },
      onMissing: () => report('sensor', 'missing'),
    }),
    watchFieldStrength({
      onReading: (microtesla) => {
        const elapsedMs = Math.min(Date.now() - fieldReadAt, LONGEST_FIELD_GAP_MS);
        fieldReadAt = Date.now();
        field = checkField(field, microtesla, expectedField(), elapsedMs);
        report('disturbed', field.disturbed);
      },
      onMissing: () => undefined,
    }),
  ];

  return () => {
    stops.forEach((stop) => stop());
    if (frame !== undefined) cancelAnimationFrame(frame);
  };
}
