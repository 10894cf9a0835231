import type { FurnitureKind } from '@caravan/rules';
import { Circle, G, Path, Rect as Box } from 'react-native-svg';
import { usePalette } from '@/theme';
import type { Rect } from './planFrame';

interface Props {
  kind: FurnitureKind;
  rect: Rect;
  /** Pillows go to the nearer end wall. */
  isInFront: boolean;
}

function Pillows({ kind, rect: { x, y, width, height }, isInFront }: Props) {
  const count = kind === 'double' ? 2 : 1;
  const depth = Math.min(height / 5, 26);
  const share = (width - 4) / count;
  const top = isInFront ? y + 4 : y + height - 4 - depth;
  const fold = isInFront ? top + depth + 4 : top - 4;
  return (
    <>
      {Array.from({ length: count }, (_, index) => (
        <Box
          key={index}
          x={x + 4 + index * share}
          y={top}
          width={share - 4}
          height={depth}
          rx={3}
        />
      ))}
      <Path d={`M${x} ${fold}h${width}`} />
    </>
  );
}

function Details(props: Props) {
  const { x, y, width, height } = props.rect;
  const [midX, midY] = [x + width / 2, y + height / 2];
  const unit = Math.min(width, height) / 5;
  switch (props.kind) {
    case 'double':
    case 'single':
    case 'bunk':
      return <Pillows {...props} />;
    case 'kitchen':
      return (
        <>
          <Circle cx={midX - unit} cy={midY - unit} r={unit * 0.7} />
          <Circle cx={midX + unit} cy={midY - unit} r={unit * 0.7} />
          <Box
            x={midX - 1.6 * unit}
            y={midY + unit / 3}
            width={3.2 * unit}
            height={1.6 * unit}
            rx={4}
          />
        </>
      );
    case 'washroom':
      return (
        <>
          <Circle cx={x + width / 4} cy={midY} r={unit} />
          <Box
            x={x + 0.7 * width - unit}
            y={midY - 1.4 * unit}
            width={2 * unit}
            height={2.8 * unit}
            rx={unit}
          />
        </>
      );
    case 'wardrobe':
      return (
        <Path
          d={`M${x + 4} ${y + 4}l${width - 8} ${height - 8}m0 ${8 - height}l${8 - width} ${height - 8}`}
        />
      );
    case 'seat':
      return <Path d={`M${x} ${midY}h${height > 36 ? width : 0}`} />;
    default:
      return null;
  }
}

/** Drawn faintly, since items lie on top of it. */
export function FurniturePiece(props: Props) {
  const { raised, surface, isDark } = usePalette();
  return (
    <G>
      <Box
        {...props.rect}
        rx={props.kind === 'table' ? 6 : 4}
        fill={raised}
        fillOpacity={isDark ? 0.7 : 0.9}
      />
      <G fill="none" stroke={surface} strokeWidth={1.5} strokeLinecap="round">
        <Details {...props} />
      </G>
    </G>
  );
}
