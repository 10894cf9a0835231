import { planLevelling, type Tilt } from '@caravan/rules';
import type { Caravan } from '@caravan/schema';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { Row } from '@/components/Row';
import { useFormat } from '@/hooks/useFormat';
import { useIsWide } from '@/hooks/useIsWide';
import { useTranslation } from '@/hooks/useTranslation';
import { space } from '@/theme';
import { LevelAdvice } from './LevelAdvice';
import { LevelDrawing } from './LevelDrawing';

export function LevelReadout({ tilt, caravan }: { tilt: Tilt; caravan: Caravan | undefined }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isWide = useIsWide();
  const levelling = caravan && planLevelling(caravan, tilt);

  const angle = (axis: 'pitch' | 'roll', degrees: number) => (
    <View style={styles.angle}>
      <Figure
        testID={axis}
        label={t(`level.${axis}.label`)}
        value={`${format.fixed(Math.abs(degrees), 1)}°`}
        note={
          Math.abs(degrees) < 0.05
            ? undefined
            : t(`level.${axis}.${degrees > 0 ? 'positive' : 'negative'}`)
        }
      />
    </View>
  );
  const advice = levelling && <LevelAdvice levelling={levelling} />;
  const drawing = <LevelDrawing tilt={tilt} levelling={levelling} />;
  const figures = (
    <Card>
      <Row wrap style={styles.angles}>
        {angle('pitch', tilt.pitchDeg)}
        {angle('roll', tilt.rollDeg)}
      </Row>
      <AppText variant="caption" tone="muted">
        {t('level.placement')} {levelling && t('level.heightsNote')}
      </AppText>
    </Card>
  );

  return isWide ? (
    <Row style={styles.columns}>
      <View style={styles.column}>{drawing}</View>
      <View style={styles.column}>
        {advice}
        {figures}
      </View>
    </Row>
  ) : (
    <>
      {advice}
      {drawing}
      {figures}
    </>
  );
}

const styles = StyleSheet.create({
  angles: { alignItems: 'flex-start' },
  angle: { flexGrow: 1, flexBasis: 120 },
  columns: { gap: space.xl, alignItems: 'flex-start' },
  column: { flex: 1, gap: space.lg },
});
