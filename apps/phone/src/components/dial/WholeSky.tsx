import type { ReactNode } from 'react';
import { Circle } from 'react-native-svg';
import { usePalette } from '@/theme';
import { DialLayer } from './DialLayer';
import { DialLabel } from './DialMark';
import { pointAt, radiusOf } from './geometry';
import { SkylineDrawing } from './SkylineDrawing';
import type { SkylinePart } from './useSkyline';

const rings = [30, 60].map((deg) => ({ deg, radius: radiusOf(deg, 0) }));

interface Props {
  skyline: SkylinePart[];
  /** Shapes that lie on top. */
  children: ReactNode;
}

/** The skyline and the rings of elevation, on a dial whose centre is straight overhead. */
export function WholeSky({ skyline, children }: Props) {
  const { outline } = usePalette();
  return (
    <>
      <DialLayer>
        <SkylineDrawing skyline={skyline} zenith={0} />
        {rings.map(({ deg, radius }) => (
          <Circle key={deg} r={radius} fill="none" stroke={outline} strokeDasharray="2 5" />
        ))}
        {children}
      </DialLayer>
      {rings.map(({ deg, radius }) => (
        <DialLabel
          key={deg}
          at={pointAt(45, radius + 14)}
          variant="tab"
          tone="muted"
        >{`${deg}°`}</DialLabel>
      ))}
    </>
  );
}
