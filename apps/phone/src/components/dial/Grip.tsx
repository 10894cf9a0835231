import { atan2Deg, turnBetween } from '@caravan/rules';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { isTurnedByHand, type Compass } from './compass';
import { DIAL_UNITS, HORIZON } from './geometry';
import { usePaced } from './paced';
import { useHeadingUp } from './useHeadingUp';

interface Props {
  compass: Compass;
  size: number;
  onTurned?: () => void;
}

function Handle({ compass, size, onTurned }: Props) {
  const [isHeadingUp] = useHeadingUp();
  const radius = (size * HORIZON) / DIAL_UNITS;
  const bearingAt = (x: number, y: number) => atan2Deg(x - radius, radius - y);
  const pan = usePanGesture({
    disableReanimated: true,
    minDistance: 2,
    onUpdate: ({ x, y, changeX, changeY }) => {
      const turn = turnBetween(bearingAt(x - changeX, y - changeY), bearingAt(x, y));
      // Heading up, the finger holds the world instead of the drawing.
      compass.turnBy(isHeadingUp ? -turn : turn);
    },
    onDeactivate: () => onTurned?.(),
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

/** Turns a held heading by finger. It covers only the inside, so that the rim still scrolls the screen. */
export function Grip(props: Props) {
  return usePaced(props.compass.reading, isTurnedByHand) ? <Handle {...props} /> : null;
}
