import { widthOf, type ObstacleKind } from '@caravan/rules';
import Building from 'lucide-react-native/icons/building';
import Mountain from 'lucide-react-native/icons/mountain';
import Shrub from 'lucide-react-native/icons/shrub';
import Trees from 'lucide-react-native/icons/trees';
import { Path } from 'react-native-svg';
import { usePalette } from '@/theme';
import type { Glyph } from '../Icon';
import { DialLayer } from './DialLayer';
import { DialMark } from './DialMark';
import { HORIZON, obstaclePath, radiusOf, skyPointAt } from './geometry';
import type { SkylinePart } from './useSkyline';

export const obstacleIcons: Record<ObstacleKind, Glyph> = {
  trees: Trees,
  hedge: Shrub,
  building: Building,
  hill: Mountain,
};

/** An icon needs this much room each way, in the dial's units or degrees. */
const ICON_ROOM = 18;

export function SkylineDrawing({ skyline, zenith }: { skyline: SkylinePart[]; zenith: number }) {
  const { foliage, foliageInk, outline, text } = usePalette();
  if (skyline.length === 0) return null;
  const isGreen = ({ kind }: SkylinePart) => kind !== 'building';
  const hasRoom = (part: SkylinePart) =>
    Math.min(widthOf(part), HORIZON - radiusOf(part.heightDeg, zenith)) >= ICON_ROOM;
  return (
    <>
      <DialLayer>
        {skyline.map((part, index) => (
          <Path
            key={index}
            testID="obstacle"
            d={obstaclePath(part, zenith)}
            fill={isGreen(part) ? foliage : outline}
            fillOpacity={isGreen(part) ? 0.9 : 0.5}
          />
        ))}
      </DialLayer>
      {skyline.filter(hasRoom).map((part, index) => {
        const Drawing = obstacleIcons[part.kind];
        const middle = {
          azimuthDeg: part.fromDeg + widthOf(part) / 2,
          elevationDeg: part.heightDeg / 2,
        };
        return (
          <DialMark key={index} at={skyPointAt(middle, zenith)}>
            <Drawing size={14} color={isGreen(part) ? foliageInk : text} />
          </DialMark>
        );
      })}
    </>
  );
}
