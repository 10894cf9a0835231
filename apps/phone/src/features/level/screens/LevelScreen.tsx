import { useNavigation } from '@react-navigation/native';
import Ruler from 'lucide-react-native/icons/ruler';
import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useActiveCaravan } from '@/hooks/useActiveCaravan';
import { useTranslation } from '@/hooks/useTranslation';
import { CalibrationControls } from '../components/CalibrationControls';
import { LevelReadout } from '../components/LevelReadout';
import { useCalibration } from '../hooks/useCalibration';
import { useLevel } from '../hooks/useLevel';

export function LevelScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { caravan } = useActiveCaravan();
  const calibration = useCalibration();
  const level = useLevel(calibration);

  if (level.phone === 'waiting' || level.phone === 'noSensor') {
    return (
      <Screen title={t('level.title')}>
        <EmptyState
          icon={Ruler}
          title={t(`level.${level.phone}.title`)}
          message={t(`level.${level.phone}.message`)}
        />
      </Screen>
    );
  }

  return (
    <Screen
      wide
      title={t('level.title')}
      subtitle={t(calibration.zero ? 'level.calibrated' : 'level.notCalibrated')}
      footer={<CalibrationControls calibration={calibration} />}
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
      <LevelReadout level={level} caravan={caravan} />
    </Screen>
  );
}
