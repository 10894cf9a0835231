import { calibrateLevel, type Calibration, type Tilt } from '@caravan/rules';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { z } from 'zod';
import { useInForeground } from '@/hooks/useInForeground';
import { usePreference } from '@/hooks/usePreference';
import { watchUp } from '@/services/device/motion.service';
import type { UpVector } from '@/services/device/sensorReadings';

const tickMs = 50;
const smoothing = 0.2;
/** About 0.005°: smaller changes are not worth drawing. */
const stillBelow = 1e-4;
/** About 0.5°: the phone has left the surface that it was calibrated on. */
const movedAbove = 0.01;
/** The tap that starts a calibration rocks the phone, so the first second is left out. */
const settleTicks = 1000 / tickMs;
const calibrationTicks = settleTicks + 1500 / tickMs;

const zeroSchema = z.object({ pitchDeg: z.number(), rollDeg: z.number() });

const apart = (a: UpVector, b: UpVector) => Math.hypot(a.x - b.x, a.y - b.y, a.z - b.z);

function towards(from: UpVector, to: UpVector): UpVector {
  if (apart(from, to) < stillBelow) return from;
  const step = (axis: keyof UpVector) => from[axis] + (to[axis] - from[axis]) * smoothing;
  return { x: step('x'), y: step('y'), z: step('z') };
}

export type CalibrationState =
  'idle' | 'measuring' | 'done' | Extract<Calibration, { problem: string }>['problem'];

/** The smoothed direction of "up" while the screen is in view, and this device's calibration. */
export function useLevel() {
  const [up, setUp] = useState<UpVector | 'waiting' | 'missing'>('waiting');
  const [zero, setZero] = usePreference('levelZero', zeroSchema);
  const [replaced, setReplaced] = useState<{ zero: Tilt | undefined }>();
  const [calibration, setCalibration] = useState<CalibrationState>('idle');
  const measuring = useRef<{ samples: UpVector[]; replaces: Tilt | undefined }>(null);
  const isFocused = useIsFocused();
  const isInView = useInForeground() && isFocused;

  useEffect(() => {
    if (!isInView) return;
    let latest: UpVector | undefined;
    let smoothed: UpVector | undefined;
    let calibratedOn: UpVector | undefined;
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
      if (calibratedOn && apart(calibratedOn, smoothed) > movedAbove) {
        calibratedOn = undefined;
        setCalibration((state) => (state === 'done' ? 'idle' : state));
      }
      const run = measuring.current;
      if (!run || run.samples.push(smoothed) < calibrationTicks) return;
      measuring.current = null;
      const result = calibrateLevel(run.samples.slice(settleTicks));
      setCalibration('zero' in result ? 'done' : result.problem);
      if (!('zero' in result)) return;
      calibratedOn = smoothed;
      setReplaced({ zero: run.replaces });
      setZero(result.zero);
    }, tickMs);
    return () => {
      clearInterval(timer);
      stopWatching();
      measuring.current = null;
      setCalibration('idle');
    };
  }, [isInView, setZero]);

  const change = (to: Tilt | undefined, undoesTo: typeof replaced) => {
    setZero(to);
    setReplaced(undoesTo);
    setCalibration('idle');
  };
  return {
    up,
    zero,
    isInView,
    calibration,
    calibrate: () => {
      measuring.current = { samples: [], replaces: zero };
      setCalibration('measuring');
    },
    forget: () => change(undefined, { zero }),
    /** Takes back this visit's last calibration or reset. */
    undo: replaced && (() => change(replaced.zero, undefined)),
  };
}
