import type { ScreenProps } from '@/hooks/screenProps';
import { useTranslation } from '@/hooks/useTranslation';
import { FittingList } from '../components/fittings/FittingList';
import { WithCaravan } from '../components/WithCaravan';

export function FittingsScreen({ route: { params } }: ScreenProps<'Fittings'>) {
  const { t } = useTranslation();
  return (
    <WithCaravan caravanId={params.caravanId} title={t('caravans.fittings.title')}>
      {(caravan) => <FittingList caravan={caravan} add={params.add} />}
    </WithCaravan>
  );
}
