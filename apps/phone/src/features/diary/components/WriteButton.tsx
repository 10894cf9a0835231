import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useEntryDraft } from '../hooks/useEntryDraft';

export function WriteButton({ tripId }: { tripId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [draft] = useEntryDraft(tripId);
  return (
    <Button
      icon={PenLine}
      label={t(draft ? 'diary.entry.resume' : 'diary.entry.write')}
      onPress={() => navigation.navigate('DiaryEntry', { tripId })}
    />
  );
}
