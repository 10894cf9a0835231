import { tiltOf, tiltOnScreen } from '@caravan/rules';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { watchUp } from '@/services/device/motion.service';
import { useScreenRotation } from '@/services/device/screenRotation';
import { paced, type Paced } from './paced';

/** How high the screen's top edge points, in whole degrees. Null without a motion sensor. */
export function useElevation(): Paced<number | null> {
  const [elevation] = useState(() => paced<number | null>(null));
  const rotationDeg = useScreenRotation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    return watchUp({
      onReading: (up) => elevation.set(Math.round(tiltOnScreen(tiltOf(up), rotationDeg).pitchDeg)),
      onMissing: () => elevation.set(null),
    });
  }, [elevation, isFocused, rotationDeg]);
  return elevation;
}
