import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { usePalette } from '@/theme';

const ballHeightMm = 430;
const steps = ['level', 'scales', 'lower'] as const;

/** From the side: the coupling rests on a post on the scales, with the jockey wheel clear. */
function NoseOnScales() {
  const { surface, raised, muted, outline, accent } = usePalette();
  return (
    <View aria-hidden>
      <Svg width="100%" height={124} viewBox="0 0 320 124">
        <G stroke={muted} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
          <Path d="M86 94C80 50 90 8 130 8H282Q304 8 304 30V94Z" fill={raised} />
          <Rect x={112} y={28} width={52} height={24} rx={6} fill={surface} />
          <Rect x={178} y={28} width={38} height={24} rx={6} fill={surface} />
          <Rect x={244} y={24} width={30} height={64} rx={6} fill={surface} />
          <Circle cx={206} cy={100} r={19} fill={surface} strokeWidth={5} />
          <Circle cx={206} cy={100} r={5} fill={muted} />
          <Path d="M86 92L44 86H28M62 72V98" fill="none" strokeWidth={4} />
          <Circle cx={62} cy={103} r={6} fill={surface} strokeWidth={3} />
          <Path d="M4 122H316" stroke={outline} />
        </G>
        <G fill={accent}>
          <Rect x={27} y={88} width={6} height={26} />
          <Rect x={10} y={112} width={40} height={9} rx={3} />
          <Path d="M28 48H32V66H39L30 78L21 66H28Z" />
        </G>
      </Svg>
    </View>
  );
}

export function WeighingGuide() {
  const { t } = useTranslation();
  const height = useFormat().quantity(ballHeightMm, 'length', 0);
  return (
    <Card>
      <NoseOnScales />
      {steps.map((step, index) => (
        <Row key={step} style={styles.step}>
          <AppText variant="heading" tone="accent" style={styles.number}>
            {index + 1}
          </AppText>
          <AppText style={styles.words}>{t(`caravans.measure.steps.${step}`, { height })}</AppText>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'flex-start' },
  number: { minWidth: 16 },
  words: { flex: 1 },
});
