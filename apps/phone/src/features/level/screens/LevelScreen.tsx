import { liesFlat, tiltOf, tiltOnScreen } from '@caravan/rules';
import { useNavigation } from '@react-navigation/native';
import Ruler from 'lucide-react-native/icons/ruler';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { confirm } from '@/components/confirm';
import { EmptyState } from '@/components/EmptyState';
import { Loading } from '@/components/Loading';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { useActiveCaravan } from '@/hooks/useActiveCaravan';
import { useTranslation } from '@/hooks/useTranslation';
import { useScreenRotation } from '@/services/device/screenRotation';
import { LevelBeep } from '../components/LevelBeep';
import { LevelReadout } from '../components/LevelReadout';
import { useLevel } from '../hooks/useLevel';

const calibrationTones = {
  measuring: 'accent',
  done: 'good',
  noReading: 'warning',
  moved: 'warning',
  notFlat: 'warning',
} as const;

export function LevelScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { caravan } = useActiveCaravan();
  const { up, zero, isInView, calibration, calibrate, forget, undo } = useLevel();
  const rotationDeg = useScreenRotation();

  if (typeof up === 'string') {
    return (
      <Screen title={t('level.title')}>
        {up === 'waiting' ? (
          <Loading />
        ) : (
          <EmptyState
            icon={Ruler}
            title={t('level.noSensor.title')}
            message={t('level.noSensor.message')}
          />
        )}
      </Screen>
    );
  }

  const tilt = liesFlat(up) ? tiltOnScreen(tiltOf(up, zero), rotationDeg) : null;
  const askAndCalibrate = async () => {
    const question = {
      title: t('level.replace.title'),
      message: t('level.replace.message'),
      action: t('level.replace.action'),
    };
    if (!zero || (await confirm(question))) calibrate();
  };

  return (
    <Screen
      wide
      title={t('level.title')}
      subtitle={t(zero ? 'level.calibrated' : 'level.notCalibrated')}
      footer={
        <>
          {calibration !== 'idle' && (
            <Banner
              tone={calibrationTones[calibration]}
              message={t(`level.calibration.${calibration}`)}
            />
          )}
          <Row wrap>
            <Button
              kind="outline"
              label={t('level.calibrate')}
              busy={calibration === 'measuring'}
              onPress={() => void askAndCalibrate()}
              style={styles.calibrate}
            />
            {calibration !== 'measuring' && (
              <>
                {undo && <Button kind="quiet" label={t('common.undo')} onPress={undo} />}
                {zero && !undo && <Button kind="quiet" label={t('level.reset')} onPress={forget} />}
              </>
            )}
          </Row>
        </>
      }
    >
      {!caravan && (
        <Banner
          message={t('level.noCaravan')}
          action={{
            label: t('common.noCaravan.action'),
            onPress: () => navigation.navigate('CaravanEditor', {}),
          }}
        />
      )}
      <LevelBeep tilt={tilt} isInView={isInView} />
      {tilt ? (
        <LevelReadout tilt={tilt} caravan={caravan} />
      ) : (
        <EmptyState icon={Smartphone} title={t('level.layFlat')} message={t('level.placement')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ calibrate: { flexGrow: 1 } });
