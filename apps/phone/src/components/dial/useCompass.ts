import { bandsDeg, declinationDeg, earthFieldMicrotesla } from '@caravan/rules';
import type { Position } from '@caravan/schema';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { watchHeading } from '@/services/device/heading.service';
import { createCompass, type Compass } from './compass';
import { useSunCorrection } from './useSunCorrection';

interface Aim {
  targetDeg?: number | null;
  bandDeg?: number;
  /** Shown instead of the phone's heading. */
  heldDeg?: number | null;
}

/** Follows the phone while the screen has focus: from true north with a position, else magnetic. */
export function useCompass(
  position: Position | null,
  { targetDeg = null, bandDeg, heldDeg = null }: Aim = {},
): Compass {
  const drawnDeg = useSharedValue(heldDeg ?? 0);
  const [compass] = useState(() => createCompass(drawnDeg));
  const { correctionDeg } = useSunCorrection(position);
  const [openedAt] = useState(() => new Date());
  const expectedField = useRef<number>(null);
  const declination = position ? declinationDeg(position, openedAt) : 0;

  useEffect(() => {
    expectedField.current = position && earthFieldMicrotesla(position, new Date());
  }, [position]);
  useEffect(() => {
    compass.holdAt(heldDeg);
    compass.aim(declination + (correctionDeg ?? 0), targetDeg, bandDeg ?? bandsDeg.sun);
  }, [compass, heldDeg, declination, correctionDeg, targetDeg, bandDeg]);

  useFocusEffect(
    useCallback(
      () =>
        watchHeading({
          expectedField: () => expectedField.current,
          onHeading: compass.onHeading,
          onCondition: compass.onCondition,
        }),
      [compass],
    ),
  );
  return compass;
}
