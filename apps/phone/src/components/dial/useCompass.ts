import { earthFieldMicrotesla } from '@caravan/rules';
import type { Position } from '@caravan/schema';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { watchHeading } from '@/services/device/heading.service';
import { createCompass, type Compass } from './compass';
import { useTrueNorth } from './useTrueNorth';

/** Follows the phone while the screen has focus: from true north with a position, else magnetic. */
export function useCompass(position: Position | null, targetDeg: number | null): Compass {
  const drawnDeg = useSharedValue(0);
  const [compass] = useState(() => createCompass(drawnDeg));
  const { declinationDeg, correctionDeg } = useTrueNorth(position);
  const field = useMemo(() => position && earthFieldMicrotesla(position, new Date()), [position]);
  const expectedField = useRef(field);

  useEffect(() => {
    expectedField.current = field;
    compass.aim(declinationDeg + (correctionDeg ?? 0), targetDeg);
  }, [compass, field, declinationDeg, correctionDeg, targetDeg]);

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
