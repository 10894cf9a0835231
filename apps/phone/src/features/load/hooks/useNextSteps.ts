import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '@/hooks/useTranslation';
import type { Planner } from './usePlanner';

/** The buttons that turn each guess behind a load into a fact. */
export function useNextSteps({ caravan, plan }: Planner, beforeLeaving?: () => void) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [caravanId, planId, carId] = [caravan.id, plan.id, caravan.car?.id];
  const editCaravan = () => navigation.navigate('CaravanEditor', { caravanId });
  const editCar = () => navigation.navigate('CarEditor', { caravanId, carId });
  const button = (label: string, go: () => void) => ({
    label,
    onPress() {
      beforeLeaving?.();
      go();
    },
  });
  const isCarsLimit = carId !== undefined && caravan.estimates.includes('carMaxTongueKg');
  return {
    weighNose: button(t('load.measure'), () =>
      navigation.navigate('MeasureLoad', { caravanId, planId }),
    ),
    checkLimit: button(t('load.next.enterLimit'), isCarsLimit ? editCar : editCaravan),
    checkMass: button(t('load.next.enterMass'), editCaravan),
    checkCar: button(t('load.next.enterCar'), editCar),
  };
}
