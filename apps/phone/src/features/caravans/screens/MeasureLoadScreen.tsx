import { NoCaravan } from '@/components/NoCaravan';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/hooks/screenProps';
import { useRecord } from '@/hooks/useRecords';
import { useTranslation } from '@/hooks/useTranslation';
import { WeighingForm } from '../components/WeighingForm';

export function MeasureLoadScreen({ route: { params } }: ScreenProps<'MeasureLoad'>) {
  const { t } = useTranslation();
  const caravan = useRecord('caravan', params.caravanId);
  if (caravan) return <WeighingForm caravan={caravan} planId={params.planId} />;
  return (
    <Screen title={t('caravans.measure.title')}>
      <NoCaravan />
    </Screen>
  );
}
