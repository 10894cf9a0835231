import { planLevelling } from '@caravan/rules';
import type { Caravan } from '@caravan/schema';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { usePaced } from '@/components/dial/paced';
import { useIsSideBySide } from '@/components/dial/useIsSideBySide';
import { Row } from '@/components/Row';
import { space, usePalette } from '@/theme';
import type { Level } from '../hooks/useLevel';
import { CornerHeights } from './CornerHeights';
import { Vial } from './Vial';

const box = { width: 170, height: 290 };
const vial = { x: 85, y: 165, radius: 58 };
const crosshair = `M${vial.x - vial.radius} ${vial.y}h${2 * vial.radius}M${vial.x} ${vial.y - vial.radius}v${2 * vial.radius}`;
const wheel = { width: 16, height: 48, rx: 6 };

interface Props {
  level: Level;
  caravan: Caravan | undefined;
}

/** The wheels and the coupling, with those marked that have to move. */
function Supports({ level, caravan }: Props) {
  const { warningFill, outline } = usePalette();
  const tilt = usePaced(level.written, (shown) => shown);
  const plan = caravan && planLevelling(caravan, tilt);
  const fillOf = (side: string) => (plan?.wheel?.side === side ? warningFill : outline);
  return (
    <>
      <Circle cx={85} cy={10} r={8} fill={plan?.coupling ? warningFill : outline} />
      <Rect transform="translate(0 150)" {...wheel} fill={fillOf('left')} />
      <Rect transform="translate(154 150)" {...wheel} fill={fillOf('right')} />
    </>
  );
}

/** The caravan from above, drawbar at the top. */
export function LevelDrawing({ level, caravan }: Props) {
  const palette = usePalette();
  const { width, height } = useWindowDimensions();
  const isWide = useIsSideBySide();
  const columnWidth = isWide ? width / 2 : width;
  // Short enough to be seen whole on a phone that lies on its side.
  const scale = Math.min(260, columnWidth * 0.44, height * 0.35) / box.width;
  const heights = (side: 'left' | 'right') => (
    <View style={styles.corners}>
      {caravan && <CornerHeights written={level.written} caravan={caravan} side={side} />}
    </View>
  );

  return (
    <Row style={styles.drawing}>
      {heights('left')}
      <View aria-hidden style={styles.caravan}>
        <Svg
          width={box.width * scale}
          height={box.height * scale}
          viewBox={`0 0 ${box.width} ${box.height}`}
        >
          <Path d="M55 48 85 10l30 38" fill="none" stroke={palette.outline} strokeWidth={5} />
          <Supports level={level} caravan={caravan} />
          <Rect
            transform="translate(12 46)"
            width={146}
            height={240}
            rx={24}
            fill={palette.surface}
            stroke={palette.outline}
            strokeWidth={2}
          />
          <Circle cx={vial.x} cy={vial.y} r={vial.radius} fill={palette.raised} />
          <Path d={crosshair} stroke={palette.outline} />
        </Svg>
        <View style={[styles.vial, { top: (vial.y - vial.radius) * scale }]}>
          <Vial level={level} size={2 * vial.radius * scale} />
        </View>
      </View>
      {heights('right')}
    </Row>
  );
}

const styles = StyleSheet.create({
  drawing: { alignItems: 'stretch' },
  caravan: { alignItems: 'center' },
  vial: { position: 'absolute' },
  corners: { flex: 1, justifyContent: 'space-between', paddingTop: 48, paddingBottom: space.sm },
});
