import { type Area, bodyOf, type CaravanShape, furnitureOf } from '@caravan/rules';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { usePalette } from '@/theme';

const box = { width: 96, height: 40 };
const beds = ['double', 'single', 'bunk'];

// Drawn in millimetres with the nose to the left, which puts the caravan's left side below.
const placed = ({ frontMm, rearMm, leftMm, rightMm }: Area) => ({
  x: -frontMm,
  y: rightMm,
  width: frontMm - rearMm,
  height: leftMm - rightMm,
});

export function LayoutThumbnail({ shape }: { shape: CaravanShape }) {
  const { surface, outline, accent } = usePalette();
  const body = bodyOf(shape);
  const couplingX = -shape.axleToCouplingMm;
  return (
    <View aria-hidden>
      <Svg {...box} viewBox={`${couplingX - 100} -1600 ${200 - couplingX - body.rearMm} 3200`}>
        <Path
          d={`M${-body.frontMm} -550L${couplingX} 0L${-body.frontMm} 550`}
          fill="none"
          stroke={outline}
          strokeWidth={130}
          strokeLinejoin="round"
        />
        <Rect {...placed(body)} rx={380} fill={surface} stroke={outline} strokeWidth={100} />
        {furnitureOf(shape).map(({ kind, ...area }, index) => (
          <Rect
            key={index}
            {...placed(area)}
            rx={120}
            fill={beds.includes(kind) ? accent : outline}
            fillOpacity={beds.includes(kind) ? 0.8 : 0.45}
          />
        ))}
      </Svg>
    </View>
  );
}
