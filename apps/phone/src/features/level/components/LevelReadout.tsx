import { levelSteps } from '@caravan/rules';
import type { Caravan } from '@caravan/schema';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Choice } from '@/components/Choice';
import { EmptyState } from '@/components/EmptyState';
import { useIsSideBySide } from '@/components/dial/useIsSideBySide';
import { Row } from '@/components/Row';
import { useTranslation } from '@/hooks/useTranslation';
import { space } from '@/theme';
import { useBeep } from '../hooks/useBeep';
import type { Level } from '../hooks/useLevel';
import { LevelAdvice } from './LevelAdvice';
import { LevelAngles } from './LevelAngles';
import { LevelDrawing } from './LevelDrawing';

const beepSteps = ['off', ...levelSteps] as const;

export function LevelReadout({ level, caravan }: { level: Level; caravan: Caravan | undefined }) {
  const { t } = useTranslation();
  const isWide = useIsSideBySide();
  const [beepStep, setBeepStep] = useBeep(level);
  const beep = (
    <Choice
      label={t('level.beep.label')}
      hint={beepStep === 'off' ? undefined : t('level.beep.hint')}
      options={beepSteps.map((value) => ({ value, label: t(`level.beep.${value}`) }))}
      value={beepStep}
      onChange={setBeepStep}
    />
  );
  if (level.phone !== 'flat') {
    return (
      <>
        <EmptyState icon={Smartphone} title={t('level.layFlat')} message={t('level.placement')} />
        {beep}
      </>
    );
  }

  const advice = caravan && <LevelAdvice written={level.written} caravan={caravan} />;
  const drawing = <LevelDrawing level={level} caravan={caravan} />;
  const figures = (
    <Card>
      <LevelAngles written={level.written} />
      <AppText variant="caption" tone="muted">
        {t('level.placement')} {caravan && t('level.heightsNote')}
      </AppText>
    </Card>
  );

  return isWide ? (
    <Row style={styles.columns}>
      <View style={styles.column}>{drawing}</View>
      <View style={styles.column}>
        {advice}
        {beep}
        {figures}
      </View>
    </Row>
  ) : (
    <>
      {advice}
      {drawing}
      {beep}
      {figures}
    </>
  );
}

const styles = StyleSheet.create({
  columns: { gap: space.xl, alignItems: 'flex-start' },
  column: { flex: 1, gap: space.lg },
});
