import { liesFlat, tiltOf } from '@caravan/rules';
import { useNavigation } from '@react-navigation/native';
import Ruler from 'lucide-react-native/icons/ruler';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Loading } from '@/components/Loading';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { useActiveCaravan } from '@/hooks/useActiveCaravan';
import { useTranslation } from '@/hooks/useTranslation';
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
  const { up, zero, calibration, calibrate, forgetCalibration } = useLevel();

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
              onPress={calibrate}
              style={styles.calibrate}
            />
            {zero && calibration !== 'measuring' && (
              <Button kind="quiet" label={t('level.reset')} onPress={forgetCalibration} />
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
      {liesFlat(up) ? (
        <LevelReadout tilt={tiltOf(up, zero)} caravan={caravan} />
      ) : (
        <EmptyState icon={Smartphone} title={t('level.layFlat')} message={t('level.placement')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ calibrate: { flexGrow: 1 } });
