import { atan2Deg, cosDeg, normalBearing, sinDeg } from '@caravan/rules';
import { listenToOrientation } from './orientationEvents.web';
import type { MagneticHeading } from './sensorReadings';
import { sharedSensor } from './sharedSensor';

interface SafariOrientation extends DeviceOrientationEvent {
  webkitCompassHeading?: number;
  webkitCompassAccuracy?: number;
}

function headingOf(event: SafariOrientation): MagneticHeading | null {
  const { absolute, alpha, beta, gamma, webkitCompassHeading, webkitCompassAccuracy } = event;
  const screenDeg = window.screen.orientation.angle;
  if (webkitCompassHeading !== undefined) {
    return {
      deg: normalBearing(webkitCompassHeading + screenDeg),
      errorDeg: webkitCompassAccuracy ?? null,
    };
  }
  if (!absolute || alpha === null || beta === null || gamma === null) return null;
  // The screen's top edge, projected on the ground before the turn by alpha.
  const across = sinDeg(screenDeg) * cosDeg(gamma);
  const along = sinDeg(screenDeg) * sinDeg(beta) * sinDeg(gamma) + cosDeg(screenDeg) * cosDeg(beta);
  return { deg: normalBearing(atan2Deg(across, along) - alpha), errorDeg: null };
}

export const watchMagneticHeading = sharedSensor<MagneticHeading>(({ onReading, onMissing }) =>
  listenToOrientation(
    'ondeviceorientationabsolute' in window ? 'deviceorientationabsolute' : 'deviceorientation',
    (event) => {
      const heading = headingOf(event);
      if (heading) onReading(heading);
      else onMissing();
    },
  ),
);
