import { Circle } from 'react-native-svg';
import { usePalette } from '@/theme';
import { AppText } from '../AppText';
import { DialLayer } from './DialLayer';
import { DialMark } from './DialMark';
import { pointAt, radiusOf } from './geometry';

const rings = [30, 60].map((deg) => ({ deg, radius: radiusOf(deg, 0) }));

/** The scale of a dial whose centre is straight overhead. */
export function ElevationRings() {
  const { outline } = usePalette();
  return (
    <>
      <DialLayer>
        {rings.map(({ deg, radius }) => (
          <Circle key={deg} r={radius} fill="none" stroke={outline} strokeDasharray="2 5" />
        ))}
      </DialLayer>
      {rings.map(({ deg, radius }) => (
        <DialMark key={deg} at={pointAt(45, radius + 14)}>
          <AppText variant="tab" tone="muted" maxFontSizeMultiplier={1}>{`${deg}°`}</AppText>
        </DialMark>
      ))}
    </>
  );
}
