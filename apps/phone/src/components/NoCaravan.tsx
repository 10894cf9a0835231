import { useNavigation } from '@react-navigation/native';
import Caravan from 'lucide-react-native/icons/caravan';
import { useTranslation } from '@/hooks/useTranslation';
import { useAppSelector } from '@/store';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { NotFetched } from './SyncStatus';

export function NoCaravan() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasPulled = useAppSelector((state) => state.sync.hasPulled);
  const add = {
    label: t('common.noCaravan.action'),
    onPress: () => navigation.navigate('CaravanEditor', {}),
  };
  if (!hasPulled) {
    return (
      <>
        <NotFetched />
        <Button kind="outline" {...add} />
      </>
    );
  }
  return (
    <EmptyState
      icon={Caravan}
      title={t('common.noCaravan.title')}
      message={t('common.noCaravan.message')}
      action={add}
    />
  );
}
