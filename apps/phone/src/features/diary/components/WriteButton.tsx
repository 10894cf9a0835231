import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import { Button } from '@/components/Button';
import { useTranslation } from '@/hooks/useTranslation';
import { useHasDraft } from '../hooks/useEntryDraft';

export function WriteButton({ tripId }: { tripId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasDraft = useHasDraft(tripId);
  return (
    <Button
      icon={PenLine}
      label={t(hasDraft ? 'diary.entry.resume' : 'diary.entry.write')}
      onPress={() => navigation.navigate('DiaryEntry', { tripId })}
    />
  );
}
