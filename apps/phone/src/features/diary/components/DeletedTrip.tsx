import BookX from 'lucide-react-native/icons/book-x';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useTranslation } from '@/hooks/useTranslation';

export function DeletedTrip() {
  const { t } = useTranslation();
  return (
    <Screen title={t('diary.title')}>
      <EmptyState icon={BookX} title={t('diary.trip.gone')} message={t('diary.trip.goneHelp')} />
    </Screen>
  );
}
