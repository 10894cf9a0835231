import type { ScreenProps } from '@/hooks/screenProps';
import { useTranslation } from '@/hooks/useTranslation';
import { CarForm } from '../components/cars/CarForm';
import { WithCaravan } from '../components/WithCaravan';

export function CarEditorScreen({ route: { params } }: ScreenProps<'CarEditor'>) {
  const { t } = useTranslation();
  return (
    <WithCaravan caravanId={params.caravanId} title={t('caravans.cars.title')}>
      {(caravan) => <CarForm caravan={caravan} carId={params.carId} planId={params.planId} />}
    </WithCaravan>
  );
}
