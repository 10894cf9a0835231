import { normalBearing } from '@caravan/rules';
import { Platform } from 'react-native';
import untypedCompass from 'react-native-compass-heading';
import type { MagneticHeading } from './sensorReadings';
import { sharedSensor } from './sharedSensor';

const compass = untypedCompass as {
  start(
    thresholdDeg: number,
    listener: (event: { heading: number; accuracy: number }) => void,
  ): Promise<unknown>;
  stop(): Promise<void>;
};

export const watchMagneticHeading = sharedSensor<MagneticHeading>(({ onReading, onMissing }) => {
  compass
    .start(1, ({ heading, accuracy }) =>
      onReading({
        // iOS gives negative headings in landscape, and Android an accuracy that is always 1.
        deg: normalBearing(heading),
        errorDeg: Platform.OS === 'ios' ? accuracy : null,
      }),
    )
    .catch(onMissing);
  return () => void compass.stop();
});
