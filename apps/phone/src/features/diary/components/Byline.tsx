import type { SharedTrip } from '@caravan/schema';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { useTranslation } from '@/hooks/useTranslation';
import { useDiaryWords } from '../hooks/useDiaryWords';

export function Byline({ trip }: { trip: SharedTrip }) {
  const { t } = useTranslation();
  const words = useDiaryWords();
  return (
    <View>
      <AppText variant="title">{trip.title}</AppText>
      <AppText tone="muted">{words.dates(trip)}</AppText>
      <AppText tone="muted">{t('diary.shared.by', { name: trip.authorName })}</AppText>
    </View>
  );
}
