import type { Tilt } from '@caravan/rules';
import { StyleSheet, View } from 'react-native';
import { usePaced, type Paced } from '@/components/dial/paced';
import { Figure } from '@/components/Figure';
import { Row } from '@/components/Row';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';

function Angle({ written, axis }: { written: Paced<Tilt>; axis: 'pitch' | 'roll' }) {
  const { t } = useTranslation();
  const format = useFormat();
  const deg = usePaced(written, (tilt) => Math.round(tilt[`${axis}Deg`] * 10) / 10);
  return (
    <View style={styles.angle}>
      <Figure
        testID={axis}
        label={t(`level.${axis}.label`)}
        value={`${format.fixed(Math.abs(deg), 1)}°`}
        note={deg === 0 ? undefined : t(`level.${axis}.${deg > 0 ? 'positive' : 'negative'}`)}
      />
    </View>
  );
}

export function LevelAngles({ written }: { written: Paced<Tilt> }) {
  return (
    <Row wrap style={styles.angles}>
      <Angle written={written} axis="pitch" />
      <Angle written={written} axis="roll" />
    </Row>
  );
}

const styles = StyleSheet.create({
  angles: { alignItems: 'flex-start' },
  angle: { flexGrow: 1, flexBasis: 120 },
});
