import type { SkyDirection } from '@caravan/rules';
import { Circle, G, Path, Rect } from 'react-native-svg';
import type { Compass } from '@/components/dial/compass';
import { HeadingLayer } from '@/components/dial/DialLayer';
import { HORIZON, pairOf, skyPointAt } from '@/components/dial/geometry';
import type { SkylinePart } from '@/components/dial/useSkyline';
import { WholeSky } from '@/components/dial/WholeSky';
import { usePalette } from '@/theme';

const ZENITH = 0;

interface Props {
  compass: Compass;
  skyline: SkylinePart[];
  aim: SkyDirection | null;
}

/** The satellite among the obstacles, and a dish that looks where the phone points. */
export function SatelliteSky({ compass, skyline, aim }: Props) {
  const palette = usePalette();
  return (
    <>
      <WholeSky skyline={skyline}>
        {aim && (
          <G transform={`translate(${pairOf(skyPointAt(aim, ZENITH))})`}>
            <Circle r={18} fill={palette.primary} />
            <G transform="rotate(-30)" fill={palette.onPrimary}>
              <Rect x={-4} y={-6} width={8} height={12} rx={2} />
              <Path d="M-15,-3.5h9v7h-9zM6,-3.5h9v7h-9z" />
            </G>
          </G>
        )}
      </WholeSky>
      <HeadingLayer deg={compass.drawnDeg} testID="dial-pointer">
        <Path d={`M-3,-6L-5,${-HORIZON}H5L3,-6z`} fill={palette.accent} fillOpacity={0.35} />
        <Path
          d="M-22,-6Q0,22 22,-6z"
          fill={palette.caravanShell}
          stroke={palette.outline}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
        <Path d="M0,-6v-15" stroke={palette.outline} strokeWidth={2} />
        <Circle cy={-23} r={4} fill={palette.accent} />
      </HeadingLayer>
    </>
  );
}
