import type { DoorSide, PanelSide } from '@caravan/schema';
import { Circle, G, Path, Rect } from 'react-native-svg';
import type { Compass } from '@/components/dial/compass';
import { usePaced } from '@/components/dial/paced';
import { usePalette } from '@/theme';
import type { CaravanShape } from './caravanShape';

function panelBox({ halfWidth, halfLength }: CaravanShape, side: PanelSide) {
  const [long, short] = [halfWidth * 1.3, halfWidth * 0.62];
  const box = (x: number, y: number, width: number, height: number) => ({
    x: x - width / 2,
    y: y - height / 2,
    width,
    height,
  });
  return {
    none: null,
    portable: null,
    roof: box(0, -halfLength * 0.45, long, long * 0.85),
    front: box(0, -halfLength + short / 2, long, short),
    rear: box(0, halfLength - short / 2, long, short),
    left: box(-halfWidth + short / 4, -halfLength * 0.35, short, long),
    right: box(halfWidth - short / 4, -halfLength * 0.35, short, long),
  }[side];
}

interface Props {
  compass: Compass;
  shape: CaravanShape;
  doorSide: DoorSide;
  panelSide: PanelSide;
}

export function CaravanDrawing({ compass, shape, doorSide, panelSide }: Props) {
  const palette = usePalette();
  const onTarget = usePaced(compass.reading, (reading) => reading.onTarget);
  const { halfWidth, halfLength, awningDepth } = shape;
  const awning = {
    x: halfWidth,
    y: -halfLength * 0.8,
    width: awningDepth,
    height: halfLength * 1.6,
  };
  const seams = [1, 2, 3]
    .map((seam) => `M${awning.x},${awning.y + (awning.height * seam) / 4}h${awningDepth}`)
    .join('');
  const panel = panelBox(shape, panelSide);
  const doorSideUp = doorSide === 'left' ? 'scale(-1 1)' : undefined;
  const edge = onTarget ? palette.goodFill : palette.outline;

  return (
    <>
      <G transform={doorSideUp}>
        <Rect
          {...awning}
          rx={4}
          fill={palette.primary}
          fillOpacity={0.3}
          stroke={palette.accent}
          strokeWidth={1.5}
        />
        <Path d={seams} stroke={palette.accent} strokeOpacity={0.35} />
      </G>
      <Path
        d={shape.drawbar}
        fill="none"
        stroke={onTarget ? edge : palette.muted}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Circle cy={shape.coupling} r={3.5} fill={onTarget ? edge : palette.text} />
      <Rect
        {...shape.body}
        fill={palette.caravanShell}
        stroke={edge}
        strokeWidth={onTarget ? 4 : 1.5}
      />
      <Rect
        x={-halfWidth * 0.4}
        y={halfLength * 0.15}
        width={halfWidth * 0.8}
        height={halfWidth * 0.8}
        rx={4}
        fill={palette.outline}
        fillOpacity={0.55}
      />
      <G transform={doorSideUp}>
        <Rect
          x={halfWidth - 3}
          y={halfLength * 0.15}
          width={6}
          height={halfLength * 0.32}
          rx={2}
          fill={palette.primary}
          stroke={palette.caravanShell}
        />
      </G>
      {panel && (
        <G testID="solar-panel" stroke={palette.caravanShell}>
          <Rect {...panel} rx={2} fill={palette.solarPanel} />
          <Path
            d={`M${panel.x + panel.width / 2},${panel.y}v${panel.height}M${panel.x},${panel.y + panel.height / 2}h${panel.width}`}
            strokeOpacity={0.35}
          />
        </G>
      )}
    </>
  );
}

/** The outline of the caravan where it should stand. */
export function GhostCaravan({ shape, headingDeg }: { shape: CaravanShape; headingDeg: number }) {
  const { goodFill } = usePalette();
  return (
    <G
      transform={`rotate(${headingDeg})`}
      fill="none"
      stroke={goodFill}
      strokeWidth={2}
      strokeDasharray="5 4"
    >
      <Rect {...shape.body} />
      <Path d={shape.drawbar} />
    </G>
  );
}
