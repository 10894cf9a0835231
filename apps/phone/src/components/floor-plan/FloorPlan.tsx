import { type CaravanShape, doorOf, furnitureOf } from '@caravan/rules';
import type { Caravan } from '@caravan/schema';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect as Box } from 'react-native-svg';
import { usePalette } from '@/theme';
import { FurniturePiece } from './FurniturePiece';
import { type PlanFrame, rectOf, toScreen, wheelWidth } from './planFrame';

interface Props {
  caravan: CaravanShape & Pick<Caravan, 'axles'>;
  frame: PlanFrame;
  /** Shows the tongue load's status where it acts. */
  couplingColor?: string;
}

const tyreMm = 650;
const tandemMm = 720;
const doorMm = 520;

/** Each zone's front edge, and the centre line behind the nose. */
function zoneLines({ zones, body, origin }: PlanFrame): string {
  const behindNose = zones.filter((zone) => zone.y > body.y + 1);
  const edges = behindNose.map(({ x, y, width }) => `M${x} ${y}h${width}`);
  const noseEnd = Math.min(...behindNose.map((zone) => zone.y));
  return `${edges.join('')}M${origin.x} ${noseEnd}V${body.y + body.height}`;
}

function Drawing({ caravan, frame }: Omit<Props, 'couplingColor'>) {
  const { surface, outline, muted, accent } = usePalette();
  const { body, coupling, pxPerMmAlong } = frame;
  const axleYs = (caravan.axles === 2 ? [tandemMm / 2, -tandemMm / 2] : [0]).map(
    (xMm) => toScreen(frame, xMm, 0).y,
  );
  const tyre = tyreMm * pxPerMmAlong;
  const { xMm, yMm } = doorOf(caravan);
  const door = toScreen(frame, xMm, yMm);
  const doorLength = doorMm * pxPerMmAlong;
  const spread = body.width / 5;
  return (
    <Svg width={frame.width} height={frame.height}>
      <Path
        d={`M${coupling.x - spread} ${body.y + 2}L${coupling.x} ${coupling.y}L${coupling.x + spread} ${body.y + 2}`}
        fill="none"
        stroke={outline}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      {axleYs.map((y) => (
        <Box
          key={y}
          x={body.x - wheelWidth}
          y={y - tyre / 2}
          width={body.width + 2 * wheelWidth}
          height={tyre}
          rx={3}
          fill={outline}
        />
      ))}
      <Box {...body} rx={body.width / 9} fill={surface} stroke={muted} strokeWidth={2} />
      {furnitureOf(caravan).map(({ kind, ...area }, index) => (
        <FurniturePiece
          key={index}
          kind={kind}
          rect={rectOf(frame, area)}
          isInFront={area.rearMm > 0}
        />
      ))}
      <Path
        d={axleYs.map((y) => `M${body.x} ${y}h${body.width}`).join('')}
        stroke={outline}
        strokeOpacity={0.35}
        strokeWidth={2}
      />
      <Path d={zoneLines(frame)} stroke={outline} strokeOpacity={0.8} strokeDasharray="3 4" />
      <Box
        x={door.x - 3}
        y={door.y - doorLength / 2}
        width={6}
        height={doorLength}
        rx={3}
        fill={accent}
      />
    </Svg>
  );
}

/** The caravan from above, behind children that are placed by the same frame. */
export function FloorPlan({
  children,
  couplingColor,
  ...drawing
}: Props & { children?: ReactNode }) {
  const { muted } = usePalette();
  const { x, y } = drawing.frame.coupling;
  return (
    <View style={{ width: drawing.frame.width, height: drawing.frame.height }}>
      <View aria-hidden style={styles.drawing}>
        <Drawing {...drawing} />
        {/* Apart from the drawing, which a change of colour would otherwise redraw in full. */}
        <View
          style={[styles.coupling, { left: x, top: y, backgroundColor: couplingColor ?? muted }]}
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', pointerEvents: 'none' },
  coupling: { position: 'absolute', width: 12, height: 12, margin: -6, borderRadius: 6 },
});
