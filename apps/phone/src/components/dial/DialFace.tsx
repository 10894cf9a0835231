import { ON_TARGET_DEG } from '@caravan/rules';
import { memo } from 'react';
import { Circle, Path, Text } from 'react-native-svg';
import { useTranslation } from '@/hooks/useTranslation';
import { fonts, usePalette } from '@/theme';
import { DialLayer } from './DialLayer';
import { HORIZON, pairOf, pointAt, RIM } from './geometry';

const cardinals = ['N', 'E', 'S', 'W'] as const;
const BAND_WIDTH = 15;

const ticks = (everyDeg: number, length: number) =>
  Array.from({ length: 360 / everyDeg }, (_, step) => step * everyDeg)
    .map((deg) => `M${pairOf(pointAt(deg, RIM - 2))}L${pairOf(pointAt(deg, RIM - 2 - length))}`)
    .join('');
const [fineTicks, boldTicks] = [ticks(5, 6), ticks(30, 11)];

function band(targetDeg: number): string {
  const radius = RIM - BAND_WIDTH / 2;
  const [from, to] = [-ON_TARGET_DEG, ON_TARGET_DEG].map((side) =>
    pairOf(pointAt(targetDeg + side, radius)),
  );
  return `M${String(from)}A${radius},${radius} 0 0 1 ${String(to)}`;
}

interface Props {
  targetDeg: number | null;
  onTarget: boolean;
}

export const DialFace = memo(function DialFace({ targetDeg, onTarget }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <DialLayer>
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
        fillOpacity={onTarget ? 0.2 : 0.45}
      />
      <Path d={fineTicks} stroke={palette.outline} />
      <Path d={boldTicks} stroke={palette.muted} strokeWidth={1.5} />
      {targetDeg !== null && (
        <Path
          testID="dial-band"
          d={band(targetDeg)}
          fill="none"
          stroke={palette.goodFill}
          strokeWidth={BAND_WIDTH}
        />
      )}
      {cardinals.map((point, quarter) => {
        const { x, y } = pointAt(quarter * 90, 152);
        return (
          <Text
            key={point}
            x={x}
            y={y + 5.5}
            textAnchor="middle"
            fontFamily={fonts.heavy}
            fontSize={15}
            fill={point === 'N' ? palette.bad : palette.text}
          >
            {t(`dial.points.${point}`)}
          </Text>
        );
      })}
    </DialLayer>
  );
});
