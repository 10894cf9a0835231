import type { ScreenProps } from '@/hooks/screenProps';
import { useTranslation } from '@/hooks/useTranslation';
import { WeighingForm } from '../components/weighing/WeighingForm';
import { WithCaravan } from '../components/WithCaravan';

export function MeasureLoadScreen({ route: { params } }: ScreenProps<'MeasureLoad'>) {
  const { t } = useTranslation();
  return (
    <WithCaravan caravanId={params.caravanId} title={t('caravans.measure.title')}>
      {(caravan) => <WeighingForm caravan={caravan} planId={params.planId} />}
    </WithCaravan>
  );
}
