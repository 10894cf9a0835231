import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { confirm } from '@/components/confirm';
import { Row } from '@/components/Row';
import { useTranslation } from '@/hooks/useTranslation';
import type { Calibrating } from '../hooks/useCalibration';

const tones = {
  measuring: 'accent',
  turnRound: 'accent',
  done: 'good',
  doneBothWays: 'good',
  noReading: 'warning',
  moved: 'warning',
  notFlat: 'warning',
} as const;

export function CalibrationControls({ calibration }: { calibration: Calibrating }) {
  const { t } = useTranslation();
  const { zero, stage, isSecondWay, measure, askForSecondWay, forget, undo } = calibration;
  const askAndMeasure = async () => {
    const question = {
      title: t('level.replace.title'),
      message: t('level.replace.message'),
      action: t('level.replace.action'),
    };
    if (!zero || isSecondWay || (await confirm(question))) measure();
  };
  const secondWay = { label: t('level.notSure'), onPress: askForSecondWay };

  return (
    <>
      {stage !== 'idle' && (
        <Banner
          tone={tones[stage]}
          message={t(`level.calibration.${stage}`)}
          action={stage === 'done' ? secondWay : undefined}
        />
      )}
      <Row wrap>
        <Button
          kind="outline"
          label={t(isSecondWay ? 'level.measureAgain' : 'level.calibrate')}
          busy={stage === 'measuring'}
          onPress={() => void askAndMeasure()}
          style={styles.calibrate}
        />
        {stage !== 'measuring' && (
          <>
            {undo && <Button kind="quiet" label={t('common.undo')} onPress={undo} />}
            {zero && !undo && <Button kind="quiet" label={t('level.reset')} onPress={forget} />}
          </>
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ calibrate: { flexGrow: 1 } });
