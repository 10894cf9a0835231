import { Platform } from 'react-native';
import { accelerometer, magnetometer, setUpdateIntervalForType } from 'react-native-sensors';
import type { UpVector } from './sensorReadings';
import { sharedSensor } from './sharedSensor';

/** Which way is up, unsmoothed, about 20 times a second. */
export const watchUp = sharedSensor<UpVector>(({ onReading, onMissing }) => {
  // Android's default interval of 0 ms is a SecurityException from Android 12 on.
  setUpdateIntervalForType('accelerometer', 50);
  const subscription = accelerometer.subscribe({
    next: ({ x, y, z }) => {
      // Android reports the push of the ground in m/s², iOS the pull of gravity in g.
      const length = Math.hypot(x, y, z) * (Platform.OS === 'ios' ? -1 : 1);
      if (length) onReading({ x: x / length, y: y / length, z: z / length });
    },
    error: onMissing,
  });
  return () => subscription.unsubscribe();
});

/** The magnetic field's strength in µT. */
export const watchFieldStrength = sharedSensor<number>(({ onReading, onMissing }) => {
  // On iOS the reading includes the phone's own field, and says nothing about the surroundings.
  if (Platform.OS === 'ios') return () => undefined;
  setUpdateIntervalForType('magnetometer', 100);
  const subscription = magnetometer.subscribe({
    next: ({ x, y, z }) => onReading(Math.hypot(x, y, z)),
    error: onMissing,
  });
  return () => subscription.unsubscribe();
});
