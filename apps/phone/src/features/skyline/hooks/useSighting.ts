import { obstacleAlong, type SkyObstacle } from '@caravan/rules';
import { useState } from 'react';
import { isPointing, type Compass } from '@/components/dial/compass';
import { usePaced } from '@/components/dial/paced';
import { useElevation } from '@/components/dial/useElevation';
import { hapticTick } from '@/services/device/haptics.service';

const steps = ['oneEnd', 'otherEnd', 'top'] as const;

/** Three marks along the phone: an obstacle's two ends by the compass, and its top by the tilt. */
export function useSighting(compass: Compass, onSighted: (obstacle: SkyObstacle) => void) {
  const [endsDeg, setEnds] = useState<number[]>([]);
  const elevation = useElevation();
  const isRaised = usePaced(elevation, (deg) => deg !== null && deg > 0);
  const hasBearing = usePaced(compass.reading, isPointing);
  const step = steps[endsDeg.length] ?? 'top';

  function mark() {
    const deg = step === 'top' ? elevation.latest() : compass.sensedDeg();
    if (typeof deg !== 'number') return;
    hapticTick();
    if (step !== 'top') return setEnds([...endsDeg, deg]);
    onSighted(obstacleAlong(endsDeg, deg));
    setEnds([]);
  }

  return {
    step,
    endsDeg,
    elevation,
    canMark: step === 'top' ? isRaised : hasBearing,
    mark,
    startOver: () => setEnds([]),
  };
}

export type Sighting = ReturnType<typeof useSighting>;
