import { calibrateLevel, type Calibration } from '@caravan/rules';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { z } from 'zod';
import { usePreference } from '@/hooks/usePreference';
import { watchUp } from '@/services/device/motion.service';
import type { UpVector } from '@/services/device/sensorReadings';

const tickMs = 50;
const smoothing = 0.2;
/** About 0.005°: smaller changes are not worth drawing. */
const stillBelow = 1e-4;
/** The tap that starts a calibration rocks the phone, so the first second is left out. */
const settleTicks = 1000 / tickMs;
const calibrationTicks = settleTicks + 1500 / tickMs;

const zeroSchema = z.object({ pitchDeg: z.number(), rollDeg: z.number() });

function towards(from: UpVector, to: UpVector): UpVector {
  const [x, y, z] = [to.x - from.x, to.y - from.y, to.z - from.z];
  if (Math.hypot(x, y, z) < stillBelow) return from;
  return { x: from.x + x * smoothing, y: from.y + y * smoothing, z: from.z + z * smoothing };
}

export type CalibrationState =
  'idle' | 'measuring' | 'done' | Extract<Calibration, { problem: string }>['problem'];

/** The smoothed direction of "up" while the screen is shown, and this device's calibration. */
export function useLevel() {
  const [up, setUp] = useState<UpVector | 'waiting' | 'missing'>('waiting');
  const [zero, setZero] = usePreference('levelZero', zeroSchema);
  const [calibration, setCalibration] = useState<CalibrationState>('idle');
  const samples = useRef<UpVector[] | null>(null);

  useFocusEffect(
    useCallback(() => {
      let latest: UpVector | undefined;
      let smoothed: UpVector | undefined;
      const stopWatching = watchUp({
        onReading: (reading) => (latest = reading),
        onMissing: () => {
          latest = smoothed = undefined;
          setUp('missing');
        },
      });
      // Driven by a timer, because a browser sends nothing while the device lies still.
      const timer = setInterval(() => {
        if (!latest) return;
        smoothed = towards(smoothed ?? latest, latest);
        setUp(smoothed);
        if (!samples.current || samples.current.push(smoothed) < calibrationTicks) return;
        const result = calibrateLevel(samples.current.slice(settleTicks));
        samples.current = null;
        if ('zero' in result) setZero(result.zero);
        setCalibration('zero' in result ? 'done' : result.problem);
      }, tickMs);
      return () => {
        clearInterval(timer);
        stopWatching();
      };
    }, [setZero]),
  );

  return {
    up,
    zero,
    calibration,
    calibrate: () => {
      samples.current = [];
      setCalibration('measuring');
    },
    forgetCalibration: () => {
      setZero(undefined);
      setCalibration('idle');
    },
  };
}
