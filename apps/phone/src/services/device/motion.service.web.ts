import { cosDeg, sinDeg } from '@caravan/rules';
import { listenToOrientation } from './orientationEvents.web';
import type { UpVector } from './sensorReadings';
import { sharedSensor } from './sharedSensor';

// From beta and gamma, because Chromium rounds acceleration to about 0.6°.
export const watchUp = sharedSensor<UpVector>(({ onReading, onMissing }) =>
  listenToOrientation('deviceorientation', ({ beta, gamma }) => {
    if (beta === null || gamma === null) return onMissing();
    onReading({
      x: -cosDeg(beta) * sinDeg(gamma),
      y: sinDeg(beta),
      z: cosDeg(beta) * cosDeg(gamma),
    });
  }),
);

/** Browsers do not tell the field's strength. */
export const watchFieldStrength = sharedSensor<number>(() => () => undefined);
