import { useState } from 'react';
import { SensorType, useAnimatedReaction, useAnimatedSensor } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const config = { interval: 200 };

/**
 * How far the screen is turned anticlockwise from the device's own axes: 0, 90, 180 or 270.
 * React Native cannot tell one landscape from the other, but Reanimated's sensor readings do.
 */
export function useScreenRotation(): number {
  const { sensor } = useAnimatedSensor(SensorType.GRAVITY, config);
  const [rotationDeg, setRotation] = useState(0);
  useAnimatedReaction(
    () => sensor.get().interfaceOrientation,
    (now, before) => {
      if (now !== before) scheduleOnRN(setRotation, now);
    },
  );
  return rotationDeg;
}
