import type { SkyDirection } from '@caravan/rules';
import { Circle, G, Path, Rect, Text } from 'react-native-svg';
import type { Compass } from '@/components/dial/compass';
import { DialLayer, TurningLayer } from '@/components/dial/DialLayer';
import { HORIZON, pairOf, skyPointAt } from '@/components/dial/geometry';
import { fonts, usePalette } from '@/theme';

const ZENITH = 0;
const ringElevations = [30, 60];

/** Rings of elevation, the satellite, and a dish that looks where the phone points. */
export function SatelliteSky({ compass, aim }: { compass: Compass; aim: SkyDirection | null }) {
  const palette = usePalette();
  return (
    <>
      <TurningLayer deg={compass.drawnDeg}>
        <Path
          d={`M-20,-6L-23,${-HORIZON + 2}Q0,${-HORIZON - 2} 23,${-HORIZON + 2}L20,-6z`}
          fill={palette.accent}
          fillOpacity={0.16}
        />
        <Path
          d="M-22,-6Q0,22 22,-6z"
          fill={palette.caravanShell}
          stroke={palette.outline}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
        <Path d="M0,-6v-15" stroke={palette.outline} strokeWidth={2} />
        <Circle cy={-23} r={4} fill={palette.accent} />
      </TurningLayer>
      <DialLayer>
        {ringElevations.map((elevationDeg) => {
          const radius = skyPointAt({ azimuthDeg: 90, elevationDeg }, ZENITH).x;
          return (
            <G key={elevationDeg}>
              <Circle r={radius} fill="none" stroke={palette.outline} strokeDasharray="2 5" />
              <Text
                x={radius + 4}
                y={4}
                fontFamily={fonts.semibold}
                fontSize={11}
                fill={palette.muted}
              >
                {`${elevationDeg}°`}
              </Text>
            </G>
          );
        })}
        {aim && (
          <G transform={`translate(${pairOf(skyPointAt(aim, ZENITH))})`}>
            <Circle r={20} fill={palette.primary} />
            <G transform="rotate(-30)" fill={palette.onPrimary}>
              <Rect x={-4} y={-6} width={8} height={12} rx={2} />
              <Path d="M-15,-3.5h9v7h-9zM6,-3.5h9v7h-9z" />
            </G>
          </G>
        )}
      </DialLayer>
    </>
  );
}
