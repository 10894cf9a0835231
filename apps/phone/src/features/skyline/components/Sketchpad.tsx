import { atan2Deg, obstacleAlong, type SkyObstacle, type SkyDirection } from '@caravan/rules';
import { useRef } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import type { Compass } from '@/components/dial/compass';
import { DIAL_UNITS, HORIZON } from '@/components/dial/geometry';
import type { Paced } from '@/components/dial/paced';
import { useHeadingUp } from '@/components/dial/useHeadingUp';

const obstacleUnder = (stroke: SkyDirection[]): SkyObstacle =>
  obstacleAlong(
    stroke.map(({ azimuthDeg }) => azimuthDeg),
    stroke.reduce((sum, { elevationDeg }) => sum + elevationDeg, 0) / stroke.length,
  );

interface Props {
  compass: Compass;
  size: number;
  /** Takes the obstacle while the finger is still drawing it. */
  sketch: Paced<SkyObstacle | null>;
  onDrawn: (obstacle: SkyObstacle) => void;
}

/** A stroke along an obstacle's top, on a dial whose centre is straight overhead. */
export function Sketchpad({ compass, size, sketch, onDrawn }: Props) {
  const [isHeadingUp] = useHeadingUp();
  const stroke = useRef<SkyDirection[]>([]);
  const radius = (size * HORIZON) / DIAL_UNITS;
  const skyAt = ({ x, y }: { x: number; y: number }): SkyDirection => ({
    azimuthDeg: atan2Deg(x - radius, radius - y) + (isHeadingUp ? compass.drawnDeg.get() : 0),
    elevationDeg: 90 * (1 - Math.hypot(x - radius, y - radius) / radius),
  });
  const pan = usePanGesture({
    disableReanimated: true,
    minDistance: 6,
    onBegin: (touch) => void (stroke.current = [skyAt(touch)]),
    onUpdate: (touch) => {
      stroke.current.push(skyAt(touch));
      sketch.set(obstacleUnder(stroke.current));
    },
    onDeactivate: ({ canceled }) => {
      sketch.set(null);
      if (!canceled) onDrawn(obstacleUnder(stroke.current));
    },
  });
  return (
    <GestureDetector gesture={pan}>
      <View
        collapsable={false}
        style={{ width: 2 * radius, height: 2 * radius, borderRadius: radius }}
      />
    </GestureDetector>
  );
}
