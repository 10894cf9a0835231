import { liesFlat, noTilt, smoothUp, tiltOf, tiltOnScreen } from '@caravan/rules';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { shallowEqual } from 'react-redux';
import { paced } from '@/components/dial/paced';
import { useInForeground } from '@/hooks/useInForeground';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { watchUp } from '@/services/device/motion.service';
import { keepScreenOn } from '@/services/device/screenOn.service';
import { useScreenRotation } from '@/services/device/screenRotation';
import type { UpVector } from '@/services/device/sensorReadings';
import { SAMPLE_MS, type Calibrating } from './useCalibration';

/** The floor's tilt while the screen is in view: each sample in `drawn`, and paced for the words. */
export function useLevel(calibration: Calibrating) {
  const [phone, setPhone] = useState<'waiting' | 'noSensor' | 'notFlat' | 'flat'>('waiting');
  const drawn = useSharedValue(noTilt);
  const [written] = useState(() => paced(noTilt));
  const rotationDeg = useScreenRotation();
  const isFocused = useIsFocused();
  const isInView = useInForeground() && isFocused;

  const interrupt = useLatestCallback(calibration.interrupt);
  const show = useLatestCallback((up: UpVector) => {
    calibration.onSample(up);
    setPhone(liesFlat(up) ? 'flat' : 'notFlat');
    const tilt = tiltOnScreen(tiltOf(up, calibration.zero), rotationDeg);
    if (shallowEqual(tilt, written.latest())) return;
    drawn.set(tilt);
    written.set(tilt);
  });

  useEffect(() => {
    if (!isInView) return;
    let latest: UpVector | undefined;
    let smoothed: UpVector | undefined;
    const sample = () => {
      if (!latest) return;
      smoothed = smoothUp(smoothed ?? latest, latest);
      show(smoothed);
    };
    const stopWatching = watchUp({
      onReading: (reading) => {
        latest = reading;
        if (!smoothed) sample();
      },
      onMissing: () => {
        latest = smoothed = undefined;
        setPhone('noSensor');
      },
    });
    // Driven by a timer, because a browser sends nothing while the device lies still.
    const timer = setInterval(sample, SAMPLE_MS);
    const letScreenOff = keepScreenOn();
    return () => {
      clearInterval(timer);
      stopWatching();
      letScreenOff();
      interrupt();
    };
  }, [isInView, show, interrupt]);

  return { phone, drawn, written, isInView };
}

export type Level = ReturnType<typeof useLevel>;
