import { useNavigation } from '@react-navigation/native';
import Caravan from 'lucide-react-native/icons/caravan';
import { useTranslation } from '@/hooks/useTranslation';
import { EmptyState } from './EmptyState';

export function NoCaravan() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={Caravan}
      title={t('common.noCaravan.title')}
      message={t('common.noCaravan.message')}
      action={{
        label: t('common.noCaravan.action'),
        onPress: () => navigation.navigate('CaravanEditor', {}),
      }}
    />
  );
}
