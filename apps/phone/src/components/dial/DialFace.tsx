import { Circle, Path } from 'react-native-svg';
import { useTranslation } from '@/hooks/useTranslation';
import { usePalette } from '@/theme';
import type { Compass } from './compass';
import { DialLayer } from './DialLayer';
import { DialLabel } from './DialMark';
import { HORIZON, pairOf, pointAt, RIM } from './geometry';
import { usePaced } from './paced';

const cardinals = ['N', 'E', 'S', 'W'] as const;
const BAND_WIDTH = 13;

const ticks = (everyDeg: number, length: number) =>
  Array.from({ length: 360 / everyDeg }, (_, step) => step * everyDeg)
    .filter((deg) => deg % 90 !== 0)
    .map((deg) => `M${pairOf(pointAt(deg, RIM - 3))}L${pairOf(pointAt(deg, RIM - 3 - length))}`)
    .join('');
const [fineTicks, boldTicks] = [ticks(5, 6), ticks(30, 11)];

function band(targetDeg: number, bandDeg: number): string {
  const radius = RIM - BAND_WIDTH / 2;
  const edge = (side: number) => pairOf(pointAt(targetDeg + side * bandDeg, radius));
  return `M${edge(-1)}A${radius},${radius} 0 0 1 ${edge(1)}`;
}

function Disc({ compass }: { compass: Compass }) {
  const palette = usePalette();
  const onTarget = usePaced(compass.reading, (reading) => reading.onTarget);
  return (
    <>
      <Circle
        testID="dial-rim"
        r={RIM}
        fill={palette.surface}
        stroke={onTarget ? palette.goodFill : palette.border}
        strokeWidth={onTarget ? 4 : 1}
      />
      <Circle
        r={HORIZON}
        fill={onTarget ? palette.goodFill : palette.raised}
        fillOpacity={onTarget ? 0.12 : 0.35}
      />
    </>
  );
}

interface Props {
  compass: Compass;
  targetDeg: number | null;
  bandDeg: number;
}

export function DialFace({ compass, targetDeg, bandDeg }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <>
      <DialLayer>
        <Disc compass={compass} />
        <Path d={fineTicks} stroke={palette.outline} />
        <Path d={boldTicks} stroke={palette.muted} strokeWidth={1.5} />
        {targetDeg !== null && (
          <Path
            testID="dial-band"
            d={band(targetDeg, bandDeg)}
            fill="none"
            stroke={palette.goodFill}
            strokeWidth={BAND_WIDTH}
          />
        )}
      </DialLayer>
      {cardinals.map((point, quarter) => (
        <DialLabel
          key={point}
          at={pointAt(quarter * 90, 157)}
          variant="captionStrong"
          tone={point === 'N' ? 'bad' : 'text'}
        >
          {t(`dial.points.${point}`)}
        </DialLabel>
      ))}
    </>
  );
}
