import type { ScreenProps } from '@/hooks/screenProps';
import { useTranslation } from '@/hooks/useTranslation';
import { CarList } from '../components/cars/CarList';
import { WithCaravan } from '../components/WithCaravan';

export function CarsScreen({ route: { params } }: ScreenProps<'Cars'>) {
  const { t } = useTranslation();
  return (
    <WithCaravan caravanId={params.caravanId} title={t('caravans.cars.title')}>
      {(caravan) => <CarList caravan={caravan} />}
    </WithCaravan>
  );
}
