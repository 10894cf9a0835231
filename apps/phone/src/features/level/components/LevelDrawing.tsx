import { levelToleranceDeg, type Corner, type Levelling, type Tilt } from '@caravan/rules';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { space, usePalette } from '@/theme';

const vial = { x: 85, y: 165, radius: 58 };
const bubbleRadius = 13;
const travel = vial.radius - bubbleRadius;
/** The bubble is halfway to the rim at this tilt, so that it moves most where it matters. */
const halfwayDeg = 2;
const offsetFor = (degrees: number) => (travel * degrees) / (degrees + halfwayDeg);

interface Props {
  tilt: Tilt;
  /** Undefined without a caravan's dimensions. */
  levelling: Levelling | undefined;
}

/** The caravan from above, drawbar at the top. As in a real level, the bubble runs to the high side. */
export function LevelDrawing({ tilt: { pitchDeg, rollDeg }, levelling }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  // Short enough to be seen whole on a phone that lies on its side.
  const maxWidth = Math.min(260, useWindowDimensions().height * 0.35);
  const slopeDeg = Math.hypot(pitchDeg, rollDeg);
  const perDegree = slopeDeg === 0 ? 0 : offsetFor(slopeDeg) / slopeDeg;
  const isLevel = Math.max(Math.abs(pitchDeg), Math.abs(rollDeg)) <= levelToleranceDeg;
  const wheelColor = (side: string) =>
    levelling?.wheel?.side === side ? palette.warningFill : palette.outline;

  const cornerColumn = (corners: Corner[], textAlign: 'left' | 'right') => (
    <View style={styles.corners}>
      {levelling &&
        corners.map((corner) => (
          <View key={corner} accessible testID={`corner-${corner}`}>
            <AppText
              variant="caption"
              tone="muted"
              maxFontSizeMultiplier={1.3}
              style={{ textAlign }}
            >
              {t(`level.corners.${corner}`)}
            </AppText>
            <AppText variant="strong" maxFontSizeMultiplier={1.1} style={{ textAlign }}>
              {format.quantity(-levelling.cornerDropMm[corner], 'length')}
            </AppText>
          </View>
        ))}
    </View>
  );

  return (
    <Row style={styles.drawing}>
      {cornerColumn(['frontLeft', 'rearLeft'], 'right')}
      <View aria-hidden style={[styles.caravan, { maxWidth }]}>
        <Svg width="100%" height="100%" viewBox="0 0 170 290">
          <Path d="M55 48 85 10l30 38" fill="none" stroke={palette.outline} strokeWidth={5} />
          <Circle
            cx={85}
            cy={10}
            r={8}
            fill={levelling?.coupling ? palette.warningFill : palette.outline}
          />
          <Rect
            transform="translate(0 150)"
            width={16}
            height={48}
            rx={6}
            fill={wheelColor('left')}
          />
          <Rect
            transform="translate(154 150)"
            width={16}
            height={48}
            rx={6}
            fill={wheelColor('right')}
          />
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
          <Path
            d={`M${vial.x - vial.radius} ${vial.y}h${2 * vial.radius}M${vial.x} ${vial.y - vial.radius}v${2 * vial.radius}`}
            stroke={palette.outline}
          />
          <Circle
            cx={vial.x - rollDeg * perDegree}
            cy={vial.y - pitchDeg * perDegree}
            r={bubbleRadius}
            fill={isLevel ? palette.goodFill : palette.accent}
          />
          <Circle
            cx={vial.x}
            cy={vial.y}
            r={bubbleRadius + offsetFor(levelToleranceDeg)}
            fill="none"
            stroke={palette.text}
            strokeWidth={1.5}
          />
        </Svg>
      </View>
      {cornerColumn(['frontRight', 'rearRight'], 'left')}
    </Row>
  );
}

const styles = StyleSheet.create({
  drawing: { alignItems: 'stretch' },
  caravan: { width: '48%', aspectRatio: 170 / 290 },
  corners: { flex: 1, justifyContent: 'space-between', paddingTop: 48, paddingBottom: space.sm },
});
