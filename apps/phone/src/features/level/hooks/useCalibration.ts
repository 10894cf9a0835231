import {
  calibrateLevel,
  hasMoved,
  zeroOfBothWays,
  type Calibration,
  type Tilt,
} from '@caravan/rules';
import { useRef, useState } from 'react';
import { z } from 'zod';
import { usePreference } from '@/hooks/usePreference';
import type { UpVector } from '@/services/device/sensorReadings';

export const SAMPLE_MS = 50;
/** The tap that starts a calibration rocks the phone, so the first second is left out. */
const SETTLING_SAMPLES = 1000 / SAMPLE_MS;
const ALL_SAMPLES = SETTLING_SAMPLES + 1500 / SAMPLE_MS;

const zeroSchema = z.object({ pitchDeg: z.number(), rollDeg: z.number() });

type Problem = Extract<Calibration, { problem: string }>['problem'];
type Stage = 'idle' | 'measuring' | 'done' | 'turnRound' | 'doneBothWays' | Problem;

/** This device's own tilt, and the steps that measure it. */
export function useCalibration() {
  const [zero, setZero] = usePreference('levelZero', zeroSchema);
  const [stage, setStage] = useState<Stage>('idle');
  const [replaced, setReplaced] = useState<{ zero: Tilt | undefined }>();
  const [isSecondWay, setSecondWay] = useState(false);
  const samples = useRef<UpVector[]>(null);
  const restedAt = useRef<UpVector>(null);

  function change(to: Tilt | undefined, undoesTo: typeof replaced, next: Stage = 'idle') {
    setZero(to);
    setReplaced(undoesTo);
    setSecondWay(false);
    setStage(next);
  }

  function begin(next: Stage) {
    samples.current = next === 'measuring' ? [] : null;
    restedAt.current = null;
    setStage(next);
  }

  function onSample(up: UpVector) {
    if (restedAt.current && hasMoved(restedAt.current, up)) begin('idle');
    if (!samples.current || samples.current.push(up) < ALL_SAMPLES) return;
    const result = calibrateLevel(samples.current.slice(SETTLING_SAMPLES));
    samples.current = null;
    if ('problem' in result) return setStage(result.problem);
    restedAt.current = up;
    if (isSecondWay && zero) change(zeroOfBothWays(zero, result.zero), replaced, 'doneBothWays');
    else change(result.zero, { zero }, 'done');
  }

  return {
    zero,
    stage,
    /** The next measurement is of the same spot, with the phone turned half round. */
    isSecondWay,
    onSample,
    measure: () => begin('measuring'),
    interrupt: () => begin(isSecondWay ? 'turnRound' : 'idle'),
    askForSecondWay: () => {
      setSecondWay(true);
      begin('turnRound');
    },
    forget: () => change(undefined, { zero }),
    /** Takes back this visit's last calibration or reset. */
    undo: replaced && (() => change(replaced.zero, undefined)),
  };
}

export type Calibrating = ReturnType<typeof useCalibration>;
