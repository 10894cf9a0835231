import type { LoadStatus } from '@caravan/rules';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { usePalette } from '@/theme';
import { statusLooks } from '../../status';

interface Props {
  axles: number;
  tongueStatus: LoadStatus;
  /** What is written under the car, at the hitch and under the caravan. */
  car: string;
  tongue: string;
  axle: string;
}

const [width, height] = [320, 84];
const carBody =
  'M4 60Q4 49 16 47L34 44L48 26Q50 23 55 23H101Q106 23 109 28L118 45V66Q118 69 115 69H8Q4 69 4 65Z';
const carWindows = 'M43 44L53 29H73V44ZM78 29H102L110 44H78Z';

/** The car and the caravan from the side, with the three loads that they rest on. */
export function SideView({ axles, tongueStatus, car, tongue, axle }: Props) {
  const palette = usePalette();
  const { tone, fill } = statusLooks[tongueStatus];
  const wheels = [28, 96, ...(axles === 2 ? [234, 260] : [244])];
  return (
    <View style={styles.view}>
      <Svg aria-hidden width="100%" height={height} viewBox={`0 0 ${width} ${height}`}>
        <Path d={carBody} fill={palette.outline} />
        <Path d={carWindows} fill={palette.surface} />
        <Path d="M118 63H170" stroke={palette.outline} strokeWidth={4} />
        <Rect
          x={164}
          y={4}
          width={152}
          height={65}
          rx={14}
          fill={palette.caravanShell}
          stroke={palette.outline}
          strokeWidth={1.5}
        />
        {[178, 268].map((x) => (
          <Rect key={x} x={x} y={18} width={34} height={18} rx={5} fill={palette.outline} />
        ))}
        <Circle cx={130} cy={63} r={6} fill={palette[fill]} />
        {wheels.map((cx) => (
          <Circle
            key={cx}
            cx={cx}
            cy={71}
            r={11}
            fill={palette.background}
            stroke={palette.muted}
            strokeWidth={2.5}
          />
        ))}
      </Svg>
      <Row style={styles.loads}>
        <AppText {...caption} style={styles.car}>
          {car}
        </AppText>
        <AppText {...caption} tone={tone} style={styles.tongue}>
          {tongue}
        </AppText>
        <AppText {...caption} style={styles.axle}>
          {axle}
        </AppText>
      </Row>
    </View>
  );
}

const caption = { variant: 'captionStrong', maxFontSizeMultiplier: 1.2 } as const;

const styles = StyleSheet.create({
  view: { alignSelf: 'center', width: '100%', maxWidth: width },
  loads: { alignItems: 'flex-start', gap: 0 },
  car: { flex: 28, textAlign: 'center' },
  tongue: { flex: 27, textAlign: 'center' },
  axle: { flex: 45, textAlign: 'center' },
});
