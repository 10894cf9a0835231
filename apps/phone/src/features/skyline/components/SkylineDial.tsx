import type { SkyObstacle } from '@caravan/rules';
import { useState } from 'react';
import { Circle, Path } from 'react-native-svg';
import type { Compass } from '@/components/dial/compass';
import { Dial } from '@/components/dial/Dial';
import { HeadingLayer } from '@/components/dial/DialLayer';
import { HORIZON, obstaclePath, pairOf, pointAt } from '@/components/dial/geometry';
import { paced, usePaced, type Paced } from '@/components/dial/paced';
import type { SkylinePart } from '@/components/dial/useSkyline';
import { WholeSky } from '@/components/dial/WholeSky';
import { useTranslation } from '@/hooks/useTranslation';
import { usePalette } from '@/theme';
import { Sketchpad } from './Sketchpad';

/** What is not saved yet: the ends that are marked, and the stroke under the finger. */
function Draft({ sketch, endsDeg }: { sketch: Paced<SkyObstacle | null>; endsDeg: number[] }) {
  const { accent } = usePalette();
  const drawn = usePaced(sketch, (obstacle) => obstacle);
  const ends = endsDeg.map((deg) => `M0,0L${pairOf(pointAt(deg, HORIZON))}`).join('');
  return (
    <>
      {ends !== '' && <Path d={ends} stroke={accent} strokeWidth={3} strokeLinecap="round" />}
      {drawn && <Path d={obstaclePath(drawn, 0)} fill={accent} fillOpacity={0.4} />}
    </>
  );
}

interface Props {
  compass: Compass;
  size: number;
  skyline: SkylinePart[];
  endsDeg: number[];
  onDrawn: (obstacle: SkyObstacle) => void;
}

export function SkylineDial({ compass, size, skyline, endsDeg, onDrawn }: Props) {
  const { t } = useTranslation();
  const { text } = usePalette();
  const [sketch] = useState(() => paced<SkyObstacle | null>(null, 30));
  return (
    <Dial
      compass={compass}
      targetDeg={null}
      size={size}
      label={t('skyline.dial')}
      overlay={<Sketchpad compass={compass} size={size} sketch={sketch} onDrawn={onDrawn} />}
    >
      <WholeSky skyline={skyline}>
        <Draft sketch={sketch} endsDeg={endsDeg} />
      </WholeSky>
      <HeadingLayer deg={compass.drawnDeg}>
        <Path d={`M0,0V${-HORIZON}`} stroke={text} strokeWidth={1.5} strokeDasharray="6 5" />
        <Circle r={5} fill={text} />
      </HeadingLayer>
    </Dial>
  );
}
