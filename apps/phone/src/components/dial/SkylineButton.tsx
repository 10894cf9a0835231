import type { Position } from '@caravan/schema';
import { useNavigation } from '@react-navigation/native';
import Trees from 'lucide-react-native/icons/trees';
import { useTranslation } from '@/hooks/useTranslation';
import { Button } from '../Button';
import { dialButton } from './DialScreen';
import { useSkyline } from './useSkyline';

export function SkylineButton({ position }: { position: Position }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [{ length }] = useSkyline(position);
  return (
    <Button
      {...dialButton}
      kind="outline"
      icon={length > 0 ? undefined : Trees}
      label={length > 0 ? t('dial.editSkyline', { parts: length }) : t('dial.addTrees')}
      onPress={() => navigation.navigate('Skyline', { position })}
    />
  );
}
