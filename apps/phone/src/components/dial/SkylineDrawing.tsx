import { widthOf, type ObstacleKind } from '@caravan/rules';
import { Path } from 'react-native-svg';
import { usePalette } from '@/theme';
import { useUprightDeg } from './DialMark';
import { HORIZON, obstaclePath, pairOf, radiusOf, skyPointAt } from './geometry';
import type { SkylinePart } from './useSkyline';

/** Each is drawn from its middle. As icons, thirty of them would be thirty views. */
const signs: Record<ObstacleKind, string> = {
  trees: 'm0,-8l4,6h-2l4,6h-12l4,-6h-2zm0,12v4',
  hedge: 'm-7,5v-4a3,3 0 0 1 4,-3a3,3 0 0 1 6,0a3,3 0 0 1 4,3v4z',
  building: 'm-6,7v-8l6,-6l6,6v8zm4,0v-5h4v5',
  hill: 'm-8,5l6,-11l4,7l2,-3l4,7z',
};

/** A sign needs this much room each way, in the dial's units or degrees. */
const SIGN_ROOM = 18;

const isGreen = ({ kind }: SkylinePart) => kind !== 'building';

function Sign({ part, zenith }: { part: SkylinePart; zenith: number }) {
  const { foliageInk, text } = usePalette();
  const deg = useUprightDeg();
  const middle = { azimuthDeg: part.fromDeg + widthOf(part) / 2, elevationDeg: part.heightDeg / 2 };
  const at = pairOf(skyPointAt(middle, zenith));
  return (
    <Path
      d={`M${at}${signs[part.kind]}`}
      transform={deg === 0 ? undefined : `rotate(${deg},${at})`}
      fill="none"
      stroke={isGreen(part) ? foliageInk : text}
      strokeWidth={1.25}
      strokeLinejoin="round"
    />
  );
}

/** Shapes for a `DialLayer`. */
export function SkylineDrawing({ skyline, zenith }: { skyline: SkylinePart[]; zenith: number }) {
  const { foliage, outline } = usePalette();
  const hasRoom = (part: SkylinePart) =>
    Math.min(widthOf(part), HORIZON - radiusOf(part.heightDeg, zenith)) >= SIGN_ROOM;
  return (
    <>
      {skyline.map((part, index) => (
        <Path
          key={index}
          testID="obstacle"
          d={obstaclePath(part, zenith)}
          fill={isGreen(part) ? foliage : outline}
          fillOpacity={isGreen(part) ? 0.9 : 0.5}
        />
      ))}
      {skyline.filter(hasRoom).map((part, index) => (
        <Sign key={index} part={part} zenith={zenith} />
      ))}
    </>
  );
}
